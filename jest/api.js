import AxiosMockAdapter from 'axios-mock-adapter';

import { apiClient } from '../src/services/apiClient';
import {
  createDashboard,
  createPage,
  LISTED_DEALER,
  MISTRI,
  PRODUCTS,
  PROGRAM_RULES,
} from './factories';

export const API_URL = 'https://api.example';

/** Answers the requests of `apiClient`. A later handler for a route replaces the earlier one. */
export const api = new AxiosMockAdapter(apiClient);

beforeEach(() => {
  api.reset();
  apiClient.defaults.baseURL = API_URL;
});

export function serveOrders(orders) {
  api
    .onGet('/orders')
    .reply(({ params }) => [
      200,
      createPage(orders.filter(({ status }) => params.status?.includes(status) ?? true)),
    ]);
  orders.forEach((order) => api.onGet(`/orders/${order.id}`).reply(200, order));
}

export function serveDashboard(overrides) {
  api.onGet('/dashboard').reply(200, createDashboard(overrides));
}

/** Serves sign-in and every route that the tabs of `user` read. */
export function serveAccount({ user = MISTRI, dashboard, orders = [] } = {}) {
  api.onPost('/auth/code').reply(200, { resendAfterSeconds: 30 });
  api.onPost('/auth/verify').reply(200, { token: `token-${user.id}`, isNew: false });
  api.onPost('/auth/logout').reply(204);
  api.onPost('/devices').reply(204);
  api.onGet('/me').reply(200, user);
  api.onGet('/program-rules').reply(200, PROGRAM_RULES);
  api.onGet('/products').reply(200, PRODUCTS);
  api.onGet('/dealers').reply(200, createPage([LISTED_DEALER]));
  api.onGet('/pin-code-area').reply(200, { center: null });
  api.onGet('/projects').reply(200, createPage([]));
  api.onGet('/wallet/transactions').reply(200, createPage([]));
  api.onGet('/redemptions/allowance').reply(200, { remainingToday: 3 });
  serveDashboard({ role: user.role, ...dashboard });
  serveOrders(orders);
}

export function listRequests(method, url) {
  return api.history[method].filter((request) => request.url === url);
}

export function listRequestBodies(method, url) {
  return listRequests(method, url).map((request) => JSON.parse(request.data));
}

export function listIdempotencyKeys(url) {
  return listRequests('post', url).map(({ headers }) => headers['Idempotency-Key']);
}

/** Leaves the requests of `handler` unanswered. Returns a function that answers them. */
export function deferReply(handler) {
  let sendReply;
  const replyPromise = new Promise((resolve) => {
    sendReply = (status, body) => resolve([status, body]);
  });
  handler.reply(() => replyPromise);
  return sendReply;
}
