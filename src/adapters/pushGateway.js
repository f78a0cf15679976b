import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

/**
 * @typedef {object} PushMessage
 * @property {{type: string, orderId?: string, redemptionId?: string}} data
 * @property {boolean} wasTapped False for a message that arrives while the app is open.
 */

const HAS_PROMPTED_KEY = 'has-prompted-for-push';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Prompts once. Android's permission status is `denied` both before and after a first refusal. */
async function resolvePermission() {
  if (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) return Notifications.getPermissionsAsync();
  const permission = await Notifications.requestPermissionsAsync();
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return permission;
}

/** On iOS, `content.data` holds only the `body` key of the APNs payload. */
function getMessageData({ request }) {
  return request.content.data ?? request.trigger?.payload ?? {};
}

export const pushGateway = {
  /** @returns {Promise<string>} The operating system's push token. */
  async register() {
    if (Platform.OS === 'android') {
      // Android 13 shows the permission prompt only after a channel exists.
      await Notifications.setNotificationChannelAsync('default', {
        name: t('notifications.channelName'),
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const permission = await resolvePermission();
    if (!permission.granted) {
      throw new Error(`Notification permission status is "${permission.status}".`);
    }
    const token = await Notifications.getDevicePushTokenAsync();
    return token.data;
  },

  /**
   * @param {(message: PushMessage) => void} handler Also receives the tap that launched the app.
   * @returns {() => void} Removes the handler.
   */
  onMessage(handler) {
    function handleTap({ notification }) {
      Notifications.clearLastNotificationResponse();
      handler({ data: getMessageData(notification), wasTapped: true });
    }

    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleTap),
      Notifications.addNotificationReceivedListener((notification) =>
        handler({ data: getMessageData(notification), wasTapped: false }),
      ),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);

    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
