import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { COLORS, MAX_FONT_SCALE, RADII, SIZES, SPACING, TEXT_STYLES } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../controls/Touchable';
import { Field } from './Field';

const MIN_ACCESSORY_ROW_WIDTH = 300;

/** `accessory` stands beside the input. Inside a sheet, `Input` is the SheetTextInput adapter. */
export function TextField({
  label,
  error,
  hint,
  prefix,
  accessory,
  isFigure = false,
  style,
  Input = TextInput,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const isNarrow = useIsNarrow(MIN_ACCESSORY_ROW_WIDTH);
  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={styles.row}>
        <View style={[styles.box, isFocused && styles.focusedBox, error && styles.invalidBox]}>
          {prefix ? <AppText variant="heading">{prefix}</AppText> : null}
          <Input
            aria-label={label}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={COLORS.textMuted}
            style={[
              styles.input,
              inputProps.multiline && styles.multilineInput,
              isFigure && styles.figureInput,
            ]}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            {...inputProps}
          />
        </View>
        {isNarrow ? null : accessory}
      </View>
      {isNarrow && accessory ? <View style={styles.row}>{accessory}</View> : null}
    </Field>
  );
}

/** Looks like a TextField, and opens a picker when pressed. */
export function PickerField({ label, error, icon, valueText, style, onPress }) {
  return (
    <Field label={label} error={error} style={style}>
      <View style={styles.row}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          style={[styles.box, error && styles.invalidBox]}
          onPress={onPress}
        >
          <Icon name={icon} color={COLORS.text} />
          <AppText variant="input" style={styles.valueText}>
            {valueText}
          </AppText>
        </Touchable>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.field,
    backgroundColor: COLORS.surface,
  },
  focusedBox: { borderColor: COLORS.primary, boxShadow: `0 0 0 1px ${COLORS.primary}` },
  invalidBox: { borderColor: COLORS.danger, boxShadow: `0 0 0 1px ${COLORS.danger}` },
  // A line height misplaces the text of a single-line input on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: TEXT_STYLES.input.fontFamily,
    fontSize: TEXT_STYLES.input.fontSize,
    color: COLORS.text,
  },
  figureInput: {
    fontFamily: TEXT_STYLES.headline.fontFamily,
    fontSize: TEXT_STYLES.headline.fontSize,
  },
  multilineInput: {
    minHeight: 72,
    maxHeight: 140,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  valueText: { flex: 1 },
});
