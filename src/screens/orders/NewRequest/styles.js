import { StyleSheet } from 'react-native';

import { COLORS, RADII, SHADOWS, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  stepBar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  estimate: { flex: 4 },
  submitButton: { flex: 5 },
  productGrid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  productCell: { width: '25%', padding: SPACING.xs },
  product: {
    ...SHADOWS.card,
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderColor: COLORS.surface,
    borderRadius: RADII.button,
    backgroundColor: COLORS.surface,
  },
  selectedProduct: { borderColor: COLORS.primary, backgroundColor: COLORS.primaryTint },
  pinChoice: { flexGrow: 1 },
  columns: { flexDirection: 'row', gap: SPACING.md },
  pinCodeField: { flex: 2 },
  dateField: { flex: 3 },
  pickerMap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.track,
  },
  // The margin puts the tip of the pin at the centre of the map.
  pickerPin: { marginBottom: 40, pointerEvents: 'none' },
});
