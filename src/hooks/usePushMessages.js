import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useAdapters } from '../contexts/AdaptersContext';
import { registerDevice } from '../services/userNotificationService';
import { invalidateResources, LIVE_RESOURCES, queryKeys } from './queryKeys';

/** Registers this phone for push, and calls `onTap(data)` when the user taps a message. */
export function usePushMessages(onTap) {
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();

  // As a query, a failed registration is repeated on reconnect and on return from Settings.
  useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: async () => {
      await registerDevice(await pushGateway.register(), Platform.OS);
      return true;
    },
    staleTime: Infinity,
    meta: { isTemporary: true },
  });

  const handleMessage = useEffectEvent(({ data, wasTapped }) => {
    invalidateResources(queryClient, LIVE_RESOURCES);
    if (wasTapped) onTap(data);
  });
  useEffect(() => pushGateway.onMessage((message) => handleMessage(message)), [pushGateway]);
}
