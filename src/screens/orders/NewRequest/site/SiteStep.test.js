import { screen } from '@testing-library/react-native';

import { adapters } from '../../../../../jest/adapters';
import { launchSignedIn } from '../../../../../jest/app';
import { createOrder } from '../../../../../jest/factories';
import { completeSiteStep, completeSteelStep } from '../../../../../jest/flows';
import { performAction, pressButton } from '../../../../../jest/interactions';
import { emitFix, pressAndroidBack } from '../../../../../jest/phone';

function moveMap(viewport) {
  return performAction(() => screen.getByTestId('site-map').props.onViewportChange(viewport));
}

async function selectDate(isoDate) {
  await pressButton(/Preferred date/);
  await performAction(() => screen.getByTestId('date-picker').props.onSelect(isoDate));
}

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-08-18T00:30:00+05:30'));
  await launchSignedIn({ orders: [createOrder({ address: '7 Mall Road' })] });
  await pressButton('New Request');
  await completeSteelStep();
});

test('the position is not read before the user says that they are at the site', () => {
  expect(adapters.location.requestAccess).not.toHaveBeenCalled();
});

test('a poor fix gets a warning', async () => {
  await pressButton('Yes, pin here');

  await emitFix({ accuracyM: 450 });

  expect(screen.getByText('This pin may be 450 m off')).toBeOnTheScreen();
});

test('a fix that is 40 minutes old does not pin the site', async () => {
  await pressButton('Yes, pin here');

  await emitFix({ timestamp: Date.now() - 40 * 60_000 });

  expect(screen.getByText('Finding your location')).toBeOnTheScreen();
});

test('the pin keeps the most accurate fix', async () => {
  await pressButton('Yes, pin here');

  await emitFix({ accuracyM: 450 });
  await emitFix({ accuracyM: 40 });
  await emitFix({ accuracyM: 90 });

  expect(screen.getByText('Pinned, within 40 m')).toBeOnTheScreen();
});

test('with location denied, the site can be pinned on the map', async () => {
  adapters.location.getAccess.mockResolvedValue('denied');
  await pressButton('Yes, pin here');
  await pressButton('No, use map');

  await moveMap({ center: { lat: 26.5, lng: 80.4 }, spanDegrees: 0.005 });
  await pressButton('The site is here');

  expect(screen.getByTestId('site-map')).toHaveProp('sitePin', { lat: 26.5, lng: 80.4 });
});

test('a map that shows a whole city cannot pin the site', async () => {
  await pressButton('No, use map');

  await moveMap({ center: { lat: 26.5, lng: 80.4 }, spanDegrees: 0.3 });

  expect(screen.getByRole('button', { name: 'The site is here' })).toBeDisabled();
});

test('Android back closes the map and stays on the step', async () => {
  await pressButton('No, use map');

  await pressAndroidBack();

  expect(screen.getByText('Are you at the site now?')).toBeOnTheScreen();
});

test('a recent site fills the address and the pin', async () => {
  await pressButton('7 Mall Road');

  expect(screen.getByLabelText('Delivery address')).toHaveDisplayValue('7 Mall Road');
  expect(screen.getByText('Site pinned')).toBeOnTheScreen();
});

describe('at 00:30 in India on 18 August', () => {
  test('the calendar runs from the 18th to day 60', async () => {
    await pressButton(/Preferred date/);

    expect(screen.getByTestId('date-picker').props).toMatchObject({
      minimumDate: '2027-08-18',
      maximumDate: '2027-10-17',
    });
  });

  test.each(['2027-08-18', '2027-10-17'])('%s is accepted', async (isoDate) => {
    await selectDate(isoDate);

    await completeSiteStep();

    expect(screen.getByText('Choose a dealer')).toBeOnTheScreen();
  });

  test.each([
    ['2027-08-17', 'The date has passed. Choose today or later.'],
    ['2027-10-18', 'Choose a date within 60 days.'],
  ])('%s is refused', async (isoDate, expectedMessage) => {
    await selectDate(isoDate);

    await completeSiteStep();

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
