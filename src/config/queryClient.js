import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/** Retries once, except after a timeout: the user has waited long enough to be offered Retry. */
function shouldRetryQuery(failureCount, error) {
  return failureCount < 1 && error.isTransient && error.code !== 'timeout';
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // Cached data is the offline copy, so it is never garbage-collected.
    queries: { staleTime: STALE_TIME_MS, gcTime: Infinity, retry: shouldRetryQuery },
    // An offline mutation fails at once. By default it would pause and fire on reconnect.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
