import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  ladder: { flexDirection: 'row', gap: 0, padding: SPACING.sm },
  tier: { flex: 1, alignItems: 'center', paddingVertical: SPACING.sm, borderRadius: RADII.field },
  currentTier: { backgroundColor: COLORS.primaryTint },
  tierName: { marginTop: SPACING.xs },
  redemptionsLink: { paddingVertical: SPACING.xs },
  month: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  historyRow: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    backgroundColor: COLORS.surface,
  },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    paddingBottom: SPACING.sm,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
