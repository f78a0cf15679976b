import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewfinder: { justifyContent: 'space-between', overflow: 'hidden', backgroundColor: COLORS.text },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  bottomBar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  thumbnails: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  thumbnail: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderWidth: 2,
    borderColor: COLORS.surface,
    borderRadius: RADII.field,
  },
  shutterRing: {
    padding: 3,
    borderWidth: 3,
    borderColor: COLORS.surface,
    borderRadius: RADII.pill,
  },
  shutter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surface,
  },
  disabledShutter: { opacity: 0.4 },
  photoCount: { flex: 1, paddingBottom: SPACING.xl },
  spinner: { alignSelf: 'flex-start' },
});
