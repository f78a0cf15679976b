import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SPACING } from '../../theme';

export function StepBar({ stepCount, reachedCount }) {
  return (
    <View style={styles.bar} aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < reachedCount && styles.reachedStep]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  step: { flex: 1, height: 5, borderRadius: RADII.pill, backgroundColor: COLORS.border },
  reachedStep: { backgroundColor: COLORS.primary },
});
