import { useDealerList } from './useDealers';
import { AWAITING_PROOF_FILTERS, useOrderList, useRecentOrders } from './useOrders';
import { useCurrentUser } from '../contexts/AccountContext';

/** Keeps the lists that New Request and Capture POD need without a network in the cache. */
export function useOfflinePrefetch() {
  const { role, pinCode } = useCurrentUser();
  const isDealer = role === 'dealer';
  useOrderList(AWAITING_PROOF_FILTERS, { enabled: isDealer });
  useDealerList(pinCode, { enabled: !isDealer });
  useRecentOrders({ enabled: !isDealer });
}
