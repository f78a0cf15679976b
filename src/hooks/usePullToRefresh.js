import { useState } from 'react';

import { useIsOnline } from './useIsOnline';

/** Returns the `refreshing` and `onRefresh` props. Background refetches show no spinner. */
export function usePullToRefresh(refetch) {
  const [isRefetching, setIsRefetching] = useState(false);
  const isOnline = useIsOnline();

  async function refreshContent() {
    setIsRefetching(true);
    await refetch();
    setIsRefetching(false);
  }

  // An offline refetch stays paused until the connection returns.
  return { refreshing: isRefetching && isOnline, onRefresh: refreshContent };
}
