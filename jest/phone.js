// Events that the operating system sends to the app.
import { addEventListener as addNetInfoListener } from '@react-native-community/netinfo';
import { AppState, DeviceEventEmitter } from 'react-native';

import { configureNetwork } from '../src/config/network';
import { adapters } from './adapters';
import { API_URL } from './api';
import { createFix } from './factories';
import { performAction } from './interactions';
import { camera } from './mocks/expoCamera';

function emitConnection(isInternetReachable) {
  DeviceEventEmitter.emit('connectionChange', { isInternetReachable });
}

function emitAppState(state) {
  DeviceEventEmitter.emit('appStateChange', state);
}

export function setCameraPermission(granted) {
  camera.getPermission.mockResolvedValue({ granted });
  camera.requestPermission.mockResolvedValue({ granted });
}

beforeEach(() => {
  AppState.addEventListener.mockImplementation((_type, listener) =>
    DeviceEventEmitter.addListener('appStateChange', listener),
  );
  addNetInfoListener.mockImplementation((listener) => {
    const subscription = DeviceEventEmitter.addListener('connectionChange', listener);
    return () => subscription.remove();
  });
  configureNetwork(API_URL);
  emitConnection(true);
  emitAppState('active');
  setCameraPermission(true);
  camera.takePictureAsync.mockResolvedValue({
    uri: 'file:///camera.jpg',
    width: 4000,
    height: 3000,
  });
});

export function goOffline() {
  return performAction(() => emitConnection(false));
}

export function goOnline() {
  return performAction(() => emitConnection(true));
}

export function setAppState(state) {
  return performAction(() => emitAppState(state));
}

/** Backgrounds the app for `seconds`, during which no timer runs, and returns to it. */
export async function leaveAppFor(seconds) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState('active');
}

export function pressAndroidBack() {
  return performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Takes the options of `createFix`. */
export function emitFix(options) {
  return performAction(() =>
    adapters.location.listeners.forEach((listener) => listener(createFix(options))),
  );
}

export function emitPushMessage(message) {
  return performAction(() => adapters.pushGateway.fireMessage(message));
}
