import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getProgramRules, listProducts } from '../services/catalogService';
import { getProfile } from '../services/profileService';
import { queryKeys } from './queryKeys';

const meta = { isRequiredOffline: true };

/**
 * Loads the value of AccountContext as one query result.
 * `data.user` is null, and `data.products` undefined, until Role Setup is saved.
 */
export function useAccountQuery() {
  const profileQuery = useQuery({ queryKey: queryKeys.profile, queryFn: getProfile, meta });
  const rulesQuery = useQuery({ queryKey: queryKeys.programRules, queryFn: getProgramRules, meta });
  const user = profileQuery.data;
  const productsQuery = useQuery({
    queryKey: queryKeys.products,
    queryFn: listProducts,
    enabled: Boolean(user),
    meta,
  });

  const requiredQueries = user ? [rulesQuery, productsQuery] : [profileQuery, rulesQuery];
  const unloadedQueries = requiredQueries.filter((query) => query.data === undefined);
  const account = useMemo(
    () => ({ user, rules: rulesQuery.data, products: productsQuery.data }),
    [user, rulesQuery.data, productsQuery.data],
  );

  return {
    data: unloadedQueries.length === 0 ? account : undefined,
    error: unloadedQueries.find((query) => query.error)?.error,
    isPaused: unloadedQueries.some((query) => query.isPaused),
    refetch: () => Promise.all(unloadedQueries.map((query) => query.refetch())),
  };
}
