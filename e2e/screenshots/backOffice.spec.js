import { callApi, createOrder, earnPoints, redeemForRecharge } from '../support/api';
import {
  createDistantDelivery,
  DESKTOP_VIEWPORT,
  provideBackOffice,
} from '../support/BackOfficePage';
import { test as flowTest } from '../support/fixtures';

const VIEWPORTS = [{ width: 320, height: 640 }, { width: 360, height: 800 }, DESKTOP_VIEWPORT];
// Lies past every order, so that a queue shows its empty state in spite of the demo data.
const FINAL_CURSOR = btoa(JSON.stringify(['2999-01-01T00:00:00Z', 0]));

const test = flowTest.extend({
  backOffice: provideBackOffice,
  saveScreenshots: async ({ backOffice: { page } }, provide) => {
    await provide(async (name, { fullPage = true } = {}) => {
      await page.waitForLoadState('networkidle');
      await page.mouse.move(0, 0);
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        const path = `build/screenshots/back-office-${viewport.width}/${name}.png`;
        await page.screenshot({ path, fullPage });
      }
    });
  },
});

test.skip(
  ({ language, viewport }) => language !== 'en' || viewport.width !== 360,
  'The pages are English only, and one project captures every width',
);

test.beforeEach(({ backOffice }) => backOffice.signIn());

test('back office sign-in', async ({ backOffice, saveScreenshots }) => {
  await backOffice.submitForm('Sign out');
  await saveScreenshots('sign-in');
  const wrongLogin = { username: 'meera', password: 'wrong' };
  await backOffice.signIn(wrongLogin);
  await saveScreenshots('sign-in-wrong');
  for (let count = 0; count < 5; count++) await backOffice.signIn(wrongLogin);
  await saveScreenshots('sign-in-blocked');
  await backOffice.page.context().clearCookies();
  await backOffice.submitForm('Sign in', { Password: 'wrong' });
  await saveScreenshots('error-expired');
});

test('back office lists', async ({ backOffice, saveScreenshots }) => {
  const pathsByName = {
    overview: '/',
    flagged: '/flagged',
    'flagged-empty': `/flagged?cursor=${FINAL_CURSOR}`,
    'missing-proof': '/missing-proof',
    'missing-proof-empty': `/missing-proof?cursor=${FINAL_CURSOR}`,
    redemptions: '/redemptions',
    'redemptions-empty': '/redemptions?queue=automatic',
    'search-no-match': '/search?q=91234+56789',
    'search-invalid': '/search?q=Ramesh',
    'error-not-found': '/orders/1',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await backOffice.openPath(path);
    await saveScreenshots(name);
  }
});

test('back office flag reasons', async ({ backOffice, saveScreenshots }) => {
  const linksByName = {
    'review-distance': 'Ramesh Kumar 800 m',
    'review-accuracy': 'Poor GPS accuracy',
    'review-no-location': 'No location',
    'review-mock-location': 'Fake GPS',
    'review-disputed': 'Problem reported',
    'review-no-proof': 'No proof in time',
  };
  for (const [name, link] of Object.entries(linksByName)) {
    await backOffice.openPath('/flagged');
    await backOffice.followLink(link);
    await saveScreenshots(name);
  }
  await backOffice.openPath('/missing-proof');
  await backOffice.followLink('Order');
  await saveScreenshots('order-dispatched');
});

test('back office decision', async ({ backOffice, mistri, dealer, saveScreenshots }) => {
  const pod = { capturedAt: '2020-01-01T00:00:00Z', accuracyM: 450 };
  const order = await createDistantDelivery({ requester: mistri, dealer, distanceM: 12_400, pod });
  await backOffice.findRecord(order.orderNumber);
  await backOffice.page.getByRole('button', { name: 'Photo 1' }).click();
  await saveScreenshots('review-photo', { fullPage: false });
  await backOffice.page.keyboard.press('Escape');
  await backOffice.chooseOption('Complete the order');
  await backOffice.submitForm('Save decision');
  await saveScreenshots('review-invalid');
  await backOffice.submitForm('Save decision', { Reason: 'The site pin was placed at home.' });
  await saveScreenshots('review-completed');
});

test('back office conflict', async ({ backOffice, mistri, dealer, saveScreenshots }) => {
  const order = await createOrder({ requester: mistri, dealer, status: 'delivered' });
  await backOffice.findRecord(order.orderNumber);
  await saveScreenshots('order-delivered');
  await backOffice.findRecord(mistri.phone);
  await callApi(mistri, 'DELETE', '/me');
  await backOffice.chooseOption('Add');
  await backOffice.submitForm('Save adjustment', { Points: '200', Reason: 'Missed order' });
  await saveScreenshots('account-deleted-conflict');
});

test('back office accounts', async ({ backOffice, dealer, saveScreenshots }) => {
  await backOffice.findRecord('90000 00001');
  await saveScreenshots('account');
  await backOffice.findRecord('90000 00005');
  await backOffice.chooseOption('Deduct');
  await backOffice.submitForm('Save adjustment', { Points: '50,000', Reason: 'Duplicate order' });
  await backOffice.expandCard('Unlist this dealer');
  await saveScreenshots('account-invalid');
  await backOffice.findRecord(dealer.phone);
  await backOffice.chooseOption('Add');
  await backOffice.submitForm('Save adjustment', { Points: '10,00,000', Reason: 'Paper scheme' });
  await backOffice.expandCard('Unlist this dealer');
  await backOffice.submitForm('Unlist dealer', { Reason: 'The shop has closed' });
  await saveScreenshots('account-unlisted');
});

test('back office redemptions', async ({ backOffice, mistri, dealer, saveScreenshots }) => {
  for (const queue of ['held', 'manual', 'unresolved']) {
    await backOffice.openPath(`/redemptions?queue=${queue}`);
    await backOffice.followLink('points');
    await saveScreenshots(`redemption-${queue}`);
  }
  for (const status of ['paid', 'failed']) {
    await backOffice.findRecord('90000 00001');
    await backOffice.followLink(`${status} ₹`);
    await saveScreenshots(`redemption-${status}`);
  }
  await earnPoints({ requester: mistri, dealer, points: 3000 });
  const redemption = await redeemForRecharge(mistri, 2400);
  await backOffice.openPath(`/redemptions/${redemption.id}`);
  await backOffice.chooseOption('Release');
  await backOffice.submitForm('Save decision', { Reason: 'The dealer’s invoice matches' });
  await saveScreenshots('redemption-released');
});

test('back office products', async ({ backOffice, saveScreenshots }) => {
  await backOffice.followLink('Products');
  await backOffice.followLink('Round bars');
  await backOffice.submitForm('Save rate', { 'New points per tonne': '52.5', Reason: 'Offer' });
  await saveScreenshots('product-invalid');
  await backOffice.submitForm('Save rate', { 'New points per tonne': '52' });
  await saveScreenshots('product-saved');
  await backOffice.expandCard('Switch this product off');
  await backOffice.submitForm('Switch off', { Reason: 'The mill is under maintenance' });
  await backOffice.followLink('Products');
  await saveScreenshots('products');
  await backOffice.followLink('Round bars');
  await backOffice.expandCard('Switch this product on');
  await backOffice.submitForm('Switch on', { Reason: 'The mill has reopened' });
});
