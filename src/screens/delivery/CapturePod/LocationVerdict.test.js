import { screen } from '@testing-library/react-native';

import { adapters } from '../../../../jest/adapters';
import { openCapturePod, takePhotoAt } from '../../../../jest/flows';
import { advanceSeconds, pressButton } from '../../../../jest/interactions';
import { emitFix, leaveAppFor } from '../../../../jest/phone';

describe('with precise location', () => {
  beforeEach(openCapturePod);

  test('Submit waits while the position is being found', async () => {
    await pressButton('Take photo');

    expect(screen.getByRole('button', { name: 'Waiting for location' })).toBeDisabled();
  });

  test.each([
    [{ distanceM: 120, accuracyM: 30 }, 'You are at the site', '120 m'],
    [{ distanceM: 300.2 }, 'Too far from the site', '301 m'],
    [{ accuracyM: 100.1 }, 'GPS signal is weak', '101 m'],
    [{ accuracyM: null }, 'GPS signal is weak', 'Unknown'],
    [{ accuracyM: 5, isMockLocation: true }, 'Fake location detected', /Turn off the fake GPS app/],
  ])('the fix %j shows "%s"', async (fixOptions, expectedVerdict, expectedDetail) => {
    await emitFix(fixOptions);

    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
    expect(screen.getByText(expectedDetail)).toBeOnTheScreen();
  });

  test('the verdict follows the live position until the first photo', async () => {
    await emitFix({ distanceM: 800 });

    await emitFix({ distanceM: 50 });

    expect(screen.getByText('You are at the site')).toBeOnTheScreen();
  });

  test('a fix at the site that is 40 minutes old is not used', async () => {
    await emitFix({ timestamp: Date.now() - 40 * 60_000 });

    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
  });

  test('a fix expires after 2 minutes without a newer one', async () => {
    await emitFix();

    await advanceSeconds(120);

    expect(screen.getByText('Location not found')).toBeOnTheScreen();
  });

  test('after 19 s without a fix the search continues', async () => {
    await advanceSeconds(19);

    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
  });

  test('after 20 s without a fix the delivery can be submitted for review', async () => {
    await pressButton('Take photo');

    await advanceSeconds(20);

    expect(screen.getByRole('button', { name: 'Submit for review' })).toBeEnabled();
  });

  test('Try again restarts the search and keeps the photos', async () => {
    await pressButton('Take photo');
    await advanceSeconds(20);

    await pressButton('Try again');

    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('the first accurate fix of the next minute replaces an inaccurate one', async () => {
    await takePhotoAt({ accuracyM: 400 });
    await advanceSeconds(58);

    await emitFix({ distanceM: 40 });
    await emitFix({ distanceM: 500 });

    expect(screen.getByText('40 m')).toBeOnTheScreen();
  });

  test('an accurate fix more than a minute after the photo does not replace its fix', async () => {
    await takePhotoAt({ accuracyM: 400 });
    await advanceSeconds(61);

    await emitFix();

    expect(screen.getByText('GPS signal is weak')).toBeOnTheScreen();
  });

  test('arriving at the site after a distant photo asks for a new photo', async () => {
    await takePhotoAt({ distanceM: 800 });

    await emitFix();

    expect(screen.getByText('Too far from the site')).toBeOnTheScreen();
    expect(screen.getByText(/Take a photo here to verify/)).toBeOnTheScreen();
  });

  test('arriving at the site after three distant photos asks to replace one', async () => {
    await takePhotoAt({ distanceM: 800 });
    await takePhotoAt({ distanceM: 800 });
    await takePhotoAt({ distanceM: 800 });

    await emitFix();

    expect(screen.getByText(/Tap a photo to remove it/)).toBeOnTheScreen();
  });

  test('a new photo at the site verifies the delivery', async () => {
    await takePhotoAt({ distanceM: 800 });

    await takePhotoAt({ distanceM: 50 });

    expect(screen.getByRole('button', { name: 'Submit delivery' })).toBeEnabled();
  });

  test('removing the photo taken at the site removes its position', async () => {
    await takePhotoAt({ distanceM: 800 });
    await takePhotoAt({ distanceM: 50 });

    await pressButton('Photo 2 of 2');
    await pressButton('Remove and retake');

    expect(screen.getByText('Too far from the site')).toBeOnTheScreen();
  });

  test('a fix from before the app was backgrounded is not used for a new photo', async () => {
    await emitFix();
    await leaveAppFor(90);

    await pressButton('Take photo');

    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
  });
});

describe.each([
  ['approximate', /turn on “Precise location”/, 'Open Settings', 'openAppSettings'],
  ['denied', /Allow location in Settings/, 'Open Settings', 'openAppSettings'],
  ['disabled', /Turn on your phone’s location/, 'Turn on location', 'openLocationSettings'],
])('with %s location', (access, expectedAdvice, buttonLabel, settingsFunctionName) => {
  beforeEach(async () => {
    adapters.location.getAccess.mockResolvedValue(access);
    await openCapturePod();
  });

  test('the advice names the setting', () => {
    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  });

  test(`"${buttonLabel}" opens the settings`, async () => {
    await pressButton(buttonLabel);

    expect(adapters.systemSettings[settingsFunctionName]).toHaveBeenCalledTimes(1);
  });

  test('returning from the settings with precise location starts the search', async () => {
    adapters.location.getAccess.mockResolvedValue('precise');

    await leaveAppFor(10);

    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
    expect(adapters.location.listeners.size).toBe(1);
  });
});

test('location switched on from the quick settings, without leaving the app, is noticed', async () => {
  adapters.location.getAccess.mockResolvedValue('disabled');
  await openCapturePod();
  adapters.location.getAccess.mockResolvedValue('precise');

  await advanceSeconds(2);

  expect(screen.getByText('Finding your location')).toBeOnTheScreen();
});

test('an approximate fix of unknown accuracy can be submitted for review', async () => {
  adapters.location.getAccess.mockResolvedValue('approximate');
  await openCapturePod();

  await takePhotoAt({ accuracyM: null });

  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeEnabled();
});

test('a position request that never settles times out after 20 s', async () => {
  adapters.location.watchPosition.mockReturnValue(new Promise(() => {}));
  await openCapturePod();

  await advanceSeconds(20);

  expect(screen.getByText('Location not found')).toBeOnTheScreen();
});

test('a position request that fails offers Try again at once', async () => {
  adapters.location.watchPosition.mockRejectedValue(new Error('Location provider is unavailable'));

  await openCapturePod();

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a permission request that fails does not block the delivery', async () => {
  adapters.location.getAccess.mockRejectedValue(new Error('Permissions module is unavailable'));
  await openCapturePod();

  await pressButton('Take photo');

  expect(screen.getByRole('button', { name: 'Submit for review' })).toBeEnabled();
});
