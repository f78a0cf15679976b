import { earnPoints, getBalance, redeemForRecharge } from '../support/api';
import { createDistantDelivery, provideBackOffice } from '../support/BackOfficePage';
import { expect, test as appTest } from '../support/fixtures';

const test = appTest.extend({ backOffice: provideBackOffice });

test.beforeEach(({ backOffice }) => backOffice.signIn());

test.describe('a delivery 800 m from the site', () => {
  test.beforeEach(async ({ backOffice, mistri, dealer }) => {
    const order = await createDistantDelivery({ requester: mistri, dealer, distanceM: 800 });
    await backOffice.followLink('Flagged');
    await backOffice.followLink(`Order ${order.orderNumber}`);
  });

  test('earns points in the mistri’s open app after review', async ({
    app,
    backOffice,
    mistri,
  }) => {
    await app.openApp(mistri);
    await expect(app.getBalance('0')).toBeVisible();
    await expect(backOffice.page.getByText('Photo, 800 m north')).toBeVisible();

    await backOffice.chooseOption('Complete the order');
    await backOffice.submitForm('Save decision', { Reason: 'The customer has the steel' });

    await expect(app.getBalance('100')).toBeVisible();
  });

  test('shows the dealer why it was cancelled', async ({ app, backOffice, dealer }) => {
    await app.openApp(dealer);
    await app.openLatestOrder();

    await backOffice.chooseOption('Cancel the order');
    await backOffice.submitForm('Save decision', { Reason: 'The photo shows another site' });

    await expect(app.getText('The photo shows another site')).toBeVisible();
  });

  test('has a photo that enlarges', async ({ backOffice: { page } }) => {
    await page.getByRole('button', { name: 'Photo 1 of 1' }).click();

    await expect(page.getByRole('img', { name: 'Enlarged' })).toHaveJSProperty('naturalWidth', 960);
  });
});

// Changes girders, because the tests that run beside this one depend on the rate of rebar.
test('a new rate applies to the mistri’s next request', async ({ app, backOffice, mistri }) => {
  await backOffice.followLink('Products');
  await backOffice.followLink('Girders');
  await backOffice.submitForm('Save rate', { 'New points per tonne': '85', Reason: 'Offer' });

  await app.openApp(mistri);
  await app.tapButton('New Request');
  await app.tapOption('Girders');
  await app.fillField('Quantity', '2,000');

  await expect(app.getText(/\b170\b/)).toBeVisible();
});

test('rejecting a held redemption returns its points', async ({ backOffice, mistri, dealer }) => {
  await earnPoints({ requester: mistri, dealer, points: 3000 });
  await redeemForRecharge(mistri, 2400);
  await backOffice.findRecord(mistri.phone);
  await backOffice.followLink('Mobile recharge');

  await backOffice.chooseOption('Reject');
  await backOffice.submitForm('Save decision', { Reason: 'The orders were not genuine' });

  await expect(backOffice.page.getByRole('status')).toContainText('Redemption rejected');
  expect(await getBalance(mistri)).toBe(3000);
});
