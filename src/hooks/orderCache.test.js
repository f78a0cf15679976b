import { QueryClient } from '@tanstack/react-query';

import { createDashboard, createOrder, createPage } from '../../jest/factories';
import { storeChangedOrder } from './orderCache';
import { queryKeys } from './queryKeys';

test.each([
  ['a list', queryKeys.orderList({}), { pages: [createPage([])], pageParams: [null] }],
  ['the dashboard', queryKeys.dashboard, createDashboard()],
])('a changed order keeps the time at which %s was fetched', (_name, queryKey, data) => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKey, data, { updatedAt: 1000 });

  storeChangedOrder(queryClient, createOrder());

  expect(queryClient.getQueryState(queryKey).dataUpdatedAt).toBe(1000);
});
