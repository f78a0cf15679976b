import { StyleSheet } from 'react-native';

import { COLORS, RADII, SHADOWS, SPACING, TONES } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { ListRow } from '../layout/ListRow';
import { Touchable } from './Touchable';

/** A card-shaped radio button with an `icon` or `letter`. Other props go to its ListRow. */
export function OptionCard({ icon, letter, isSelected, onPress, ...rowProps }) {
  const tone = isSelected ? 'selected' : 'primary';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selectedCard]}
      onPress={onPress}
    >
      <ListRow
        {...rowProps}
        leading={
          <IconTile icon={icon} tone={tone} isRound={isSelected}>
            <AppText
              variant="heading"
              color={TONES[tone].color}
              allowFontScaling={false}
              aria-hidden
            >
              {letter}
            </AppText>
          </IconTile>
        }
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
