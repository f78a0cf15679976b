import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getPinCodeArea, listDealers } from '../services/catalogService';
import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useDealerList(pinCode, options) {
  return usePagedQuery({
    queryKey: queryKeys.dealers(pinCode),
    fetchPage: (cursor) => listDealers(pinCode, cursor),
    meta: { isRequiredOffline: true },
    ...options,
  });
}

export function usePinCodeArea(pinCode, options) {
  return useQuery({
    queryKey: queryKeys.pinCodeArea(pinCode),
    queryFn: () => getPinCodeArea(pinCode),
    ...options,
  });
}

/** Refetches the products on mount, because an operator may have changed a rate since start. */
export function useRefetchProducts() {
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.invalidateQueries({ queryKey: queryKeys.products });
  }, [queryClient]);
}
