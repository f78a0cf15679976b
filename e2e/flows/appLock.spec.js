import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, mistri }) => {
  await app.openApp(mistri, { biometrics: 'available' });
  await app.tapButton('Yes');
  await app.tapButton('Matching finger');
  await expect(app.getText('No orders yet')).toBeVisible();
});

test('three failed prompts after 6 minutes in the background lead to code sign-in', async ({
  app,
}) => {
  await app.stayInBackground(6);
  await expect(app.getText('Welcome back, Suresh')).toBeVisible();

  await app.tapButton('Wrong finger');
  await app.tapButton('Unlock');
  await app.tapButton('Wrong finger');
  await app.tapButton('Unlock');
  await app.tapButton('Wrong finger');

  await expect(app.getButton('Send Code')).toBeVisible();
});

test('unlocking returns to the form with its input', async ({ app }) => {
  await app.tapButton('New Request');
  await app.fillField('Quantity', '750');
  await app.stayInBackground(6);

  await app.tapButton('Matching finger');

  await expect(app.getField('Quantity')).toHaveValue('750');
});
