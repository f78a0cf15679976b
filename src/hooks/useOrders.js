import { onlineManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { invalidateResources, queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';
import { useDraftQueue } from '../contexts/DraftQueueContext';
import { isRefusal } from '../drafts/DraftQueue';
import { applyOrderAction, createOrder, getOrder, listOrders } from '../services/orderService';

/** Selects a dealer's dispatched orders in one page, so that all of them are cached offline. */
export const AWAITING_PROOF_FILTERS = { status: ['dispatched'], limit: 100 };

/** Caches an order that the server has just returned, and refetches whatever shows it. */
export function storeChangedOrder(queryClient, order) {
  queryClient.setQueryData(queryKeys.order(order.id), order);
  invalidateResources(queryClient, ['orders', 'wallet']);
}

export function useOrderList(filters, options) {
  return usePagedQuery({
    queryKey: queryKeys.orderList(filters),
    fetchPage: (cursor) => listOrders(filters, cursor),
    meta: {
      isRequiredOffline: filters === AWAITING_PROOF_FILTERS,
      isTemporary: 'search' in filters,
    },
    ...options,
  });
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
