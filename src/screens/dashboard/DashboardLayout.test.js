import { screen } from '@testing-library/react-native';

import {
  api,
  deferReply,
  listRequestBodies,
  listRequests,
  serveDashboard,
} from '../../../jest/api';
import { launchSignedIn, restartApp } from '../../../jest/app';
import {
  ARCHITECT,
  createIncomingOrder,
  createOrder,
  createPage,
  DEALER,
  MISTRI,
} from '../../../jest/factories';
import { advanceSeconds, fillField, pressButton, pullToRefresh } from '../../../jest/interactions';
import { pressAndroidBack } from '../../../jest/phone';

function getLatestOrderFilters() {
  return listRequests('get', '/orders').at(-1).params;
}

test('a cold start shows the cached dashboard before its request is answered', async () => {
  await launchSignedIn({ dashboard: { wallet: { balance: 1234 } } });
  deferReply(api.onGet('/dashboard'));
  await advanceSeconds(60);

  await restartApp();

  expect(screen.getByLabelText('Balance: 1,234 points')).toBeOnTheScreen();
});

test('pull-to-refresh shows the new balance', async () => {
  await launchSignedIn();
  serveDashboard({ wallet: { balance: 100 } });

  await pullToRefresh();

  expect(screen.getByLabelText('Balance: 100 points')).toBeOnTheScreen();
});

test.each([
  ['On the way', MISTRI, { status: ['dispatched'] }],
  ['Pending requests', DEALER, { status: ['requested'] }],
  ['Dispatched today', DEALER, { dispatchedToday: true }],
])('the count "%s" opens the orders that it counts', async (label, user, expectedFilters) => {
  await launchSignedIn({ user });

  await pressButton(label);

  expect(getLatestOrderFilters()).toEqual({ ...expectedFilters, cursor: null });
});

test('a delivery to confirm promises points with the tier multiplier', async () => {
  await launchSignedIn({
    dashboard: {
      wallet: { tier: 'gold', lifetimePoints: 20_000 },
      awaitingConfirmation: [createOrder({ status: 'delivered' })],
    },
  });

  expect(screen.getByText('Confirm to get 125 points')).toBeOnTheScreen();
});

test.each([
  ['Verma House', 'Verma House', { projectName: 'Verma House' }],
  ['Without a project', null, { withoutProject: true }],
])('the project "%s" opens its own orders', async (label, name, expectedFilters) => {
  const project = { name, orderCount: 2, totalQuantityKg: 4000, points: 100, statusCounts: {} };
  api.onGet('/projects/totals').reply(200, { ...project, lineTotals: [] });
  await launchSignedIn({ user: ARCHITECT, dashboard: { projects: [project], projectCount: 1 } });

  await pressButton(label);

  expect(getLatestOrderFilters()).toEqual({ ...expectedFilters, cursor: null });
});

describe('an order to dispatch', () => {
  const order = createIncomingOrder({
    status: 'accepted',
    allowedActions: ['dispatch'],
    preferredDate: '2027-03-07',
  });

  beforeEach(() => launchSignedIn({ user: DEALER, dashboard: { toDispatch: [order] } }));

  test('says how long it is overdue', () => {
    expect(screen.getByText('3 days overdue')).toBeOnTheScreen();
  });

  test('is dispatched from the dashboard with its vehicle number', async () => {
    api.onPost('/orders/order-1/dispatch').reply(200, { ...order, status: 'dispatched' });
    await pressButton('Dispatch');
    await fillField('Vehicle number (optional)', 'UP78 AB 1234');

    await pressButton('Mark as dispatched');

    expect(listRequestBodies('post', '/orders/order-1/dispatch')).toEqual([
      { vehicleNumber: 'UP78 AB 1234' },
    ]);
  });

  test('offers Capture after its dispatch, without a refetch', async () => {
    api
      .onPost('/orders/order-1/dispatch')
      .reply(200, { ...order, status: 'dispatched', allowedActions: ['submit_pod'] });
    deferReply(api.onGet('/dashboard'));
    await pressButton('Dispatch');

    await pressButton('Mark as dispatched');

    expect(screen.getByRole('button', { name: 'Capture' })).toBeOnTheScreen();
  });
});

describe('an unread notification behind the bell', () => {
  const notification = {
    id: 'notification-1',
    type: 'order_accepted',
    title: 'Request accepted',
    body: 'Gupta Steel accepted your request.',
    orderId: 'order-1',
    redemptionId: null,
    isRead: false,
    createdAt: '2027-03-10T04:00:00Z',
  };

  beforeEach(async () => {
    api.onGet('/notifications').reply(200, createPage([notification]));
    api.onPost('/notifications/read').reply(204);
    await launchSignedIn({ dashboard: { unreadNotificationCount: 1 }, orders: [createOrder()] });
    await pressButton('Notifications, 1 unread');
  });

  test('opens its order', async () => {
    await pressButton('Request accepted');

    expect(screen.getByRole('heading', { name: 'Order 1001' })).toBeOnTheScreen();
  });

  test('is marked read when the list is closed', async () => {
    serveDashboard({ unreadNotificationCount: 0 });

    await pressAndroidBack();

    expect(listRequests('post', '/notifications/read')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});
