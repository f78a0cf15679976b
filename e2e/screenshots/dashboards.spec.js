import { createOrder, createUser, earnPoints } from '../support/api';
import { FULL_LENGTH, rewriteResponses, test } from './fixtures';

test('mistri', async ({ app, t, openAsDemoUser, saveScreenshot }) => {
  await openAsDemoUser('mistri');
  await app.getButton(t('newRequest.title')).waitFor();
  await saveScreenshot('dashboard-mistri');
  await app.tapRow(t('dashboard.counts.requested'));
  await saveScreenshot('orders-filtered');
});

test('notifications', async ({ app, mistri, dealer, t, saveScreenshot }) => {
  await earnPoints({ requester: mistri, dealer, points: 5000 });
  await app.openApp(mistri);
  await app.tapRow(t('notifications.title'));
  await saveScreenshot('notifications');
});

test('architect', async ({ app, t, openAsDemoUser, saveScreenshot }) => {
  await openAsDemoUser('architect');
  await app.getButton(t('newRequest.title')).waitFor();
  await saveScreenshot('dashboard-architect', FULL_LENGTH);
  await app.tapRow(t('common.seeAll').split(' ')[0]);
  await saveScreenshot('project-list');
  await app.tapRow('Ganga Heights');
  await saveScreenshot('project-detail');
});

test('dealer', async ({ app, t, openAsDemoUser, saveScreenshot }) => {
  await openAsDemoUser('dealer');
  await app.getText(t('dashboard.work.accepted')).waitFor();
  await saveScreenshot('dashboard-dealer');
  await saveScreenshot('dashboard-dealer-full', FULL_LENGTH);
  await app.tapButton(t('orderActions.dispatch.label'));
  await saveScreenshot('sheet-dispatch');
  await app.tapButton(t('common.goBack'));
  await app.tapRow(t('dashboard.work.dispatched'));
  await saveScreenshot('work-list');
});

test('dealer without orders', async ({ app, dealer, t, saveScreenshot }) => {
  await app.openApp(dealer);
  await app.getText(t('orders.empty.title')).waitFor();
  await saveScreenshot('dashboard-dealer-empty', FULL_LENGTH);
  await app.tapRow(t('notifications.title'));
  await saveScreenshot('notifications-empty');
  await app.tapButton(t('common.back'));
  await app.tapTab(t('tabs.requests'));
  await saveScreenshot('incoming-requests-empty');
});

test('loading', async ({ app, page, mistri, t, saveScreenshot }) => {
  await page.route('**/dashboard', () => {});
  await app.openApp(mistri);
  await app.getButton(t('notifications.title')).waitFor();
  await saveScreenshot('dashboard-loading');
});

test('account not loaded', async ({ app, page, mistri, t, saveScreenshot }) => {
  await page.route('**/me', (route) => route.abort());
  await app.openApp(mistri);
  await app.getButton(t('common.retry')).waitFor();
  await saveScreenshot('auth-account-error');
});

test('error', async ({ app, page, dealer, t, saveScreenshot }) => {
  await page.route('**/dashboard', (route) => route.abort());
  await app.openApp(dealer);
  await app.getButton(t('common.retry')).waitFor();
  await saveScreenshot('dashboard-error');
});

test('long names and a seven-digit balance', async ({ app, page, language, t, saveScreenshot }) => {
  const dealer = await createUser('dealer', {
    businessName: 'श्री बालाजी आयरन एंड स्टील ट्रेडिंग कंपनी प्राइवेट लिमिटेड',
  });
  const requester = await createUser('architect', {
    name: 'Venkatanarasimharaju Subramaniam Krishnamurthy',
    city: 'Thiruvananthapuram Cantonment',
    language,
  });
  const projectName = 'Shri Radha Krishna Residency and Commercial Complex, Phase 2';
  await createOrder({
    requester,
    dealer,
    status: 'delivered',
    quantityKg: 99_999.125,
    projectName,
  });
  const wallet = { balance: 9_876_543, lifetimePoints: 9_999_999, tier: 'platinum' };
  await rewriteResponses(page, '**/dashboard', (dashboard) => ({ ...dashboard, wallet }));

  await app.openApp(requester);
  await app.getButton(t('dashboard.check')).waitFor();
  await saveScreenshot('long-dashboard');
  await app.tapButton(t('dashboard.check'));
  await saveScreenshot('long-order', FULL_LENGTH);
  await app.tapButton(t('common.back'));
  await app.tapTab(t('tabs.rewards'));
  await saveScreenshot('long-rewards');
  await app.tapTab(t('tabs.profile'));
  await saveScreenshot('long-profile');
});
