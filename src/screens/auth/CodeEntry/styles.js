import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING, TEXT_STYLES } from '../../../theme';

export const styles = StyleSheet.create({
  cells: { gap: SPACING.sm },
  cell: {
    flex: 1,
    width: 0,
    height: 58,
    margin: 0,
    padding: 0,
    includeFontPadding: false,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: RADII.field,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: COLORS.surface,
    color: COLORS.text,
    fontFamily: TEXT_STYLES.headline.fontFamily,
    fontSize: TEXT_STYLES.headline.fontSize,
    fontWeight: 'normal',
  },
});
