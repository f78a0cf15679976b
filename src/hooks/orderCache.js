import { STATUSES_BY_TAB } from '../utils/orderStatus';
import { invalidateResources, queryKeys } from './queryKeys';

export const ACTIVE_ORDER_FILTERS = { status: STATUSES_BY_TAB.active };

function replaceOrder(orders, changedOrder) {
  return orders.map((order) => (order.id === changedOrder.id ? changedOrder : order));
}

function omitOrder(orders, orderId) {
  return orders?.filter(({ id }) => id !== orderId);
}

/** Edits a query's data, if it has any. The connection banner still shows the time of its fetch. */
function updateCachedData(queryClient, queryKey, updateData) {
  const state = queryClient.getQueryState(queryKey);
  if (!state?.data) return;
  queryClient.setQueryData(queryKey, updateData, { updatedAt: state.dataUpdatedAt });
}

function updateCachedLists(queryClient, order) {
  for (const [queryKey] of queryClient.getQueriesData({ queryKey: queryKeys.orderLists })) {
    const filters = queryKey.at(-1);
    const stillMatches = filters.status?.includes(order.status) ?? true;
    const updatePage = (page) => ({
      ...page,
      items: stillMatches ? replaceOrder(page.items, order) : omitOrder(page.items, order.id),
    });
    updateCachedData(queryClient, queryKey, (data) => ({
      ...data,
      pages: data.pages.map(updatePage),
    }));
  }
}

function removeFromDashboard(queryClient, orderId) {
  updateCachedData(queryClient, queryKeys.dashboard, (dashboard) => ({
    ...dashboard,
    awaitingConfirmation: omitOrder(dashboard.awaitingConfirmation, orderId),
    awaitingProof: omitOrder(dashboard.awaitingProof, orderId),
    toDispatch: omitOrder(dashboard.toDispatch, orderId),
  }));
}

/** Keeps Capture reachable when the connection is lost between a dispatch and its refetch. */
function addToAwaitingProof(queryClient, order) {
  updateCachedData(queryClient, queryKeys.dashboard, (dashboard) => ({
    ...dashboard,
    awaitingProof: [order, ...dashboard.awaitingProof],
  }));
}

/**
 * Caches an order that the user has just changed, and refetches whatever shows it. Until a slow
 * refetch returns, no screen offers the same action again.
 */
export function storeChangedOrder(queryClient, order) {
  queryClient.setQueryData(queryKeys.order(order.id), order);
  updateCachedLists(queryClient, order);
  removeFromDashboard(queryClient, order.id);
  if (order.allowedActions.includes('submit_pod')) addToAwaitingProof(queryClient, order);
  invalidateResources(queryClient, ['orders', 'wallet']);
}

/** Returns query options that start a list of active `statuses` from the cached Active tab. */
export function buildInitialListOptions(queryClient, statuses) {
  const activeState = queryClient.getQueryState(queryKeys.orderList(ACTIVE_ORDER_FILTERS));
  const activePage = activeState?.data?.pages[0];
  const isActivePageComplete = activePage?.nextCursor === null;
  const areStatusesActive = statuses?.every((status) => STATUSES_BY_TAB.active.includes(status));
  if (!isActivePageComplete || !areStatusesActive) return {};

  const items = activePage.items.filter(({ status }) => statuses.includes(status));
  return {
    initialData: { pages: [{ items, nextCursor: null }], pageParams: [null] },
    initialDataUpdatedAt: activeState.dataUpdatedAt,
    refetchOnMount: 'always',
  };
}
