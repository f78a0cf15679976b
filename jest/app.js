import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';

import './phone';
import './webSockets';
import { App } from '../App';
import { createCachePersister, persistOptions } from '../src/config/cachePersistence';
import { queryClient } from '../src/config/queryClient';
import { adapters } from './adapters';
import { serveAccount } from './api';
import { advanceSeconds, fillField, flushUpdates, pressButton } from './interactions';

/** Starts the app on whatever storage and API handlers the test has set up. */
export async function launchApp() {
  // A new process starts with an empty cache, and with a persister that is not throttled.
  queryClient.clear();
  persistOptions.persister = createCachePersister();
  render(<App adapters={adapters} />);
  await flushUpdates();
}

/** Stores what an earlier sign-in leaves on the phone. Takes the options of `serveAccount`. */
export async function storeSession(account) {
  serveAccount(account);
  await AsyncStorage.multiSet([
    ['has-launched', 'true'],
    ['language', 'en'],
  ]);
  await adapters.secureStore.setItemAsync('session-token', 'stored-token');
}

export async function launchSignedIn(account) {
  await storeSession(account);
  await launchApp();
}

export async function launchSignedOut() {
  serveAccount();
  await AsyncStorage.setItem('language', 'en');
  await launchApp();
}

/** Ends the process and starts the app again. Only storage survives. */
export async function restartApp() {
  // The cache persister delays its write by up to a second.
  await advanceSeconds(2);
  screen.unmount();
  await launchApp();
}

export async function requestCode(phone = '9123456789') {
  await fillField('Mobile number', phone);
  await pressButton('Send Code');
}

export async function pasteCode(code) {
  fireEvent.changeText(screen.getAllByLabelText('Code digit')[0], code);
  await flushUpdates();
}

export async function signInWithCode() {
  await requestCode();
  await pasteCode('047593');
  await pressButton('Verify');
}
