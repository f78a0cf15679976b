import { t } from 'i18next';

const EARTH_RADIUS_M = 6_371_008.8;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between two {lat, lng} points in metres. */
export function calculateDistanceM(from, to) {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the direction between two nearby points in radians, clockwise from north. */
export function calculateBearing(from, to) {
  const eastOffset = (to.lng - from.lng) * Math.cos(convertToRadians(from.lat));
  return Math.atan2(eastOffset, to.lat - from.lat);
}

/** A distance beyond `limitM` never rounds down to it: 300.2 m reads "301 m". */
export function formatDistance(distanceM, limitM = Infinity) {
  const roundedM = Math.max(Math.round(distanceM), distanceM > limitM ? limitM + 1 : 0);
  return roundedM < 1000
    ? t('units.metreAmount', { value: roundedM })
    : t('units.kilometreAmount', { value: Math.round(roundedM / 100) / 10 });
}
