import { StyleSheet, Text } from 'react-native';

import { COLORS, MAX_FONT_SCALE, TEXT_STYLES } from '../../theme';

/** `variant` is a key of TEXT_STYLES. */
export function AppText({ variant = 'body', color = COLORS.text, align, style, ...textProps }) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color, textAlign: align }, style]}
      {...textProps}
    />
  );
}

export function Caption(props) {
  return <AppText variant="caption" color={COLORS.textMuted} {...props} />;
}

/** One line whose font shrinks until it fits. */
export function FittedText({ style, ...textProps }) {
  return (
    <AppText numberOfLines={1} adjustsFontSizeToFit style={[style, styles.fitted]} {...textProps} />
  );
}

const styles = StyleSheet.create({
  // A fixed line height does not shrink, so a frame one pixel too short gives the minimum font size.
  fitted: { lineHeight: undefined },
});
