import { calculateDistanceM } from './distance';

const LOCATION_FLAG_REASONS = [
  'mock_location',
  'location_unavailable',
  'distance_exceeded',
  'low_accuracy',
];

/** Returns the most serious of an order's flag reasons that concerns the POD's position. */
export function findLocationFlagReason(flagReasons) {
  return LOCATION_FLAG_REASONS.find((reason) => flagReasons.includes(reason));
}

export function isAccurate(accuracyM, limits) {
  return accuracyM !== null && accuracyM <= limits.maxAccuracyM;
}

export function listExceededLimits({ distanceM, accuracyM }, limits) {
  const flagReasons = [];
  if (distanceM > limits.maxDistanceM) flagReasons.push('distance_exceeded');
  if (!isAccurate(accuracyM, limits)) flagReasons.push('low_accuracy');
  return flagReasons;
}

/**
 * Predicts the server's verdict on a POD taken at `fix`. No flag reasons means verified.
 *
 * @param {import('../adapters/location').LocationFix | null} fix
 * @param {{maxDistanceM: number, maxAccuracyM: number}} limits
 * @returns {{distanceM: number | null, flagReasons: string[]}}
 */
export function verifyLocation(sitePin, fix, limits) {
  if (!fix) return { distanceM: null, flagReasons: ['location_unavailable'] };

  const distanceM = calculateDistanceM(sitePin, fix.pin);
  if (fix.isMockLocation) return { distanceM, flagReasons: ['mock_location'] };
  return {
    distanceM,
    flagReasons: listExceededLimits({ distanceM, accuracyM: fix.accuracyM }, limits),
  };
}
