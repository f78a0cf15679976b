import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { Touchable } from './Touchable';

/** @param {{options: {value: unknown, label: string}[]}} props */
export function ChipGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.chip, isSelected && styles.selectedChip]}
            onPress={() => onChange(option.value)}
          >
            <AppText
              variant="label"
              color={isSelected ? COLORS.textOnNavy : COLORS.text}
              numberOfLines={1}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    minWidth: '22%',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.field,
    backgroundColor: COLORS.surface,
  },
  selectedChip: { borderColor: COLORS.primary, backgroundColor: COLORS.primary },
});
