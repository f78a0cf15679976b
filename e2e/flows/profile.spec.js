import { createOrder, earnPoints } from '../support/api';
import { expect, test } from '../support/fixtures';

test('choosing Hindi changes labels and product names without a restart', async ({
  app,
  mistri,
  dealer,
}) => {
  await createOrder({ requester: mistri, dealer });
  await app.openApp(mistri);
  await app.tapTab('Orders');
  await expect(app.getText('Rebar 12 mm')).toBeVisible();
  await app.tapTab('Profile');

  await app.tapOption('हिन्दी');

  await app.tapTab('ऑर्डर');
  await expect(app.getText('सरिया 12 mm · 2 टन')).toBeVisible();
});

test('an edited name appears on the dashboard', async ({ app, mistri }) => {
  await app.openApp(mistri);
  await app.tapTab('Profile');
  await app.tapRow('Name and city');

  await app.fillField('Full name', 'Mahesh Yadav');
  await app.tapButton('Save');

  await app.tapTab('Home');
  await expect(app.getText('Namaste, Mahesh')).toBeVisible();
});

test('a deleted account is anonymous in the dealer’s history', async ({
  app,
  secondApp: dealerApp,
  mistri,
  dealer,
}) => {
  await earnPoints({ requester: mistri, dealer, points: 1000 });
  await app.openApp(mistri);
  await app.tapTab('Profile');
  await app.tapButton('Delete account');
  await expect(app.getText('You will lose 1,000 points, worth ₹250.')).toBeVisible();

  await app.openSheet('Delete my account');
  await app.tapButton('Yes, delete it');

  await expect(app.getButton('Send Code')).toBeVisible();
  await dealerApp.openApp(dealer);
  await dealerApp.tapTab('Orders');
  await dealerApp.tapOption('Completed');
  await dealerApp.tapRow('Deleted user');
  await expect(dealerApp.getText('+1,000')).toBeVisible();
});
