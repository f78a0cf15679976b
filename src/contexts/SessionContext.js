import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

import { persistOptions } from '../config/cachePersistence';
import { queryClient } from '../config/queryClient';
import { setCredentials } from '../services/apiClient';
import { useAdapters } from './AdaptersContext';

const TOKEN_KEY = 'session-token';
const HAS_LAUNCHED_KEY = 'has-launched';

const SessionContext = createContext(null);

async function restoreToken(secureStore) {
  // The iOS keychain outlives an uninstall, but the app lock setting that guards it does not.
  if (!(await AsyncStorage.getItem(HAS_LAUNCHED_KEY))) {
    await secureStore.deleteItemAsync(TOKEN_KEY);
    await AsyncStorage.setItem(HAS_LAUNCHED_KEY, 'true');
  }
  return secureStore.getItemAsync(TOKEN_KEY);
}

async function clearCachedData() {
  queryClient.clear();
  await Promise.all([persistOptions.persister.removeClient(), Image.clearDiskCache()]);
}

/** Owns the session token. Renders its children once the stored token has been read. */
export function SessionProvider({ children }) {
  const { secureStore } = useAdapters();
  const [session, setSession] = useState(null);

  const startSession = useCallback(
    async (token) => {
      await clearCachedData();
      await secureStore.setItemAsync(TOKEN_KEY, token);
      setSession({ token, isRestored: false });
    },
    [secureStore],
  );

  const endSession = useCallback(
    async ({ wasRevoked = false } = {}) => {
      setSession({ token: null, wasRevoked });
      await secureStore.deleteItemAsync(TOKEN_KEY);
      await clearCachedData();
    },
    [secureStore],
  );

  useEffect(() => {
    restoreToken(secureStore)
      // If the keystore cannot decrypt the token, the user signs in again.
      .catch(() => null)
      .then((token) => setSession({ token, isRestored: true }));
  }, [secureStore]);

  // A layout effect runs before the children's effects, which send the first requests.
  useLayoutEffect(() => {
    const onUnauthorized = () => endSession({ wasRevoked: true });
    setCredentials(session?.token ? { token: session.token, onUnauthorized } : null);
  }, [session, endSession]);

  const value = useMemo(
    () => ({ ...session, startSession, endSession }),
    [session, startSession, endSession],
  );

  return session ? <SessionContext value={value}>{children}</SessionContext> : null;
}

/**
 * `isRestored` is true when the token comes from storage rather than from a code just entered.
 * `wasRevoked` is true after a 401 has ended the session.
 */
export function useSession() {
  return use(SessionContext);
}
