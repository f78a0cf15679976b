import { createOrder } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a notification opens its order', async ({ app, mistri, dealer }) => {
  await createOrder({ requester: mistri, dealer, status: 'accepted' });
  await app.openApp(mistri);
  await app.tapButton('Notifications, 1 unread');

  await app.tapRow('accepted');

  await expect(app.getText('The dealer will dispatch it')).toBeVisible();
});

test('reading the list clears the unread badge', async ({ app, mistri, dealer }) => {
  await createOrder({ requester: mistri, dealer, status: 'accepted' });
  await app.openApp(mistri);
  await app.tapButton('Notifications, 1 unread');
  await expect(app.getText('New', { exact: true })).toBeVisible();

  await app.tapButton('Back');

  await expect(app.getButton('Notifications')).toBeVisible();
});

test('a tapped push message opens its order', async ({ app, page, mistri, dealer }) => {
  const order = await createOrder({ requester: mistri, dealer });
  await app.openApp(dealer);
  await expect(app.getButton('1 Pending requests')).toBeVisible();

  await page.evaluate(
    (orderId) => window.firePushMessage({ data: { orderId }, wasTapped: true }),
    order.id,
  );

  await expect(app.getText('Waiting for your answer')).toBeVisible();
});
