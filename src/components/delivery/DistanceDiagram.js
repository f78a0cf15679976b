import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { COLORS } from '../../theme';
import { calculateBearing, formatDistance } from '../../utils/distance';
import { Caption } from '../basics/AppText';

const SIZE = 88;
const CENTER = SIZE / 2;
const LIMIT_RADIUS = { min: 16, max: 34 };
const ACCURACY_RADIUS = { min: 8, max: 18 };
const SITE_SIZE = 9;

/** The circle shrinks as the distance grows past the limit, so the position stays in view. */
function calculateLimitRadius(distanceM, limitM) {
  return clamp((LIMIT_RADIUS.max * limitM) / distanceM, LIMIT_RADIUS.min, LIMIT_RADIUS.max);
}

function PositionMarker({ bearing, distanceM, accuracyM, limitM, color }) {
  const pixelsPerMetre = calculateLimitRadius(distanceM, limitM) / limitM;
  const offset = Math.min(distanceM * pixelsPerMetre, LIMIT_RADIUS.max);
  const x = CENTER + offset * Math.sin(bearing);
  const y = CENTER - offset * Math.cos(bearing);
  const accuracyRadius = Math.min(
    clamp((accuracyM ?? Infinity) * pixelsPerMetre, ACCURACY_RADIUS.min, ACCURACY_RADIUS.max),
    CENTER - offset,
  );
  return (
    <>
      <Line x1={CENTER} y1={CENTER} x2={x} y2={y} stroke={color} strokeWidth={1.5} />
      <Circle cx={x} cy={y} r={accuracyRadius} fill={color} opacity={0.2} />
      <Circle cx={x} cy={y} r={4.5} fill={color} stroke={COLORS.surface} strokeWidth={1.5} />
    </>
  );
}

/** Draws the site, the circle of `limitM` around it and, with a `fix`, the dealer. North is up. */
export function DistanceDiagram({ sitePin, fix, distanceM, limitM, color }) {
  return (
    <View style={styles.diagram} aria-hidden>
      <Svg width={SIZE} height={SIZE}>
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={calculateLimitRadius(distanceM ?? 0, limitM)}
          fill={COLORS.surface}
          stroke={COLORS.primary}
          strokeWidth={1.5}
          strokeDasharray="3 3"
        />
        <Rect
          x={CENTER - SITE_SIZE / 2}
          y={CENTER - SITE_SIZE / 2}
          width={SITE_SIZE}
          height={SITE_SIZE}
          rx={2}
          fill={COLORS.primary}
        />
        {fix ? (
          <PositionMarker
            bearing={calculateBearing(sitePin, fix.pin)}
            distanceM={distanceM}
            accuracyM={fix.accuracyM}
            limitM={limitM}
            color={color}
          />
        ) : null}
      </Svg>
      <Caption allowFontScaling={false} style={styles.limitLabel}>
        {formatDistance(limitM)}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { alignItems: 'center' },
  limitLabel: { marginTop: -6 },
});
