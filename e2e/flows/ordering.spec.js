import { callApi, createOrder, listOrders, SITE_PIN } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a request reaches the dealer live', async ({ app, secondApp: dealerApp, mistri, dealer }) => {
  await dealerApp.openApp(dealer);
  await dealerApp.tapTab('Requests');
  await expect(dealerApp.getText('No new requests')).toBeVisible();
  await app.openApp(mistri);
  await app.fillRequest(dealer);

  await app.tapButton('Send request');

  await expect(dealerApp.getText('Rebar 12 mm · 2 t')).toBeVisible();
});

test('a request appears in Active', async ({ app, mistri, dealer }) => {
  await app.openApp(mistri);
  await app.fillRequest(dealer);

  await app.tapButton('Send request');

  await expect(app.getText('Waiting for the dealer to accept')).toBeVisible();
  await app.tapButton('Back');
  await app.tapTab('Orders');
  await expect(app.getButton(/Rebar 12 mm.*Requested/)).toBeVisible();
});

test('the site is pinned on the map when location is denied', async ({
  app,
  page,
  mistri,
  dealer,
}) => {
  await createOrder({ requester: mistri, dealer });
  await app.openApp(mistri, { location: 'denied' });
  await app.fillSteelStep();
  await app.tapButton('No, use map');
  const map = page.getByTestId('site-map');

  await map.dragTo(map, { sourcePosition: { x: 100, y: 100 }, targetPosition: { x: 100, y: 200 } });
  await app.tapButton('The site is here');
  await app.fillAddressAndDealer(dealer);
  await app.tapButton('Send request');

  await expect(app.getText('Waiting for the dealer to accept')).toBeVisible();
  const [order] = await listOrders(mistri);
  expect(order.sitePin.lat).toBeCloseTo(SITE_PIN.lat + 0.0022, 4);
});

test('a decline without a reason is blocked', async ({ app, mistri, dealer }) => {
  await createOrder({ requester: mistri, dealer });
  await app.openApp(dealer);
  await app.tapTab('Requests');
  await app.openSheet('Decline');

  await app.tapButton('Decline request');

  await expect(app.getText('Choose or type a reason.')).toBeVisible();
  expect(await listOrders(mistri)).toMatchObject([{ status: 'requested' }]);
});

test('the mistri sees a decline with its reason', async ({
  app,
  secondApp: mistriApp,
  mistri,
  dealer,
}) => {
  await createOrder({ requester: mistri, dealer });
  await mistriApp.openApp(mistri);
  await mistriApp.openLatestOrder();
  await app.openApp(dealer);
  await app.tapTab('Requests');
  await app.openSheet('Decline');

  await app.fillField('Reason', '12 mm arrives on Monday');
  await app.tapButton('Decline request');

  await expect(mistriApp.getText('Declined')).toBeVisible();
  await expect(mistriApp.getText('12 mm arrives on Monday')).toBeVisible();
});

test('the cancel action disappears once the dealer dispatches', async ({
  app,
  secondApp: dealerApp,
  mistri,
  dealer,
}) => {
  await createOrder({ requester: mistri, dealer, status: 'accepted' });
  await app.openApp(mistri);
  await app.openLatestOrder();
  await expect(app.getButton('Cancel order')).toBeVisible();
  await dealerApp.openApp(dealer);

  await dealerApp.openSheet('Dispatch');
  await dealerApp.tapButton('Mark as dispatched');

  await expect(app.getText('On the way to your site')).toBeVisible();
  await expect(app.getButton('Cancel order')).toBeHidden();
});

test('a mistri cancels a request without a reason', async ({ app, mistri, dealer }) => {
  await createOrder({ requester: mistri, dealer });
  await app.openApp(mistri);
  await app.openLatestOrder();

  await app.openSheet('Cancel order');
  await app.tapButton('Yes, cancel it');

  await expect(app.getText('No points for this order')).toBeVisible();
});

test('accepting a cancelled order says that it changed, and reloads', async ({
  app,
  page,
  mistri,
  dealer,
}) => {
  const order = await createOrder({ requester: mistri, dealer });
  await page.routeWebSocket('**/live-updates', () => {});
  await app.openApp(dealer);
  await app.tapTab('Requests');
  await expect(app.getButton('Accept')).toBeVisible();
  await callApi(mistri, 'POST', `/orders/${order.id}/cancel`, {});

  await app.tapButton('Accept');

  await expect(app.getText('This order changed')).toBeVisible();
  await expect(app.getText('No new requests')).toBeVisible();
});

test('a dealer finds an order by its address', async ({ app, mistri, dealer }) => {
  await createOrder({ requester: mistri, dealer, quantityKg: 700, address: '7/135 Swaroop Nagar' });
  await createOrder({ requester: mistri, dealer });
  await app.openApp(dealer);
  await app.tapTab('Orders');
  await app.tapButton('Search orders');

  await app.fillField('Order number, name or address', 'swaroop');

  await expect(app.getOrderCards()).toHaveText([/700\skg/]);
});
