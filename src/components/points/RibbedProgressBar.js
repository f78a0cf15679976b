import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS, RADII } from '../../theme';

const BAR_HEIGHT = 10;
const RIB_SPACING = 10;
const RIB_COUNT = 100;
const RIBS_PATH = Array.from(
  { length: RIB_COUNT },
  (_, index) => `M${index * RIB_SPACING} 0l6 ${BAR_HEIGHT}`,
).join('');

/** A progress bar that looks like a ribbed steel bar. */
export function RibbedProgressBar({ fraction, label, isOnNavy = false }) {
  const percentage = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, isOnNavy && styles.trackOnNavy]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]}>
        <Svg width={RIB_COUNT * RIB_SPACING} height={BAR_HEIGHT}>
          <Path d={RIBS_PATH} stroke={COLORS.accentDark} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: COLORS.track,
  },
  trackOnNavy: { backgroundColor: COLORS.surfaceOnNavy },
  fill: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: COLORS.accent },
});
