import { STATUSES_BY_TAB } from '../utils/orderStatus';
import { invalidateResources, queryKeys } from './queryKeys';

export const ACTIVE_ORDER_FILTERS = { status: STATUSES_BY_TAB.active };

function omitOrder(orders, orderId) {
  return orders?.filter(({ id }) => id !== orderId);
}

function updateCachedLists(queryClient, order) {
  for (const [queryKey, data] of queryClient.getQueriesData({ queryKey: queryKeys.orderLists })) {
    if (!data) continue;
    const filters = queryKey.at(-1);
    const stillMatches = filters.status?.includes(order.status) ?? true;
    const pages = data.pages.map(({ items, nextCursor }) => ({
      items: stillMatches
        ? items.map((item) => (item.id === order.id ? order : item))
        : omitOrder(items, order.id),
      nextCursor,
    }));
    queryClient.setQueryData(queryKey, { ...data, pages });
  }
}

function removeFromDashboard(queryClient, orderId) {
  queryClient.setQueryData(
    queryKeys.dashboard,
    (dashboard) =>
      dashboard && {
        ...dashboard,
        awaitingConfirmation: omitOrder(dashboard.awaitingConfirmation, orderId),
        awaitingProof: omitOrder(dashboard.awaitingProof, orderId),
        toDispatch: omitOrder(dashboard.toDispatch, orderId),
      },
  );
}

/**
 * Caches an order that the user has just changed, and refetches whatever shows it. Until a slow
 * refetch returns, no screen offers the same action again.
 */
export function storeChangedOrder(queryClient, order) {
  queryClient.setQueryData(queryKeys.order(order.id), order);
  updateCachedLists(queryClient, order);
  removeFromDashboard(queryClient, order.id);
  invalidateResources(queryClient, ['orders', 'wallet']);
}

/** Returns query options that start a list of active `statuses` from the cached Active tab. */
export function buildInitialListOptions(queryClient, statuses) {
  const activeState = queryClient.getQueryState(queryKeys.orderList(ACTIVE_ORDER_FILTERS));
  const activePage = activeState?.data?.pages[0];
  const isActivePageComplete = activePage?.nextCursor === null;
  if (
    !isActivePageComplete ||
    !statuses?.every((status) => STATUSES_BY_TAB.active.includes(status))
  ) {
    return {};
  }

  const items = activePage.items.filter(({ status }) => statuses.includes(status));
  return {
    initialData: { pages: [{ items, nextCursor: null }], pageParams: [null] },
    initialDataUpdatedAt: activeState.dataUpdatedAt,
    refetchOnMount: 'always',
  };
}
