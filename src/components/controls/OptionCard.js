import { StyleSheet } from 'react-native';

import { COLORS, RADII, SHADOWS, SPACING } from '../../theme';
import { Icon } from '../basics/Icon';
import { ListRow } from '../layout/ListRow';
import { Touchable } from './Touchable';

/** A radio button in the shape of a card. Other props go to its ListRow. */
export function OptionCard({ isSelected, onPress, ...rowProps }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard]}
      onPress={onPress}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={24}
            color={isSelected ? COLORS.primary : COLORS.textMuted}
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...SHADOWS.card,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: COLORS.surface,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
  selectedCard: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
});
