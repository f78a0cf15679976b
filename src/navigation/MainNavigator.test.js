import { screen } from '@testing-library/react-native';

import { adapters } from '../../jest/adapters';
import { api, listRequestBodies, listRequests, serveDashboard, serveOrders } from '../../jest/api';
import { launchApp, launchSignedIn, restartApp, storeSession } from '../../jest/app';
import {
  createDispatchedOrder,
  createError,
  createIncomingOrder,
  createOrder,
  createRedemption,
  DEALER,
} from '../../jest/factories';
import {
  advanceSeconds,
  fillField,
  performAction,
  pressButton,
  pressTab,
} from '../../jest/interactions';
import {
  emitPushMessage,
  goOffline,
  goOnline,
  leaveAppFor,
  pressAndroidBack,
  setAppState,
} from '../../jest/phone';
import { sockets } from '../../jest/webSockets';

function emitLiveMessage(message) {
  return performAction(() => sockets.at(-1).emitMessage(message));
}

function countOpenSockets() {
  return sockets.filter((socket) => !socket.isClosed).length;
}

function tapPushMessage(data) {
  return emitPushMessage({ data, wasTapped: true });
}

test('a dispatched order that was never opened can be captured after an offline cold start', async () => {
  await launchSignedIn({ user: DEALER, orders: [createDispatchedOrder()] });
  await goOffline();
  await restartApp();

  await pressButton('Awaiting proof');
  await pressButton('Capture');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

describe('live updates', () => {
  beforeEach(() => launchSignedIn({ orders: [createOrder()] }));

  test('an update refreshes the open list', async () => {
    await pressTab('Orders');
    serveOrders([createOrder({ status: 'accepted' })]);

    await emitLiveMessage({ type: 'update', resources: ['orders'] });

    expect(screen.getByText('Accepted')).toBeOnTheScreen();
  });

  test('an update refetches the dashboard, but no other resource', async () => {
    api.resetHistory();

    await emitLiveMessage({ type: 'update', resources: ['notifications'] });

    expect(api.history.get.map(({ url }) => url)).toEqual(['/dashboard']);
  });

  test('a reconnect fetches what changed while the socket was down', async () => {
    await performAction(() => sockets[0].emitClose(1006));
    serveDashboard({ wallet: { balance: 100 } });
    await advanceSeconds(1);

    await performAction(() => sockets[1].emitMessage({ type: 'ready' }));

    expect(screen.getByLabelText('Balance: 100 points')).toBeOnTheScreen();
  });

  test('a revoked token returns to sign-in', async () => {
    api.onGet('/me').reply(401, createError('unauthorized'));

    await performAction(() => sockets[0].emitClose(4401));

    expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
  });

  test('the socket closes in the background', async () => {
    await setAppState('background');

    expect(countOpenSockets()).toBe(0);
  });

  test('one socket is open after a return to the app', async () => {
    await leaveAppFor(10);

    expect(countOpenSockets()).toBe(1);
  });

  test('an idle app does not poll', async () => {
    api.resetHistory();

    await advanceSeconds(600);

    expect(api.history.get).toEqual([]);
  });
});

describe('push registration', () => {
  test('sends the token and the platform', async () => {
    await launchSignedIn();

    expect(listRequestBodies('post', '/devices')).toEqual([
      { pushToken: 'fake-push-token', platform: 'android' },
    ]);
  });

  test('that fails leaves the app working', async () => {
    adapters.pushGateway.register.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    await launchSignedIn();

    expect(screen.getByLabelText('Balance: 0 points')).toBeOnTheScreen();
  });

  test('that lacked the permission is repeated on return from Settings', async () => {
    adapters.pushGateway.register.mockRejectedValueOnce(new Error('Permission is denied.'));
    await launchSignedIn();

    await leaveAppFor(10);

    expect(listRequestBodies('post', '/devices')).toHaveLength(1);
  });

  test('that timed out is repeated on reconnect', async () => {
    await storeSession();
    api.onPost('/devices').timeout();
    await launchApp();

    await goOffline();
    await goOnline();

    expect(listRequests('post', '/devices')).toHaveLength(2);
  });
});

describe('a push message', () => {
  beforeEach(() => launchSignedIn({ orders: [createOrder()] }));

  test('about an order opens it when tapped', async () => {
    await tapPushMessage({ type: 'order_accepted', orderId: 'order-1' });

    expect(screen.getByRole('heading', { name: 'Order 1001' })).toBeOnTheScreen();
  });

  test('about a redemption opens it when tapped', async () => {
    api.onGet('/redemptions/redemption-1').reply(200, createRedemption({ status: 'failed' }));

    await tapPushMessage({ type: 'redemption_failed', redemptionId: 'redemption-1' });

    expect(screen.getByText(/Your 800 points are back/)).toBeOnTheScreen();
  });

  test('about a tier opens Rewards when tapped', async () => {
    await tapPushMessage({ type: 'tier_reached' });

    expect(screen.getByRole('tab', { name: 'Rewards' })).toBeSelected();
  });

  test('that is not tapped refreshes the current screen', async () => {
    serveDashboard({ wallet: { balance: 100 } });

    await emitPushMessage({
      data: { type: 'points_awarded', orderId: 'order-1' },
      wasTapped: false,
    });

    expect(screen.getByLabelText('Balance: 100 points')).toBeOnTheScreen();
  });

  test('tapped over a form keeps the input for the way back', async () => {
    await pressButton('New Request');
    await fillField('Quantity', '750');

    await tapPushMessage({ type: 'order_accepted', orderId: 'order-1' });
    await pressAndroidBack();

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('750');
  });
});

describe('a push about another order, tapped over the Decline sheet', () => {
  beforeEach(async () => {
    const orders = [
      createIncomingOrder(),
      createIncomingOrder({ id: 'order-2', orderNumber: 1002 }),
    ];
    await launchSignedIn({ user: DEALER, orders });
    await tapPushMessage({ orderId: 'order-2' });
    await pressAndroidBack();
    await tapPushMessage({ orderId: 'order-1' });
    await pressButton('Decline');
    await tapPushMessage({ orderId: 'order-2' });
  });

  test('closes the sheet', () => {
    expect(screen.queryByText(/Decline order/)).not.toBeOnTheScreen();
  });

  test('does not say "This order changed"', () => {
    expect(screen.queryByText(/This order changed/)).not.toBeOnTheScreen();
  });
});
