import { screen } from '@testing-library/react-native';

import { api, serveOrders } from '../../../../jest/api';
import { launchSignedIn } from '../../../../jest/app';
import { createError, createIncomingOrder, DEALER } from '../../../../jest/factories';
import { pressButton } from '../../../../jest/interactions';
import { goOffline, leaveAppFor } from '../../../../jest/phone';

function createAcceptedOrder(id, preferredDate) {
  return createIncomingOrder({
    id,
    preferredDate,
    status: 'accepted',
    allowedActions: ['dispatch'],
  });
}

function launchWithAcceptedOrders(orders) {
  return launchSignedIn({
    user: DEALER,
    orders,
    dashboard: { toDispatch: orders, statusCounts: { accepted: orders.length } },
  });
}

describe('two orders to dispatch', () => {
  beforeEach(() =>
    launchWithAcceptedOrders([
      createAcceptedOrder('order-2', '2027-03-20'),
      createAcceptedOrder('order-1', '2027-03-07'),
    ]),
  );

  test('are listed with the overdue one first', async () => {
    await pressButton('See all 2');

    expect(screen.getAllByText(/overdue|Due:/)[0]).toHaveTextContent('3 days overdue');
  });

  test('are listed offline, although the list was never opened', async () => {
    await goOffline();

    await pressButton('See all 2');

    expect(screen.getAllByRole('button', { name: 'Dispatch' })).toHaveLength(2);
  });
});

describe('the Dispatch sheet', () => {
  async function cancelOrder() {
    serveOrders([]);
    await leaveAppFor(60);
  }

  beforeEach(async () => {
    await launchWithAcceptedOrders([createAcceptedOrder('order-1', '2027-03-20')]);
    await pressButton('See all 1');
    await pressButton('Dispatch');
  });

  test('says "This order changed" when a cancellation closes it', async () => {
    await cancelOrder();

    expect(screen.getByText(/This order changed/)).toBeOnTheScreen();
  });

  test('says "This order changed" when a cancellation follows a failed attempt', async () => {
    api.onPost('/orders/order-1/dispatch').timeout();
    await pressButton('Mark as dispatched');

    await cancelOrder();

    expect(screen.getByText(/This order changed/)).toBeOnTheScreen();
  });

  test('does not say "This order changed" when a 401 closes it', async () => {
    api.onGet('/me').reply(401, createError('unauthorized'));

    await leaveAppFor(60);

    expect(screen.queryByText(/This order changed/)).not.toBeOnTheScreen();
  });
});
