import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { adapters } from '../../jest/adapters';
import { api, deferReply, listRequests, serveAccount } from '../../jest/api';
import {
  launchApp,
  launchSignedIn,
  launchSignedOut,
  restartApp,
  signInWithCode,
  storeSession,
} from '../../jest/app';
import { ARCHITECT, createError } from '../../jest/factories';
import { signOut } from '../../jest/flows';
import { advanceSeconds, pressButton, pullToRefresh } from '../../jest/interactions';

function getStoredToken() {
  return adapters.secureStore.getItemAsync('session-token');
}

/** Returns everything in AsyncStorage, once the cache has been written. */
async function dumpStorage() {
  await advanceSeconds(2);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('the first launch clears a token that outlived an uninstall', async () => {
  await adapters.secureStore.setItemAsync('session-token', 'old-token');

  await launchApp();

  expect(await getStoredToken()).toBeNull();
});

test('the first request after a restart carries the token of the sign-in', async () => {
  await launchSignedOut();
  await signInWithCode();
  api.resetHistory();

  await restartApp();

  expect(api.history[0].headers.Authorization).toBe('Bearer token-mistri-1');
});

test('the token stays out of unencrypted storage', async () => {
  await launchSignedOut();

  await signInWithCode();

  expect(await dumpStorage()).not.toContain('token-mistri-1');
});

test('a token that the keystore cannot decrypt leads to sign-in', async () => {
  await storeSession();
  adapters.secureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt the value'));

  await launchApp();

  expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
});

test('Retry loads an account whose first request timed out', async () => {
  await storeSession();
  api.onGet('/me').timeout();
  await launchApp();
  serveAccount();

  await pressButton('Retry');

  expect(screen.getByText('Namaste, Ramesh')).toBeOnTheScreen();
});

describe('signed in', () => {
  beforeEach(() => launchSignedIn({ dashboard: { wallet: { balance: 1234 } } }));

  test('a 401 returns to sign-in', async () => {
    api.onGet('/dashboard').reply(401, createError('unauthorized'));

    await pullToRefresh();

    expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
  });

  test('sign-out revokes the token on the server', async () => {
    await signOut();

    expect(listRequests('post', '/auth/logout')).toMatchObject([
      { headers: { Authorization: 'Bearer stored-token' } },
    ]);
  });

  test('sign-out deletes the token even without a connection', async () => {
    api.onPost('/auth/logout').networkError();

    await signOut();

    expect(await getStoredToken()).toBeNull();
  });

  test('sign-out clears the stored cache', async () => {
    expect(await dumpStorage()).toContain('Ramesh');

    await signOut();

    expect(await dumpStorage()).not.toContain('Ramesh');
  });

  test('the next user does not see the previous balance while loading', async () => {
    await signOut();
    serveAccount({ user: ARCHITECT });
    deferReply(api.onGet('/dashboard'));

    await signInWithCode();

    expect(screen.getByText('Namaste, Anita')).toBeOnTheScreen();
    expect(screen.queryByText('1,234')).not.toBeOnTheScreen();
  });
});
