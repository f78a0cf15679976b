import { onlineManager, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';

import { keepFirstPage } from '../config/cachePersistence';

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** Queries a keyset-paged list. `data` is the items of all loaded pages. */
export function usePagedQuery({ queryKey, fetchPage, ...options }) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });

  // By default a refetch requests every loaded page in turn. Offline, those pages are the only copy.
  function refetchFirstPage() {
    if (onlineManager.isOnline()) {
      queryClient.setQueryData(queryKey, (data) => data && keepFirstPage(data), {
        updatedAt: query.dataUpdatedAt,
      });
    }
    return query.refetch();
  }

  return { ...query, refetch: refetchFirstPage };
}
