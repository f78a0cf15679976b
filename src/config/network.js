import {
  addEventListener as addNetInfoListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { apiClient } from '../services/apiClient';

/** Sets the API address, and reports connectivity and app state to TanStack Query. */
export function configureNetwork(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;

  configureNetInfo({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // Any response proves a connection. Each request reports a server error itself.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    addNetInfoListener((state) => setOnline(state.isInternetReachable !== false)),
  );

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  });
}
