import { screen } from '@testing-library/react-native';

import { api, deferReply, listRequests, serveOrders } from '../../../../jest/api';
import { launchSignedIn, restartApp } from '../../../../jest/app';
import { createOrder, createPage } from '../../../../jest/factories';
import {
  advanceSeconds,
  fillField,
  isRefreshing,
  performAction,
  pressButton,
  pressTab,
  pullToRefresh,
  scrollToRow,
  selectOption,
} from '../../../../jest/interactions';
import { goOffline, goOnline } from '../../../../jest/phone';

/** Serves the orders numbered 1 to `orderCount`. A cursor is the count of orders before its page. */
function serveOrderPages({ orderCount, pageSize }) {
  const orders = Array.from({ length: orderCount }, (_, index) =>
    createOrder({ id: `order-${index + 1}`, orderNumber: index + 1 }),
  );
  api.onGet('/orders').reply(({ params }) => {
    const startIndex = Number(params.cursor);
    const endIndex = startIndex + pageSize;
    return [
      200,
      createPage(
        orders.slice(startIndex, endIndex),
        endIndex < orderCount ? String(endIndex) : null,
      ),
    ];
  });
}

function listRequestedParameter(name) {
  return listRequests('get', '/orders').map(({ params }) => params[name]);
}

beforeEach(async () => {
  await launchSignedIn({
    orders: [createOrder(), createOrder({ id: 'order-2', orderNumber: 1002, status: 'declined' })],
  });
  api.resetHistory();
});

test('a declined order is under Cancelled', async () => {
  await pressTab('Orders');

  await selectOption('Cancelled');

  expect(screen.getByText(/^Order \d+/)).toHaveTextContent(/Order\s1002/);
});

test('a skeleton shows while the list loads', async () => {
  deferReply(api.onGet('/orders'));
  await pressTab('Orders');

  await selectOption('Completed');

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads a list that has timed out', async () => {
  api.onGet('/orders').timeout();
  await pressTab('Orders');
  await selectOption('Completed');
  serveOrders([createOrder({ status: 'completed' })]);

  await pressButton('Retry');

  expect(screen.getByText(/Order 1001/)).toBeOnTheScreen();
});

test('a search is sent once, when the typing pauses', async () => {
  await pressTab('Orders');
  await pressButton('Search orders');
  api.resetHistory();

  await fillField('Order number, name or address', 'Kid');
  await fillField('Order number, name or address', 'Kidwai ');
  await advanceSeconds(1);

  expect(listRequestedParameter('search')).toEqual(['Kidwai']);
});

describe('offline', () => {
  test('a cold start shows the cached list under the banner', async () => {
    await pressTab('Orders');
    await goOffline();
    await restartApp();

    await pressTab('Orders');

    expect(screen.getByText(/Offline.*Today, 10:00 am/)).toBeOnTheScreen();
    expect(screen.getByText(/Order 1001/)).toBeOnTheScreen();
  });

  test('a list that is not cached loads when the connection returns', async () => {
    serveOrders([createOrder({ status: 'completed' })]);
    await goOffline();
    await pressTab('Orders');
    await selectOption('Completed');
    expect(screen.getByText('Waiting for the internet')).toBeOnTheScreen();

    await goOnline();

    expect(screen.getByText(/Order 1001/)).toBeOnTheScreen();
  });
});

describe('pull-to-refresh', () => {
  beforeEach(() => pressTab('Orders'));

  test('shows the new status', async () => {
    serveOrders([createOrder({ status: 'accepted' })]);

    await pullToRefresh();

    expect(screen.getByText('Accepted')).toBeOnTheScreen();
  });

  test('spins until the response arrives', async () => {
    const sendReply = deferReply(api.onGet('/orders'));
    await pullToRefresh();
    expect(isRefreshing()).toBe(true);

    await performAction(() => sendReply(200, createPage([])));

    expect(isRefreshing()).toBe(false);
  });

  test('does not spin offline', async () => {
    await goOffline();

    await pullToRefresh();

    expect(isRefreshing()).toBe(false);
  });

  test('keeps the list when it fails, and says so', async () => {
    api.onGet('/orders').timeout();

    await pullToRefresh();

    expect(screen.getByText(/Could not refresh/)).toBeOnTheScreen();
    expect(screen.getByText(/Order 1001/)).toBeOnTheScreen();
  });
});

describe('a list of three pages', () => {
  beforeEach(async () => {
    serveOrderPages({ orderCount: 60, pageSize: 20 });
    await pressTab('Orders');
  });

  test('loads one more page near its end', async () => {
    await scrollToRow(15);

    expect(listRequestedParameter('cursor')).toEqual([null, '20']);
  });

  test('loads a failed page by Retry', async () => {
    api.onGet('/orders').timeout();
    await scrollToRow(15);
    serveOrderPages({ orderCount: 60, pageSize: 20 });

    await pressButton('Retry');

    await scrollToRow(20);
    expect(screen.getByText(/Order 21\b/)).toBeOnTheScreen();
  });

  test('refreshes with one request, however many pages are loaded', async () => {
    await scrollToRow(15);
    await scrollToRow(0);
    api.resetHistory();

    await pullToRefresh();

    expect(listRequestedParameter('cursor')).toEqual([null]);
  });

  test('keeps its loaded pages after an offline pull-to-refresh', async () => {
    await scrollToRow(15);
    await scrollToRow(0);
    await goOffline();

    await pullToRefresh();

    await scrollToRow(25);
    expect(screen.getByText(/Order 26\b/)).toBeOnTheScreen();
  });
});

test('a list of 5,000 rows renders only those near the viewport', async () => {
  serveOrderPages({ orderCount: 5000, pageSize: 5000 });
  await pressTab('Orders');

  await scrollToRow(4000);

  expect(screen.getByText(/Order 4001\b/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Order \d+/).length).toBeLessThan(20);
});
