import * as LocalAuthentication from 'expo-local-authentication';
import { AppState } from 'react-native';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication');

function showPrompt(result) {
  LocalAuthentication.authenticateAsync.mockResolvedValue(result);
  return biometrics.showPrompt({ promptMessage: 'Unlock', cancelLabel: 'Cancel' });
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test.each([
  [true, true, 'available'],
  [true, false, 'not_enrolled'],
  [false, false, 'no_hardware'],
])('hardware %s and enrolment %s is %s', async (hasHardware, isEnrolled, expected) => {
  LocalAuthentication.hasHardwareAsync.mockResolvedValue(hasHardware);
  LocalAuthentication.isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await biometrics.getAvailability()).toBe(expected);
});

test('a recognised user is a success', async () => {
  expect(await showPrompt({ success: true })).toBe('success');
});

test.each([
  ['user_cancel', 'failure'],
  ['authentication_failed', 'failure'],
  ['system_cancel', 'interrupted'],
  ['app_cancel', 'interrupted'],
  ['lockout', 'unavailable'],
  ['not_enrolled', 'unavailable'],
])('the error %s gives the result %s', async (error, expected) => {
  expect(await showPrompt({ success: false, error })).toBe(expected);
});

test('a prompt that closes while the app is in the background is interrupted', async () => {
  AppState.currentState = 'background';

  expect(await showPrompt({ success: false, error: 'user_cancel' })).toBe('interrupted');
});

test('the prompt offers Cancel instead of the device passcode', async () => {
  await showPrompt({ success: true });

  expect(LocalAuthentication.authenticateAsync.mock.lastCall[0]).toMatchObject({
    disableDeviceFallback: true,
    cancelLabel: 'Cancel',
  });
});
