import { StyleSheet, View } from 'react-native';

import { AppText, Caption, Touchable } from '../../components';
import { COLORS, RADII, SHADOWS, SPACING } from '../../theme';

/** @param {{figures: {value: string, label: string, onPress?: () => void}[]}} props */
export function FigureRow({ figures, isOnNavy = false }) {
  const borderLeftColor = isOnNavy ? COLORS.surfaceOnNavy : COLORS.border;
  return (
    <View style={[styles.row, isOnNavy ? styles.onNavy : styles.raised]}>
      {figures.map(({ value, label, onPress }, index) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={label}
            style={[styles.figure, index > 0 && { borderLeftWidth: 1, borderLeftColor }]}
            onPress={onPress}
          >
            <AppText
              variant={isOnNavy ? 'headline' : 'title'}
              color={isOnNavy ? COLORS.accent : COLORS.text}
              align="center"
            >
              {value}
            </AppText>
            <Caption color={isOnNavy ? COLORS.textMutedOnNavy : COLORS.textMuted} align="center">
              {label}
            </Caption>
          </Container>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.md, borderRadius: RADII.card },
  raised: { ...SHADOWS.card, backgroundColor: COLORS.surface },
  onNavy: { backgroundColor: COLORS.surfaceOnNavy },
  figure: { flex: 1, minHeight: 48, paddingHorizontal: SPACING.xs },
});
