import { callApi, createOrder } from '../support/api';
import { FULL_LENGTH, test } from './fixtures';

const STATUSES_BY_TAB = {
  active: ['requested', 'accepted', 'dispatched', 'delivered', 'flagged'],
  completed: ['completed'],
  cancelled: ['declined', 'cancelled'],
};

for (const role of ['mistri', 'dealer']) {
  test(`orders of a ${role}`, async ({ app, page, t, openAsDemoUser, saveScreenshot }) => {
    await openAsDemoUser(role);
    await app.tapTab(t('tabs.orders'));
    for (const [tab, statuses] of Object.entries(STATUSES_BY_TAB)) {
      await app.tapOption(t(`orders.tabs.${tab}`));
      await saveScreenshot(`orders-${role}-${tab}`);
      for (const status of statuses) {
        // A tall viewport makes the virtualised list render every card.
        const viewport = page.viewportSize();
        await page.setViewportSize({ ...viewport, height: 4000 });
        await app.tapButton(new RegExp(`\\d.* ${t(`orders.status.${status}`)}$`));
        await page.setViewportSize(viewport);
        await saveScreenshot(`order-${role}-${status}`, FULL_LENGTH);
        await app.tapButton(t('common.back'));
      }
    }
  });
}

test('incoming requests and search', async ({ app, t, openAsDemoUser, saveScreenshot }) => {
  await openAsDemoUser('dealer');
  await app.tapTab(t('tabs.requests'));
  await saveScreenshot('incoming-requests');
  await app.tapButton(t('orderActions.decline.label'));
  await saveScreenshot('sheet-decline');
  await app.tapButton(t('orderActions.decline.submit'));
  await saveScreenshot('sheet-decline-invalid');
  await app.tapButton(t('common.goBack'));
  await app.tapTab(t('tabs.orders'));
  await app.tapButton(t('orderSearch.title'));
  await app.fillField(t('orderSearch.label'), 'Kidwai');
  await saveScreenshot('search');
  await app.fillField(t('orderSearch.label'), 'Lucknow');
  await saveScreenshot('search-empty');
});

test('delivery of eight lines', async ({ app, mistri, dealer, t, saveScreenshot }) => {
  const specs = ['12 mm', '16 mm', '18 SWG', '20 mm', '10 mm', '50×50×6', 'ISMC 150', 'ISMB 300'];
  const products = await callApi(mistri, 'GET', '/products');
  const lines = products.map(({ id }, index) => ({
    productId: id,
    spec: specs[index],
    quantityKg: 425 * (index + 1),
  }));
  await createOrder({ requester: mistri, dealer, status: 'delivered', lines });
  await app.openApp(mistri);
  await app.tapButton(t('dashboard.check'));
  await saveScreenshot('order-eight-lines', FULL_LENGTH);
  await app.tapButton(t('photos.position', { position: 1, total: 1 }));
  await saveScreenshot('photo-viewer');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('orderActions.dispute.label'));
  await saveScreenshot('sheet-dispute');
});

test('drafts', async ({ app, mistri, dealer, t, saveScreenshot }) => {
  await createOrder({ requester: mistri, dealer, status: 'dispatched' });
  await app.openApp(mistri);
  await app.tapTab(t('tabs.orders'));
  await app.waitForCache('Kidwai Nagar', dealer.id);
  await app.setOffline(true);
  await app.tapOption(t('orders.tabs.completed'));
  await saveScreenshot('offline-not-cached');
  await app.tapTab(t('tabs.home'));
  await app.tapButton(t('newRequest.title'));
  await app.tapRow('Kidwai Nagar');
  await app.tapButton(t('common.back'));
  await app.fillField(t('fields.address'), 'Plot 15, K Block, Kidwai Nagar');
  await saveScreenshot('request-site-changed', FULL_LENGTH);
  await app.tapButton(t('newRequest.submit.site'));
  await saveScreenshot('request-dealer-site-changed');
  await app.tapButton(t('newRequest.submit.dealer'));
  await saveScreenshot('offline-draft-saved');
  await app.page.waitForTimeout(3000);
  await saveScreenshot('offline-orders');
  await app.tapTab(t('tabs.profile'));
  await app.tapRow(t('signOut.label'));
  await saveScreenshot('sheet-sign-out');
  await app.tapButton(t('common.goBack'));
  await callApi(dealer, 'DELETE', '/me');
  await app.setOffline(false);
  await app.tapTab(t('tabs.home'));
  await app.getButton(t('common.edit')).waitFor();
  await saveScreenshot('offline-draft-refused');
});
