import * as Location from 'expo-location';

/**
 * @typedef {'precise' | 'approximate' | 'denied' | 'disabled'} LocationAccess
 *
 * @typedef {object} LocationFix
 * @property {import('../services/schema').GeoPoint} pin
 * @property {number | null} accuracyM
 * @property {boolean} isMockLocation
 * @property {number} timestamp Milliseconds since the Unix epoch.
 */

async function resolveAccess(permission) {
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  if (!permission.granted) return 'denied';
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'precise';
}

function convertToFix({ coords, mocked, timestamp }) {
  return {
    pin: { lat: coords.latitude, lng: coords.longitude },
    // An unknown accuracy is null or 0 on Android, and negative on iOS.
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    isMockLocation: mocked === true,
    timestamp,
  };
}

export const location = {
  /** @returns {Promise<LocationAccess>} */
  async getAccess() {
    return resolveAccess(await Location.getForegroundPermissionsAsync());
  },

  /** @returns {Promise<LocationAccess>} */
  async requestAccess() {
    return resolveAccess(await Location.requestForegroundPermissionsAsync());
  },

  /**
   * @param {(fix: LocationFix) => void} onFix
   * @returns {Promise<{remove: () => void}>}
   */
  watchPosition(onFix) {
    const options = {
      accuracy: Location.Accuracy.Highest,
      timeInterval: 1000,
      // With a larger interval, Android sends a stationary phone no new fix.
      distanceInterval: 0,
      // Declining that dialog rejects the watch, although GPS alone would give a fix.
      mayShowUserSettingsDialog: false,
    };
    return Location.watchPositionAsync(options, (position) => onFix(convertToFix(position)));
  },
};
