import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { pushGateway } from './pushGateway';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { type: 'order_accepted', orderId: 'order-1' };
const NOTIFICATION = { request: { content: { data: DATA } } };
const handler = jest.fn();
const removeSubscription = jest.fn();

function emitEvent(addListener, event) {
  const [listener] = addListener.mock.lastCall;
  listener(event);
}

beforeEach(() => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ data: 'device-token' });
  Notifications.getLastNotificationResponse.mockReturnValue(null);
  Notifications.addNotificationReceivedListener.mockReturnValue({ remove: removeSubscription });
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({
    remove: removeSubscription,
  });
});

test('registration returns the token of the operating system', async () => {
  expect(await pushGateway.register()).toBe('device-token');
});

test('registration fails without the permission', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });

  await expect(pushGateway.register()).rejects.toThrow('permission status is "denied"');
});

test('a second registration shows no prompt', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await pushGateway.register();

  await pushGateway.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('registration creates a notification channel on Android only', async () => {
  await pushGateway.register();

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      android: [['default', { name: 'Orders and points', importance: 6 }]],
      ios: [],
    }),
  );
});

test('a message that arrives while the app is open is not a tap', () => {
  pushGateway.onMessage(handler);

  emitEvent(Notifications.addNotificationReceivedListener, NOTIFICATION);

  expect(handler).toHaveBeenCalledWith({ data: DATA, wasTapped: false });
});

test('a tap is reported with its data', () => {
  pushGateway.onMessage(handler);

  emitEvent(Notifications.addNotificationResponseReceivedListener, { notification: NOTIFICATION });

  expect(handler).toHaveBeenCalledWith({ data: DATA, wasTapped: true });
});

test('data at the top level of an APNs payload is reported', () => {
  const notification = { request: { content: { data: null }, trigger: { payload: DATA } } };
  pushGateway.onMessage(handler);

  emitEvent(Notifications.addNotificationResponseReceivedListener, { notification });

  expect(handler).toHaveBeenCalledWith({ data: DATA, wasTapped: true });
});

test('unsubscribing removes both listeners', () => {
  const unsubscribe = pushGateway.onMessage(handler);

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(2);
});

describe('the tap that launched the app', () => {
  beforeEach(() => {
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
    pushGateway.onMessage(handler);
  });

  test('is reported', () => {
    expect(handler).toHaveBeenCalledWith({ data: DATA, wasTapped: true });
  });

  test('is cleared, so that the next sign-in does not repeat it', () => {
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});
