/** The first element of each key is the resource name that live updates use. */
export const queryKeys = {
  profile: ['profile'],
  programRules: ['programRules'],
  products: ['products'],
  dealers: (pinCode) => ['dealers', pinCode],
  pinCodeArea: (pinCode) => ['pinCodeArea', pinCode],
  dashboard: ['dashboard'],
  orderLists: ['orders', 'list'],
  orderList: (filters) => ['orders', 'list', filters],
  order: (orderId) => ['orders', 'detail', orderId],
  projectList: ['orders', 'projects'],
  projectTotals: (projectName) => ['orders', 'projectTotals', projectName],
  transactions: ['wallet', 'transactions'],
  redemptionList: ['redemptions', 'list'],
  redemption: (redemptionId) => ['redemptions', 'detail', redemptionId],
  redemptionAllowance: ['redemptions', 'allowance'],
  notifications: (language) => ['notifications', language],
  pushRegistration: ['pushRegistration'],
};

export const LIVE_RESOURCES = ['orders', 'wallet', 'redemptions', 'notifications', 'profile'];

/** Refetches the queries of `resources`, and the dashboard, which shows a part of each. */
export function invalidateResources(queryClient, resources) {
  const staleResources = ['dashboard', ...resources];
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => staleResources.includes(queryKey[0]),
  });
}
