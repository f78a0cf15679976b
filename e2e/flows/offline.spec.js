import { createOrder, getOrder, listOrders } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';

/** Restarts the app with the API unreachable. The preview's own files stay reachable. */
async function restartOffline(app) {
  await app.page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await app.setOffline(false);
  await app.page.reload();
  await expect(app.getText('Offline')).toBeVisible();
}

test('a request made after an offline cold start arrives exactly once', async ({
  app,
  page,
  mistri,
  dealer,
}) => {
  await app.openApp(mistri);
  await app.waitForCache('statusCounts', dealer.id);
  await restartOffline(app);
  await app.fillRequest(dealer);
  await app.tapButton('Send request');
  await expect(app.getText('Sends when you are online')).toBeVisible();

  await page.unrouteAll();

  await expect(app.getButton(/Rebar 12 mm.*Requested/)).toBeVisible();
  expect(await listOrders(mistri)).toHaveLength(1);
});

test('a request whose response is lost becomes one order', async ({
  app,
  page,
  mistri,
  dealer,
}) => {
  await app.openApp(mistri);
  await app.fillRequest(dealer);
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await page.route(`${API_URL}/orders`, dropResponse, { times: 1 });

  await app.tapButton('Send request');

  await expect(app.getText('Request sent as order')).toBeVisible();
  expect(await listOrders(mistri)).toHaveLength(1);
});

test('an offline POD survives a restart and arrives exactly once', async ({
  app,
  page,
  mistri,
  dealer,
}) => {
  const order = await createOrder({ requester: mistri, dealer, status: 'dispatched' });
  await app.openApp(dealer);
  await app.waitForCache('statusCounts', order.id);
  await app.setOffline(true);
  await app.tapButton('Capture');
  await app.takePhoto();
  await app.tapButton('Submit delivery');
  await expect(app.getText('Sends when you are online')).toBeVisible();
  const restartTime = Date.now();
  await restartOffline(app);

  await page.unrouteAll();

  await expect(app.getText('Proof sent for order')).toBeVisible();
  const { events, pod } = await getOrder(dealer, order);
  expect(events.map(({ status }) => status)).toEqual([
    'requested',
    'accepted',
    'dispatched',
    'delivered',
  ]);
  expect(Date.parse(pod.capturedAt)).toBeLessThan(restartTime);
});

test('Retry sends a POD whose upload kept failing', async ({ app, page, mistri, dealer }) => {
  await createOrder({ requester: mistri, dealer, status: 'dispatched' });
  await page.route('**/pods/*/photos', (route) => route.abort(), { times: 4 });
  await app.openApp(dealer);
  await app.tapButton('Capture');
  await app.takePhoto();
  await app.tapButton('Submit delivery');
  await expect(app.getText('Not sent yet')).toBeVisible();

  await app.tapButton('Retry');

  await expect(app.getText('Location verified')).toBeVisible();
});
