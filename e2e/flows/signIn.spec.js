import { callApi, createPhone } from '../support/api';
import { expect, test } from '../support/fixtures';

test('a new mistri signs up and sees an empty Bronze wallet', async ({ app }) => {
  await app.openApp();
  await app.tapButton('Continue');
  await app.signIn(createPhone());
  await app.tapOption('Mistri');
  await app.fillField('Full name', 'Suresh Yadav');
  await app.fillField('PIN code', '२०८००१');
  await app.fillField('City', 'Kanpur');

  await app.tapButton('Save');

  await expect(app.getBalance('0')).toBeVisible();
  await expect(app.getText('Bronze')).toBeVisible();
  await expect(app.getText('No orders yet')).toBeVisible();
});

test('the fifth wrong code shows the lock message', async ({ app }) => {
  await app.openApp();
  await app.tapButton('Continue');
  await app.fillField('Mobile number', createPhone());
  await app.tapButton('Send Code');
  await app.pasteCode('000000');
  for (const message of ['4 tries left', '3 tries left', '2 tries left', '1 try left']) {
    await app.tapButton('Verify');
    await expect(app.getText(message)).toBeVisible();
  }

  await app.tapButton('Verify');

  await expect(app.getText('This number is locked for 15 min.')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ app, mistri }) => {
  await callApi(mistri, 'POST', '/auth/logout');

  await app.openApp(mistri);

  await expect(app.getButton('Send Code')).toBeVisible();
});

test('the next user on the same phone gets their own dashboard', async ({
  app,
  mistri,
  dealer,
}) => {
  await app.openApp(mistri);
  await app.tapTab('Profile');
  await app.openSheet('Sign out');
  await app.tapButton('Yes, sign out');

  await app.signIn(dealer.phone);

  await expect(app.getText('Agarwal Iron Mart')).toBeVisible();
});
