import { createOrder, createPosition, earnPoints, getBalance } from '../support/api';
import { expect, test } from '../support/fixtures';

test.describe('a dispatched order', () => {
  test.beforeEach(({ mistri, dealer }) =>
    createOrder({ requester: mistri, dealer, status: 'dispatched' }),
  );

  test('is delivered by two photos taken 120 m from the site', async ({ app, dealer }) => {
    await app.openApp(dealer, { position: createPosition(120, 30) });
    await app.tapButton('Capture');
    await app.takePhoto(1);
    await app.takePhoto(2);

    await app.tapButton('Submit delivery');

    await expect(app.getText('Location verified')).toBeVisible();
    await expect(app.getText('Waiting for the customer to confirm')).toBeVisible();
    await expect(app.getText('120 m')).toBeVisible();
    await expect(app.getButton('Photo 2 of 2').locator('img')).toHaveJSProperty(
      'naturalWidth',
      960,
    );
  });

  test('needs a note at 800 m', async ({ app, dealer }) => {
    await app.openApp(dealer, { position: createPosition(800) });
    await app.tapButton('Capture');
    await app.takePhoto();

    await app.tapButton('Submit for review');

    await expect(app.getText('A note is needed this far from the site.')).toBeVisible();
  });

  test('is flagged at 800 m and earns no points', async ({ app, mistri, dealer }) => {
    await app.openApp(dealer, { position: createPosition(800) });
    await app.tapButton('Capture');
    await app.takePhoto();
    await app.fillField('Note (required)', 'Road closed');

    await app.tapButton('Submit for review');

    await expect(app.getText('Flagged', { exact: true })).toBeVisible();
    expect([await getBalance(mistri), await getBalance(dealer)]).toEqual([0, 0]);
  });

  test('is flagged when location is denied', async ({ app, dealer }) => {
    await app.openApp(dealer, { location: 'denied' });
    await app.tapButton('Capture');
    await app.takePhoto();

    await app.tapButton('Submit for review');

    await expect(app.getText('The dealer’s phone gave no location.')).toBeVisible();
    await expect(app.getText('Location unavailable')).toBeVisible();
  });
});

test.describe('a delivered order', () => {
  test.beforeEach(({ mistri, dealer }) =>
    createOrder({ requester: mistri, dealer, status: 'delivered' }),
  );

  test('pays both parties once when Confirm is tapped twice', async ({ app, mistri, dealer }) => {
    await app.openApp(mistri);
    await app.tapButton('Check');

    await app.getButton('Confirm and get 100 points').dblclick();

    await expect(app.getText('Delivery confirmed')).toBeVisible();
    expect([await getBalance(mistri), await getBalance(dealer)]).toEqual([100, 100]);
  });

  test('takes a mistri with 4,990 lifetime points to Silver', async ({ app, mistri, dealer }) => {
    await earnPoints({ requester: mistri, dealer, points: 4990 });
    await app.openApp(mistri);
    await app.tapButton('Check');

    await app.tapButton('Confirm and get 100 points');
    await app.tapButton('Back');

    await expect(app.getText('You reached Silver!')).toBeVisible();
  });

  test('no longer completes by itself after a problem is reported', async ({ app, mistri }) => {
    await app.openApp(mistri);
    await app.tapButton('Check');
    await expect(app.getText('Completes by itself')).toBeVisible();

    await app.openSheet('Report a problem');
    await app.tapOption('Weight is short');
    await app.tapButton('Send report');

    await expect(app.getText('Our team is checking this')).toBeVisible();
    await expect(app.getText('Completes by itself')).toBeHidden();
  });
});
