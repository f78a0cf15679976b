import { StyleSheet } from 'react-native';

import { COLORS, RADII, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  photo: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 104,
    overflow: 'hidden',
    borderRadius: RADII.field,
    backgroundColor: COLORS.track,
  },
  onlyPhoto: { height: 168 },
  award: { alignItems: 'center', gap: 0 },
  awardIcon: {
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surfaceOnNavy,
  },
  timeline: { gap: 0 },
  timelineRow: { flexDirection: 'row', gap: SPACING.sm },
  timelineRail: { alignItems: 'center' },
  timelineConnector: { flex: 1, width: 2 },
  timelineBody: { flex: 1 },
  timelineGap: { paddingBottom: SPACING.md },
  timelineHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
