import { createOrder, listOrders } from '../support/api';
import { expect, test } from '../support/fixtures';

async function expectCountsToOpenOrders(app, expectedStatusesByCount) {
  for (const [countLabel, expectedStatuses] of Object.entries(expectedStatusesByCount)) {
    await app.tapButton(countLabel);
    await expect(app.getOrderCards()).toHaveText(expectedStatuses);
    await app.tapButton('Back');
  }
}

test.describe('each count opens exactly its orders', () => {
  test.beforeEach(async ({ mistri, dealer }) => {
    for (const status of ['requested', 'requested', 'accepted', 'dispatched', 'completed']) {
      await createOrder({ requester: mistri, dealer, status });
    }
  });

  test('for a mistri', async ({ app, mistri }) => {
    await app.openApp(mistri);

    await expectCountsToOpenOrders(app, {
      '2 Requested': [/Requested/, /Requested/],
      '1 Accepted': [/Accepted/],
      '1 On the way': [/Dispatched/],
    });
  });

  test('for a dealer’s dispatches', async ({ app, dealer }) => {
    await app.openApp(dealer);

    await expectCountsToOpenOrders(app, {
      '2 Dispatched today': [/Completed/, /Dispatched/],
    });
  });

  test('for a dealer’s deliveries awaiting proof', async ({ app, dealer }) => {
    await app.openApp(dealer);

    await app.tapButton('1 Awaiting proof');

    await expect(app.getButton('Back')).toBeVisible();
    await expect(app.getButton('Capture')).toHaveCount(1);
  });
});

test('an architect’s project groups its orders whatever their spelling', async ({
  app,
  architect,
  dealer,
}) => {
  await createOrder({
    requester: architect,
    dealer,
    status: 'completed',
    projectName: 'Verma Residence',
  });
  await createOrder({
    requester: architect,
    dealer,
    quantityKg: 500,
    projectName: 'verma  residence',
  });
  await createOrder({ requester: architect, dealer });
  await app.openApp(architect);

  await app.tapRow('Verma Residence 2 orders · 2.5 t · 100 points');

  await expect(app.getOrderCards()).toHaveText([/Requested/, /Completed/]);
});

test.describe('from the dashboard', () => {
  test('a reorder takes 3 taps', async ({ app, mistri, dealer }) => {
    await createOrder({ requester: mistri, dealer, status: 'completed' });
    await app.openApp(mistri);

    await app.tapButton('New Request');
    await app.tapRow('Kidwai Nagar');
    await app.tapButton('Send request');

    await expect
      .poll(() => listOrders(mistri))
      .toMatchObject([{ status: 'requested' }, { status: 'completed' }]);
  });

  test('accepting takes 2 taps', async ({ app, mistri, dealer }) => {
    await createOrder({ requester: mistri, dealer });
    await app.openApp(dealer);

    await app.tapButton('Incoming Requests');
    await app.tapButton('Accept');

    await expect.poll(() => listOrders(dealer)).toMatchObject([{ status: 'accepted' }]);
  });

  test('a one-photo POD takes 3 taps', async ({ app, mistri, dealer }) => {
    await createOrder({ requester: mistri, dealer, status: 'dispatched' });
    await app.openApp(dealer);

    await app.tapButton('Capture');
    await app.tapShutter();
    await app.tapButton('Submit delivery');

    await expect.poll(() => listOrders(dealer)).toMatchObject([{ status: 'delivered' }]);
  });

  test('confirming takes 2 taps', async ({ app, mistri, dealer }) => {
    await createOrder({ requester: mistri, dealer, status: 'delivered' });
    await app.openApp(mistri);

    await app.tapButton('Check');
    await app.tapButton('Confirm and get 100 points');

    await expect.poll(() => listOrders(mistri)).toMatchObject([{ status: 'completed' }]);
  });
});
