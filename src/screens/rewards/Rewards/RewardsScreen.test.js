import { screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';

import { api, serveDashboard } from '../../../../jest/api';
import { launchSignedIn, restartApp } from '../../../../jest/app';
import { createOrder, createPage, createRedemption } from '../../../../jest/factories';
import { performAction, pressButton, pressTab } from '../../../../jest/interactions';
import { pressAndroidBack } from '../../../../jest/phone';
import { sockets } from '../../../../jest/webSockets';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const TRANSACTIONS = [
  {
    id: 'transaction-2',
    type: 'redeem',
    points: -400,
    createdAt: '2027-02-28T18:30:00Z',
    redemptionId: 'redemption-1',
    redemption: { kind: 'voucher', rupees: 100 },
  },
  {
    id: 'transaction-1',
    type: 'earn',
    points: 100,
    createdAt: '2027-02-28T18:29:00Z',
    orderId: 'order-1',
    order: { orderNumber: 1001, productLine: 'rebar', lineCount: 1, totalQuantityKg: 2000 },
  },
];

describe('the history', () => {
  async function openVoucher(overrides) {
    const voucher = createRedemption({
      kind: 'voucher',
      details: { brand: 'Amazon' },
      ...overrides,
    });
    api.onGet('/redemptions/redemption-1').reply(200, voucher);
    await pressButton('−400');
  }

  beforeEach(async () => {
    await launchSignedIn({ orders: [createOrder()] });
    api.onGet('/wallet/transactions').reply(200, createPage(TRANSACTIONS));
    await pressTab('Rewards');
  });

  test('is grouped by the month in India', () => {
    const headings = screen.getAllByRole('heading', { name: /2027/ });

    expect(headings.map(({ props }) => props.children)).toEqual(['March 2027', 'February 2027']);
  });

  test('opens the order of an award', async () => {
    await pressButton('+100');

    expect(screen.getByRole('heading', { name: 'Order 1001' })).toBeOnTheScreen();
  });

  test('opens a held redemption as "Being checked"', async () => {
    await openVoucher({ requiresReview: true });

    expect(screen.getByText('Being checked')).toBeOnTheScreen();
  });

  test('opens a failed redemption with its reason', async () => {
    await openVoucher({ status: 'failed', failureReason: 'Out of vouchers' });

    expect(screen.getByText('Out of vouchers')).toBeOnTheScreen();
  });

  test('opens a paid voucher, whose code can be copied', async () => {
    await openVoucher({ status: 'paid', voucherCode: 'AMZ-4821' });

    await pressButton('Copy code');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('AMZ-4821');
  });
});

describe('reaching Silver', () => {
  function awardSilver() {
    serveDashboard({ wallet: { tier: 'silver', lifetimePoints: 5090 } });
    return performAction(() => sockets[0].emitMessage({ type: 'update', resources: ['wallet'] }));
  }

  beforeEach(() => launchSignedIn({ dashboard: { wallet: { lifetimePoints: 4990 } } }));

  test('is celebrated', async () => {
    await awardSilver();

    expect(screen.getByText('You reached Silver!')).toBeOnTheScreen();
  });

  test('is not celebrated again after a restart', async () => {
    await awardSilver();
    await pressButton('Continue');

    await restartApp();

    expect(screen.queryByText('You reached Silver!')).not.toBeOnTheScreen();
  });

  test('is celebrated only after the open form is closed', async () => {
    await pressButton('New Request');
    await awardSilver();
    expect(screen.queryByText('You reached Silver!', { includeHiddenElements: true })).toBeNull();

    await pressAndroidBack();

    expect(screen.getByText('You reached Silver!')).toBeOnTheScreen();
  });
});

test('a tier reached before this sign-in is not celebrated', async () => {
  await launchSignedIn({ dashboard: { wallet: { tier: 'gold', lifetimePoints: 25_000 } } });

  expect(screen.getByText(/^Gold/)).toBeOnTheScreen();
  expect(screen.queryByText(/You reached/)).not.toBeOnTheScreen();
});
