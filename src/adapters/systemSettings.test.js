import { Linking, Platform } from 'react-native';

import { systemSettings } from './systemSettings';

test('the settings of the app open', async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('the location settings open at the system switch', async () => {
    await systemSettings.openLocationSettings();

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
} else {
  test('the location settings open at the settings of the app', async () => {
    await systemSettings.openLocationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}
