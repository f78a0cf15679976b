import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';

import { COLORS } from '../theme';

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

/**
 * Fills its parent with a map that starts at `viewport` ({center, spanDegrees}).
 * With `onViewportChange` the user can move the map; without it the map is a still picture.
 */
export function SiteMap({
  viewport,
  sitePin,
  radiusM,
  deliveryPin,
  deliveryColor,
  onViewportChange,
}) {
  const isInteractive = Boolean(onViewportChange);
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={{
        ...convertToCoordinate(viewport.center),
        latitudeDelta: viewport.spanDegrees,
        longitudeDelta: viewport.spanDegrees,
      }}
      onRegionChangeComplete={(region) =>
        onViewportChange?.({
          center: { lat: region.latitude, lng: region.longitude },
          spanDegrees: region.longitudeDelta,
        })
      }
      liteMode={!isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      zoomControlEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
    >
      {sitePin ? (
        <>
          <Circle
            center={convertToCoordinate(sitePin)}
            radius={radiusM}
            strokeColor={COLORS.primary}
            fillColor={COLORS.mapCircle}
          />
          <Marker coordinate={convertToCoordinate(sitePin)} pinColor={COLORS.primary} />
        </>
      ) : null}
      {deliveryPin ? (
        <Marker coordinate={convertToCoordinate(deliveryPin)} pinColor={deliveryColor} />
      ) : null}
    </MapView>
  );
}
