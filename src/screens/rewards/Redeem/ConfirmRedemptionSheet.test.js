import { api } from '../../../../jest/api';
import { launchSignedIn } from '../../../../jest/app';
import { createFieldError } from '../../../../jest/factories';
import { pressButton, pressTab, selectOption, withinField } from '../../../../jest/interactions';

test('a field error of the server appears at its field in the form', async () => {
  api.onPost('/redemptions').reply(422, createFieldError('points', 'too_small', 800));
  await launchSignedIn({ dashboard: { wallet: { balance: 1000 } } });
  await pressTab('Rewards');
  await pressButton('Redeem');
  await selectOption('Jio');
  await pressButton('Continue');

  await pressButton('Confirm');

  expect(withinField('Amount').getByText(/The limit is 800/)).toBeOnTheScreen();
});
