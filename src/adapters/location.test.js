import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

async function convertPosition({ accuracy = 8, mocked }) {
  const onFix = jest.fn();
  await location.watchPosition(onFix);
  const [, onPosition] = Location.watchPositionAsync.mock.lastCall;
  onPosition({
    coords: { latitude: 26.4499, longitude: 80.3319, accuracy },
    mocked,
    timestamp: 1000,
  });
  return onFix.mock.lastCall[0];
}

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

test.each([
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: false }, 'denied'],
])('the permission %j is %s', async (permission, expectedAccess) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await location.requestAccess()).toBe(expectedAccess);
});

test('access is disabled while location services are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getAccess()).toBe('disabled');
});

test('reading the access shows no prompt', async () => {
  await location.getAccess();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the watch asks for the highest accuracy, also from a stationary phone', async () => {
  await location.watchPosition(jest.fn());

  expect(Location.watchPositionAsync.mock.lastCall[0]).toMatchObject({
    accuracy: Location.Accuracy.Highest,
    distanceInterval: 0,
  });
});

test('a position becomes a fix', async () => {
  expect(await convertPosition({})).toEqual({
    pin: { lat: 26.4499, lng: 80.3319 },
    accuracyM: 8,
    isMockLocation: false,
    timestamp: 1000,
  });
});

test('a mocked position is marked', async () => {
  expect((await convertPosition({ mocked: true })).isMockLocation).toBe(true);
});

test.each([null, 0, -1])('an accuracy of %s is unknown', async (accuracy) => {
  expect((await convertPosition({ accuracy })).accuracyM).toBeNull();
});
