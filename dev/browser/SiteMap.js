import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../src/components';
import { COLORS, SPACING } from '../../src/theme';
import { StreetPattern } from './StreetPattern';

const METRES_PER_DEGREE = 111_195;
const ZOOM_FACTOR = 4;

function Pin({ x, y, color }) {
  return (
    <g transform={`translate(${x} ${y})`}>
      <path d="M0 0C-4-7-11-13-11-21a11 11 0 0 1 22 0C11-13 4-7 0 0Z" fill={color} stroke="white" />
      <circle cy="-21" r="4" fill={COLORS.accent} />
    </g>
  );
}

/** Draws invented streets at the true scale. Drag to move, and use the buttons to zoom. */
export function SiteMap({
  viewport: initialViewport,
  sitePin,
  radiusM,
  deliveryPin,
  deliveryColor,
  onViewportChange,
}) {
  const [{ center, spanDegrees }, setViewport] = useState(initialViewport);
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const pixelsPerLatitude = Math.min(width, height) / spanDegrees;
  const pixelsPerLongitude = pixelsPerLatitude * Math.cos((center.lat * Math.PI) / 180);

  function projectPin({ lat, lng }) {
    return {
      x: width / 2 + (lng - center.lng) * pixelsPerLongitude,
      y: height / 2 - (lat - center.lat) * pixelsPerLatitude,
    };
  }

  function changeViewport(changes) {
    const viewport = { center, spanDegrees, ...changes };
    setViewport(viewport);
    onViewportChange(viewport);
  }

  function dragMap({ buttons, movementX, movementY }) {
    if (!onViewportChange || buttons !== 1) return;
    changeViewport({
      center: {
        lat: center.lat + movementY / pixelsPerLatitude,
        lng: center.lng - movementX / pixelsPerLongitude,
      },
    });
  }

  const site = sitePin && projectPin(sitePin);
  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <svg
        width={width}
        height={height}
        data-testid="site-map"
        style={{ touchAction: 'none' }}
        onPointerMove={dragMap}
      >
        <StreetPattern origin={projectPin(initialViewport.center)} />
        {site ? (
          <>
            <circle
              cx={site.x}
              cy={site.y}
              r={(radiusM / METRES_PER_DEGREE) * pixelsPerLatitude}
              fill={COLORS.mapCircle}
              stroke={COLORS.primary}
              strokeDasharray="4 3"
            />
            <Pin {...site} color={COLORS.primary} />
          </>
        ) : null}
        {deliveryPin ? <Pin {...projectPin(deliveryPin)} color={deliveryColor} /> : null}
      </svg>
      {onViewportChange ? (
        <View style={styles.zoomButtons}>
          <IconButton
            icon="plus"
            label="Zoom in"
            onPress={() => changeViewport({ spanDegrees: spanDegrees / ZOOM_FACTOR })}
          />
          <IconButton
            icon="minus"
            label="Zoom out"
            onPress={() => changeViewport({ spanDegrees: spanDegrees * ZOOM_FACTOR })}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  zoomButtons: { position: 'absolute', right: SPACING.lg, bottom: SPACING.lg, gap: SPACING.sm },
});
