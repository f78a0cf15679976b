import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { api, deferReply, listRequestBodies, serveOrders } from '../../../../jest/api';
import { launchSignedIn } from '../../../../jest/app';
import {
  createError,
  createFieldError,
  createIncomingOrder,
  createOrder,
  DEALER,
  MISTRI,
} from '../../../../jest/factories';
import {
  fillField,
  pressButton,
  pressTab,
  pullToRefresh,
  selectOption,
  withinField,
} from '../../../../jest/interactions';
import { goOffline, goOnline, pressAndroidBack } from '../../../../jest/phone';

const POD = {
  photoKeys: ['key-1', 'key-2'],
  photoUrls: ['https://api.example/media/key-1', 'https://api.example/media/key-2'],
  capturedPin: { lat: 26.451, lng: 80.3319 },
  accuracyM: 30,
  distanceM: 120.4,
  isMockLocation: false,
  note: null,
  capturedAt: '2027-03-10T04:00:00Z',
  receivedAt: '2027-03-10T04:00:05Z',
};

async function openOrder(order, user = MISTRI) {
  await launchSignedIn({ user, orders: [order] });
  await pressTab('Orders');
  await pressButton(/Order 1001/);
}

describe('a requested order, for its dealer', () => {
  beforeEach(() => openOrder(createIncomingOrder(), DEALER));

  test('cannot be declined without a reason', async () => {
    await pressButton('Decline');

    await pressButton('Decline request');

    expect(withinField('Reason').getByText('Choose or type a reason.')).toBeOnTheScreen();
    expect(listRequestBodies('post', '/orders/order-1/decline')).toEqual([]);
  });

  test('is declined with a suggested reason', async () => {
    api.onPost('/orders/order-1/decline').reply(200, createIncomingOrder({ status: 'declined' }));
    await pressButton('Decline');
    await selectOption('Out of stock');

    await pressButton('Decline request');

    expect(listRequestBodies('post', '/orders/order-1/decline')).toEqual([
      { reason: 'Out of stock' },
    ]);
  });

  test('shows a field error of the server at the reason', async () => {
    api.onPost('/orders/order-1/decline').reply(422, createFieldError('reason', 'too_long', 5));
    await pressButton('Decline');
    await fillField('Reason', 'No stock');

    await pressButton('Decline request');

    expect(withinField('Reason').getByText('Use at most 5 characters.')).toBeOnTheScreen();
  });

  test('stays open when Android back closes its sheet', async () => {
    await pressButton('Decline');

    await pressAndroidBack();

    expect(screen.queryByText('Decline order 1001?')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
  });

  test('says that Accept needs the internet', async () => {
    api.onPost('/orders/order-1/accept').networkError();
    await goOffline();

    await pressButton('Accept');

    expect(screen.getByText(/This needs the internet/)).toBeOnTheScreen();
  });

  test('is not accepted on reconnect after Accept has failed offline', async () => {
    api.onPost('/orders/order-1/accept').networkError();
    await goOffline();
    await pressButton('Accept');
    api.resetHistory();

    await goOnline();

    expect(listRequestBodies('post', '/orders/order-1/accept')).toEqual([]);
  });

  describe('that is cancelled just before Accept', () => {
    beforeEach(async () => {
      serveOrders([createIncomingOrder({ status: 'cancelled', allowedActions: [] })]);
      api.onPost('/orders/order-1/accept').reply(409, createError('order_changed'));
      await pressButton('Accept');
    });

    test('says "This order changed"', () => {
      expect(screen.getByText(/This order changed/)).toBeOnTheScreen();
    });

    test('reloads', () => {
      expect(screen.getByText('Cancelled')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
    });
  });
});

describe('an accepted order, for its requester', () => {
  beforeEach(() =>
    openOrder(createOrder({ status: 'accepted', counterpartyPhone: '+919876543210' })),
  );

  test('opens the dialler with the number of the dealer', async () => {
    Linking.openURL.mockResolvedValueOnce(true);

    await pressButton('Call Gupta Steel');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+919876543210');
  });

  test('shows the number on a device without a dialler', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    await pressButton('Call Gupta Steel');

    expect(screen.getByText(/Dial \+91 98765 43210 from a phone/)).toBeOnTheScreen();
  });

  test('loses Cancel when a pull-to-refresh finds it dispatched', async () => {
    const cancelButton = screen.getByRole('button', { name: 'Cancel order' });
    serveOrders([createOrder({ status: 'dispatched', allowedActions: [] })]);

    await pullToRefresh();

    expect(cancelButton).not.toBeOnTheScreen();
  });
});

describe('a delivered order, for its requester', () => {
  beforeEach(() =>
    openOrder(
      createOrder({
        status: 'delivered',
        allowedActions: ['confirm', 'dispute'],
        pod: POD,
        autoCompleteAt: '2027-03-12T04:00:05Z',
      }),
    ),
  );

  test('shows the verdict with its distance', () => {
    expect(screen.getByText('Location verified')).toBeOnTheScreen();
    expect(screen.getByText('120 m')).toBeOnTheScreen();
  });

  test('says when it completes by itself', () => {
    expect(screen.getByText(/12 Mar, 9:30 am/)).toBeOnTheScreen();
  });

  test('is confirmed once when Confirm is tapped twice', async () => {
    deferReply(api.onPost('/orders/order-1/confirm'));

    await pressButton('Confirm and get 100 points');
    await pressButton('Confirm and get 100 points');

    expect(listRequestBodies('post', '/orders/order-1/confirm')).toHaveLength(1);
  });

  test('stays open when Android back closes its photo', async () => {
    await pressButton('Photo 2 of 2');

    await pressAndroidBack();

    expect(screen.getByText('Location verified')).toBeOnTheScreen();
  });
});

test('a flagged order explains each of its reasons', async () => {
  await openOrder(
    createOrder({
      status: 'flagged',
      allowedActions: [],
      flagReasons: ['distance_exceeded', 'low_accuracy'],
      pod: { ...POD, distanceM: 800, accuracyM: null },
    }),
  );

  expect(screen.getByText(/more than 300 m from the site pin.*to within 100 m/)).toBeOnTheScreen();
});

test('the erased order of a deleted user still opens', async () => {
  const order = createIncomingOrder({
    status: 'completed',
    allowedActions: [],
    address: null,
    sitePin: null,
    counterparty: { id: 'mistri-1', role: 'mistri', displayName: null },
    pod: { ...POD, photoKeys: [], photoUrls: [], capturedPin: null },
  });
  await launchSignedIn({ user: DEALER, orders: [order] });
  await pressTab('Orders');
  await selectOption('Completed');

  await pressButton(/Deleted user/);

  expect(screen.getByText('The address was erased with the account.')).toBeOnTheScreen();
});

test('offline, an order opens with the newer status of its list row', async () => {
  await openOrder(createOrder());
  await pressButton('Back');
  serveOrders([
    createOrder({ status: 'dispatched', allowedActions: [], updatedAt: '2027-03-10T04:00:00Z' }),
  ]);
  await pullToRefresh();
  await goOffline();

  await pressButton(/Order 1001/);

  expect(screen.getByText('On the way to your site')).toBeOnTheScreen();
});
