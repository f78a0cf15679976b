import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../theme';
import { FittedText } from '../basics/AppText';
import { Touchable } from './Touchable';

/**
 * In a row, pass `isInline`: Yoga gives the parent of growing children the whole width of the row.
 *
 * @param {{options: {value: string, label: string}[]}} props
 */
export function SegmentedControl({ label, options, value, isInline = false, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, !isInline && styles.growingSegment]}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.labelBox, isSelected && styles.selectedLabelBox]}>
              <FittedText
                variant={isSelected ? 'bodyStrong' : 'label'}
                color={isSelected ? COLORS.primary : COLORS.textMuted}
              >
                {option.label}
              </FittedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.button, backgroundColor: COLORS.track },
  segment: {
    flexShrink: 1,
    minWidth: SIZES.button,
    minHeight: SIZES.touchTarget,
    padding: SPACING.xs,
  },
  growingSegment: { flexGrow: 1 },
  labelBox: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button - SPACING.xs,
  },
  selectedLabelBox: { backgroundColor: COLORS.surface },
});
