import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { COLORS, RADII, SHADOWS, SIZES, SPACING } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';

// Keeps the header's buttons reachable below a toast.
const HEADER_HEIGHT = SIZES.touchTarget + SPACING.lg;

function ToastMessage({ icon, backgroundColor, message }) {
  return (
    <View style={[styles.toast, { backgroundColor }]}>
      <Icon name={icon} color={COLORS.textOnNavy} />
      <AppText variant="label" color={COLORS.textOnNavy} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const toastConfig = {
  success: ({ text1 }) => (
    <ToastMessage icon="check-circle" backgroundColor={COLORS.success} message={text1} />
  ),
  error: ({ text1 }) => (
    <ToastMessage icon="alert-circle" backgroundColor={COLORS.danger} message={text1} />
  ),
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return <Toast config={toastConfig} topOffset={insets.top + HEADER_HEIGHT} />;
}

function showToast({ type, feedbackType, message, visibilityTime }) {
  Toast.show({ type, text1: message, visibilityTime });
  Haptics.notificationAsync(feedbackType);
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message) {
  showToast({
    type: 'success',
    feedbackType: Haptics.NotificationFeedbackType.Success,
    message,
    visibilityTime: 2500,
  });
}

export function showErrorToast(message) {
  showToast({
    type: 'error',
    feedbackType: Haptics.NotificationFeedbackType.Error,
    message,
    visibilityTime: 5000,
  });
}

const styles = StyleSheet.create({
  toast: {
    ...SHADOWS.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  message: { flexShrink: 1 },
});
