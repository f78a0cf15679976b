import * as LocalAuthentication from 'expo-local-authentication';
import { AppState } from 'react-native';

const INTERRUPTION_ERRORS = ['app_cancel', 'system_cancel'];
const UNAVAILABILITY_ERRORS = ['lockout', 'not_available', 'not_enrolled', 'passcode_not_set'];

export const biometrics = {
  /** @returns {Promise<'available' | 'not_enrolled' | 'no_hardware'>} */
  async getAvailability() {
    if (!(await LocalAuthentication.hasHardwareAsync())) return 'no_hardware';
    return (await LocalAuthentication.isEnrolledAsync()) ? 'available' : 'not_enrolled';
  },

  /** @returns {Promise<'success' | 'failure' | 'interrupted' | 'unavailable'>} */
  async showPrompt({ promptMessage, cancelLabel }) {
    const { success, error } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    if (success) return 'success';
    if (UNAVAILABILITY_ERRORS.includes(error)) return 'unavailable';
    // Android reports a prompt that the system closed, as for an incoming call, as `user_cancel`.
    const isInBackground = AppState.currentState === 'background';
    return INTERRUPTION_ERRORS.includes(error) || isInBackground ? 'interrupted' : 'failure';
  },
};
