import { useCurrentUser } from '../contexts/AccountContext';
import { ACTIVE_ORDER_FILTERS } from './orderCache';
import { useDealerList } from './useCatalog';
import { useOrderList, useRecentOrders, useWorkList } from './useOrders';

/** Keeps the lists that Orders, New Request and Capture POD need offline in the cache. */
export function useOfflinePrefetch() {
  const { role, pinCode } = useCurrentUser();
  const isDealer = role === 'dealer';
  useOrderList(ACTIVE_ORDER_FILTERS);
  useWorkList('dispatched', { enabled: isDealer });
  useDealerList(pinCode, { enabled: !isDealer });
  useRecentOrders({ enabled: !isDealer });
}
