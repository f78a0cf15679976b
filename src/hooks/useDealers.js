import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';
import { listDealers } from '../services/catalogService';

export function useDealerList(pinCode, options) {
  return usePagedQuery({
    queryKey: queryKeys.dealers(pinCode),
    fetchPage: (cursor) => listDealers(pinCode, cursor),
    meta: { isRequiredOffline: true },
    ...options,
  });
}
