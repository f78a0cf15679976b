import { callApi, earnPoints } from '../support/api';
import { expect, test } from '../support/fixtures';

// The payout outcome is one switch on the server, so these tests run one after another.
test.describe.configure({ mode: 'default' });

function setPayoutOutcome(outcome) {
  return callApi(null, 'PUT', '/dev/payout-outcome', { outcome });
}

async function openRedeem(app, user) {
  await app.openApp(user);
  await app.tapTab('Rewards');
  await app.tapButton('Redeem');
}

test('a balance of 300 cannot be redeemed', async ({ app, mistri, dealer }) => {
  await earnPoints({ requester: mistri, dealer, points: 300 });

  await openRedeem(app, mistri);

  await expect(app.getText('The minimum is 400 points')).toBeVisible();
  await expect(app.getButton('Continue')).toBeHidden();
});

test('a failed bank transfer returns the points', async ({ app, mistri, dealer }) => {
  await earnPoints({ requester: mistri, dealer, points: 1000 });
  await setPayoutOutcome('failed');
  await openRedeem(app, mistri);
  await app.tapOption('Bank');
  await app.tapOption('₹200');
  await app.fillField('Account number', '3012 4454 821');
  await app.fillField('Account number again', '30124454821');
  await app.fillField('IFSC', ' sbin0001234 ');
  await app.openSheet('Continue');

  await app.tapButton('Confirm');

  await expect(app.getText('Your 800 points are back in your balance.')).toBeVisible();
  await expect(app.getText('Failed', { exact: true })).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getBalance('1,000')).toBeVisible();
});

test('a paid voucher shows its code', async ({ app, mistri, dealer }) => {
  await earnPoints({ requester: mistri, dealer, points: 1000 });
  await setPayoutOutcome('paid');
  await openRedeem(app, mistri);
  await app.tapOption('Voucher');
  await app.tapOption('Amazon');
  await app.openSheet('Continue');

  await app.tapButton('Confirm');

  await expect(app.getButton('Copy code')).toBeVisible();
});
