import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { api, listIdempotencyKeys, listRequestBodies } from '../../../../jest/api';
import { launchSignedIn } from '../../../../jest/app';
import { createError, createRedemption } from '../../../../jest/factories';
import {
  advanceSeconds,
  fillField,
  pressButton,
  pressTab,
  selectOption,
  withinField,
} from '../../../../jest/interactions';
import { goOffline, goOnline, pressAndroidBack } from '../../../../jest/phone';

async function openRewards(balance) {
  await launchSignedIn({ dashboard: { wallet: { balance } } });
  await pressTab('Rewards');
}

function serveAllowance(remainingToday) {
  api.onGet('/redemptions/allowance').reply(200, { remainingToday });
}

describe('before the form', () => {
  test('a balance of 300 is blocked by the minimum', async () => {
    await openRewards(300);

    await pressButton('Redeem');

    expect(screen.getByText('The minimum is 400 points')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen();
  });

  test('a balance of exactly 400 is not blocked', async () => {
    await openRewards(400);

    await pressButton('Redeem');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  test('being offline is explained', async () => {
    await openRewards(1000);
    await goOffline();

    await pressButton('Redeem');

    expect(screen.getByText('Redeeming needs the internet')).toBeOnTheScreen();
  });

  test('the daily cap is explained', async () => {
    await openRewards(1000);
    serveAllowance(0);

    await pressButton('Redeem');

    expect(screen.getByText(/You can redeem 3 times a day/)).toBeOnTheScreen();
  });
});

describe('with a balance of 1,000', () => {
  beforeEach(async () => {
    api.onPost('/redemptions').reply(200, createRedemption());
    api.onGet('/redemptions/redemption-1').reply(200, createRedemption());
    await openRewards(1000);
    await pressButton('Redeem');
  });

  test.each([
    ['99.75', 'The minimum is ₹100 (400 points).'],
    ['250.25', 'You have only ₹250 (1,000 points).'],
    ['100.10', 'The amount must be whole points. 1 point is ₹0.25.'],
  ])('₹%s is refused at the amount', async (amount, expectedMessage) => {
    await fillField('Amount', amount);

    await pressButton('Continue');

    expect(withinField('Amount').getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('switching to points reads the typed number as points', async () => {
    await fillField('Amount', '600');

    await selectOption('points');

    expect(screen.getByText('600 points = ₹150')).toBeOnTheScreen();
  });

  test('a recharge goes to the number of the user by default', async () => {
    await selectOption('Jio');
    await pressButton('Continue');

    await pressButton('Confirm');

    expect(listRequestBodies('post', '/redemptions')).toEqual([
      { kind: 'recharge', points: 400, details: { mobileOperator: 'Jio', phone: '+919123456789' } },
    ]);
  });

  test('a response that holds an earlier attempt is not reported as this one', async () => {
    await fillField('Amount', '125');
    await selectOption('Jio');
    await pressButton('Continue');

    await pressButton('Confirm');

    expect(screen.getByText(/Your earlier try had already gone through/)).toBeOnTheScreen();
  });

  describe('a bank transfer', () => {
    async function confirmTransfer() {
      await pressButton('Continue');
      await pressButton('Confirm');
    }

    beforeEach(async () => {
      await selectOption(/^Bank/);
      await fillField('Amount', '200');
      await fillField('Account number', '0012 3456 4821');
      await fillField('Account number again', '001234564821');
      await fillField('IFSC', ' barb0obrixx ');
    });

    test('is sent with its details in canonical form', async () => {
      await confirmTransfer();

      expect(listRequestBodies('post', '/redemptions')).toEqual([
        {
          kind: 'bank_transfer',
          points: 800,
          details: {
            accountHolder: 'Ramesh Kumar',
            accountNumber: '001234564821',
            ifsc: 'BARB0OBRIXX',
          },
        },
      ]);
    });

    test('leads to its status', async () => {
      await confirmTransfer();

      expect(screen.getByText('Pending')).toBeOnTheScreen();
    });

    test('is not taken for an earlier attempt when the server cleans the name', async () => {
      await fillField('Account holder', '\u200ERamesh  Kumar');

      await confirmTransfer();

      expect(screen.getByText('Redemption requested')).toBeOnTheScreen();
    });

    test('leaves only the masked account number in the stored cache', async () => {
      await confirmTransfer();
      await advanceSeconds(2);

      const storedCache = await AsyncStorage.getItem('query-cache');

      expect(storedCache.match(/"accountNumber":".*?"/g)).toEqual(['"accountNumber":"•••• 4821"']);
    });

    test('is refused when the two account numbers differ', async () => {
      await fillField('Account number again', '001234564812');

      await pressButton('Continue');

      expect(withinField('Account number again').getByText(/numbers differ/)).toBeOnTheScreen();
    });

    test('keeps its input when Android back closes the confirm sheet', async () => {
      await pressButton('Continue');

      await pressAndroidBack();

      expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
      expect(screen.getByLabelText('Account number')).toHaveDisplayValue('0012 3456 4821');
    });

    test('keeps its input through a lost connection', async () => {
      await goOffline();

      await goOnline();

      expect(screen.getByLabelText('Account number')).toHaveDisplayValue('0012 3456 4821');
    });

    test('keeps its idempotency key for a Retry', async () => {
      api.onPost('/redemptions').timeout();
      await confirmTransfer();

      await pressButton('Retry');

      const [firstKey] = listIdempotencyKeys('/redemptions');
      expect(firstKey).toHaveLength(36);
      expect(listIdempotencyKeys('/redemptions')).toEqual([firstKey, firstKey]);
    });

    test('that the daily cap refuses replaces the form with the explanation', async () => {
      api.onPost('/redemptions').reply(409, createError('redemption_limit_reached'));
      serveAllowance(0);

      await confirmTransfer();
      await pressAndroidBack();

      expect(screen.getByText('That is all for today')).toBeOnTheScreen();
    });
  });
});
