import { screen } from '@testing-library/react-native';

import { api, listRequestBodies } from '../../../../jest/api';
import { launchSignedIn } from '../../../../jest/app';
import { MISTRI } from '../../../../jest/factories';
import { fillField, pressButton, pressTab, selectOption } from '../../../../jest/interactions';
import { pressAndroidBack } from '../../../../jest/phone';

async function deleteAccount() {
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await pressButton('Yes, delete it');
}

beforeEach(async () => {
  api.onPatch('/me').reply(({ data }) => [200, { ...MISTRI, ...JSON.parse(data) }]);
  await launchSignedIn({ dashboard: { wallet: { balance: 1234 } } });
  await pressTab('Profile');
});

test('choosing Hindi is saved in the profile', async () => {
  await selectOption('हिन्दी');

  expect(listRequestBodies('patch', '/me')).toEqual([{ language: 'hi' }]);
});

test('choosing Hindi translates the navigation and the products without a restart', async () => {
  await selectOption('हिन्दी');

  await pressTab('होम');
  await pressButton('स्टील मँगाएँ');

  expect(screen.getByRole('radio', { name: 'सरिया' })).toBeOnTheScreen();
});

test('a language change that fails says why', async () => {
  api.onPatch('/me').networkError();

  await selectOption('हिन्दी');

  expect(screen.getByText(/This needs the internet/)).toBeOnTheScreen();
});

test('an edited name shows in Profile after Save', async () => {
  await pressButton('Name and city');
  await fillField('Full name', 'Ramesh Yadav');

  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Ramesh Yadav' })).toBeOnTheScreen();
});

test('Android back asks before discarding an edited name', async () => {
  await pressButton('Name and city');
  await fillField('Full name', 'Ramesh Yadav');

  await pressAndroidBack();

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('Help states the limits that the server sets', async () => {
  await pressButton('Help');

  expect(screen.getByText(/within 300 m of the site pin.*accuracy of 100 m/)).toBeOnTheScreen();
});

test('account deletion names the points to be forfeited', async () => {
  await pressButton('Delete account');

  expect(screen.getByText('You will lose 1,234 points, worth ₹308.50.')).toBeOnTheScreen();
});

test('account deletion returns to sign-in', async () => {
  api.onDelete('/me').reply(204);

  await deleteAccount();

  expect(screen.getByText('Sign in or join')).toBeOnTheScreen();
});

test('an account deletion that fails says why', async () => {
  api.onDelete('/me').networkError();

  await deleteAccount();

  expect(screen.getByText(/This needs the internet/)).toBeOnTheScreen();
});
