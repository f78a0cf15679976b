import { earnPoints, redeemForRecharge } from '../support/api';
import { test } from './fixtures';

test('rewards and redemptions', async ({ app, page, t, openAsDemoUser, saveScreenshot }) => {
  await openAsDemoUser('mistri');
  await app.tapTab(t('tabs.rewards'));
  await saveScreenshot('rewards');
  await app.tapRow(t('redemptions.title'));
  await saveScreenshot('redemption-list');
  const cards = await page.getByRole('button', { name: '₹' }).all();
  for (const [index, card] of cards.entries()) {
    await card.click();
    await saveScreenshot(`redemption-detail-${index}`);
    await app.tapButton(t('common.back'));
  }
});

test('redeem form', async ({ app, t, openAsDemoUser, saveScreenshot }) => {
  await openAsDemoUser('mistri');
  await app.tapTab(t('tabs.rewards'));
  await app.tapButton(t('redeem.title'));
  await saveScreenshot('redeem-recharge');
  await app.tapOption(t('rewardKinds.voucher.shortName'));
  await app.fillField(t('fields.amount'), '50');
  await app.tapButton(t('common.continue'));
  await saveScreenshot('redeem-voucher-invalid');
  await app.tapOption(t('rewardKinds.bank_transfer.shortName'));
  await app.tapOption('₹200');
  await app.fillField(t('fields.accountNumber'), '30124454821');
  await app.fillField(t('fields.repeatedAccountNumber'), '30124454821');
  await app.fillField(t('fields.ifsc'), 'SBIN0001234');
  await saveScreenshot('redeem-bank');
  await app.tapButton(t('common.continue'));
  await saveScreenshot('sheet-redeem');
});

test('no points', async ({ app, mistri, t, saveScreenshot }) => {
  await app.openApp(mistri);
  await app.tapTab(t('tabs.rewards'));
  await saveScreenshot('rewards-empty');
  await app.tapButton(t('redeem.title'));
  await saveScreenshot('redeem-below-minimum');
});

test('new tier, daily limit and offline', async ({ app, mistri, dealer, t, saveScreenshot }) => {
  await app.openApp(mistri);
  await app.getText(t('orders.empty.title')).waitFor();
  await earnPoints({ requester: mistri, dealer, points: 5000 });
  await app.getButton(t('common.continue')).waitFor();
  await app.page.waitForTimeout(500);
  await saveScreenshot('sheet-new-tier');
  await app.tapButton(t('common.continue'));
  for (const points of [400, 400, 2000]) await redeemForRecharge(mistri, points);
  await app.tapTab(t('tabs.rewards'));
  await app.tapRow('₹500');
  await saveScreenshot('redemption-detail-held');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('redeem.title'));
  await saveScreenshot('redeem-daily-limit');
  await app.setOffline(true);
  await saveScreenshot('redeem-offline');
});
