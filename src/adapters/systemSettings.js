import { Linking, Platform } from 'react-native';

export const systemSettings = {
  openAppSettings() {
    return Linking.openSettings();
  },

  /** iOS has no public link to the Location Services switch, so it opens the app's settings. */
  openLocationSettings() {
    return Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  },
};
