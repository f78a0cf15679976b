import { StyleSheet, View } from 'react-native';

import { Caption, FittedText, Touchable } from '../../components';
import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../theme';

// At a larger scale, a word such as "Dispatched" is wider than a third of a small screen.
const MAX_LABEL_FONT_SCALE = 1.1;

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
            <FittedText
              variant={isOnNavy ? 'headline' : 'title'}
              color={isOnNavy ? COLORS.accent : COLORS.text}
              align="center"
            >
              {value}
            </FittedText>
            <Caption
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              color={isOnNavy ? COLORS.textMutedOnNavy : COLORS.textMuted}
              align="center"
            >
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
  figure: { flex: 1, minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
});
