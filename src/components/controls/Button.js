import { ActivityIndicator, StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { color: COLORS.textOnNavy, backgroundColor: COLORS.primary },
  accent: { color: COLORS.headerBackground, backgroundColor: COLORS.accent },
  danger: { color: COLORS.textOnNavy, backgroundColor: COLORS.danger },
  outline: { color: COLORS.primary, backgroundColor: COLORS.surface, borderWidth: 1 },
  text: { color: COLORS.primary },
  disabled: { color: COLORS.textMuted, backgroundColor: COLORS.border },
};

/** While `isLoading`, the button shows a spinner and ignores taps. `isInert` ignores them too. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  isInert = false,
  style,
  onPress,
}) {
  const { color, ...variantStyle } = VARIANTS[isDisabled ? 'disabled' : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading || isInert}
      style={[styles.button, variantStyle, isCompact && styles.compact, style]}
      onPress={() => onPress()}
    >
      {isLoading ? <ActivityIndicator color={color} /> : null}
      {icon && !isLoading ? <Icon name={icon} size={20} color={color} /> : null}
      <AppText
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    borderColor: COLORS.borderStrong,
  },
  compact: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1 },
});
