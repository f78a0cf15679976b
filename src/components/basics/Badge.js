import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONES } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ icon, label, tone = 'primary' }) {
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tint }]}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
