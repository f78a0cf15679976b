import { onlineManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

import { useDraftQueue } from '../contexts/DraftQueueContext';
import { isRefusal } from '../drafts/DraftQueue';
import { applyOrderAction, createOrder, getOrder, listOrders } from '../services/orderService';
import { buildInitialListOptions, storeChangedOrder } from './orderCache';
import { invalidateResources, queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

const MAX_PAGE_SIZE = 100;

export function useOrderList(filters, options) {
  const queryClient = useQueryClient();
  return usePagedQuery({
    queryKey: queryKeys.orderList(filters),
    fetchPage: (cursor) => listOrders(filters, cursor),
    meta: { isTemporary: 'search' in filters },
    ...buildInitialListOptions(queryClient, filters.status),
    ...options,
  });
}

/**
 * A dealer's accepted or dispatched orders, earliest preferred date first. One large page
 * normally holds them all, so all are sorted and all are cached for offline use.
 */
export function useWorkList(status, options) {
  const query = useOrderList(
    { status: [status], limit: MAX_PAGE_SIZE },
    { meta: { isRequiredOffline: true }, ...options },
  );
  return { ...query, data: query.data && sortBy(query.data, ['preferredDate', 'orderNumber']) };
}

export function useRecentOrders(options) {
  return useOrderList({}, options);
}

export function useOrder(orderId) {
  return useQuery({ queryKey: queryKeys.order(orderId), queryFn: () => getOrder(orderId) });
}

/** The mutation takes `{orderId, action, body}`. */
export function useOrderAction() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ orderId, action, body }) => applyOrderAction(orderId, action, body),
    onSuccess: (order) => storeChangedOrder(queryClient, order),
    onError: (error) => {
      if (error.code === 'order_changed') invalidateResources(queryClient, ['orders']);
    },
  });
}

/**
 * The mutation takes `{request, dealerName}`. It resolves to the order, or to null when the request
 * could not be delivered and is now a draft with the same idempotency key.
 */
export function useSubmitRequest(idempotencyKey) {
  const queryClient = useQueryClient();
  const draftQueue = useDraftQueue();

  async function submitRequest({ request, dealerName }) {
    if (onlineManager.isOnline()) {
      try {
        const order = await createOrder(request, idempotencyKey);
        storeChangedOrder(queryClient, order);
        await draftQueue.removeDraft(idempotencyKey);
        return order;
      } catch (error) {
        if (isRefusal(error)) throw error;
      }
    }
    await draftQueue.addDraft({ id: idempotencyKey, kind: 'request', request, dealerName });
    return null;
  }

  return useMutation({ mutationFn: submitRequest });
}
