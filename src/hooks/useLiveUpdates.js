import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../contexts/SessionContext';
import { subscribeToLiveUpdates } from '../services/liveUpdateService';
import { invalidateResources, LIVE_RESOURCES } from './queryKeys';
import { useIsInForeground } from './useIsInForeground';
import { useIsOnline } from './useIsOnline';

/** Refetches what the server reports as changed, while the app is open and online. */
export function useLiveUpdates() {
  const { token } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    return subscribeToLiveUpdates(token, {
      onReady: () => invalidateResources(queryClient, LIVE_RESOURCES),
      onUpdate: (resources) => invalidateResources(queryClient, resources),
      // The refetch ends the session if it gets a 401.
      onUnauthorized: () => invalidateResources(queryClient, ['profile']),
    });
  }, [token, queryClient, isOnline, isInForeground]);
}
