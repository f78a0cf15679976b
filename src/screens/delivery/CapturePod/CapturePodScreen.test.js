import { screen } from '@testing-library/react-native';

import { adapters } from '../../../../jest/adapters';
import { api, listRequestBodies } from '../../../../jest/api';
import { createIncomingOrder } from '../../../../jest/factories';
import { listUploadedFiles } from '../../../../jest/files';
import { openCapturePod, takePhotoAt } from '../../../../jest/flows';
import { advanceSeconds, fillField, pressButton, withinField } from '../../../../jest/interactions';
import { camera } from '../../../../jest/mocks/expoCamera';
import {
  emitFix,
  leaveAppFor,
  pressAndroidBack,
  setAppState,
  setCameraPermission,
} from '../../../../jest/phone';

function listSubmittedPods() {
  return listRequestBodies('post', '/pods/order-1');
}

beforeEach(() => {
  api.onPost('/pods/order-1/photos').reply(200, { photoKeys: ['photo-key'] });
  api.onPost('/pods/order-1').reply(200, createIncomingOrder({ status: 'delivered' }));
});

describe('with the camera denied', () => {
  beforeEach(async () => {
    setCameraPermission(false);
    await openCapturePod();
  });

  test('an explanation replaces the form', () => {
    expect(screen.getByText('Allow the camera')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /photo|Submit/ })).not.toBeOnTheScreen();
  });

  test('Open Settings opens the settings of the app', async () => {
    await pressButton('Open Settings');

    expect(adapters.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('returning from Settings with the permission opens the camera', async () => {
    setCameraPermission(true);

    await leaveAppFor(10);

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('returning without the permission shows no second prompt', async () => {
    await leaveAppFor(10);

    expect(camera.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('with the camera allowed', () => {
  beforeEach(openCapturePod);

  test('Submit needs a photo', async () => {
    await emitFix();

    expect(screen.getByRole('button', { name: 'Take a photo first' })).toBeDisabled();
  });

  test('the shutter stops at three photos', async () => {
    await pressButton('Take photo');
    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('a camera failure is explained', async () => {
    camera.takePictureAsync.mockRejectedValueOnce(new Error('Failed to capture image'));

    await pressButton('Take photo');

    expect(screen.getByText(/The camera did not work/)).toBeOnTheScreen();
  });

  test('the uploaded file is the downsized photo', async () => {
    api.onPost('/pods/order-1').networkError();
    await takePhotoAt();

    await pressButton('Submit delivery');

    expect(listUploadedFiles().map((file) => file.size)).toEqual([150_000]);
  });

  test('a photo at the site stays verified when Submit comes 40 s later and 500 m away', async () => {
    await takePhotoAt({ accuracyM: 30 });
    await advanceSeconds(40);
    await emitFix({ distanceM: 500 });

    await pressButton('Submit delivery');

    expect(listSubmittedPods()).toEqual([
      {
        photoKeys: ['photo-key'],
        capturedPin: { lat: 26.4499, lng: 80.3319 },
        accuracyM: 30,
        isMockLocation: false,
        note: null,
        capturedAt: expect.stringContaining('2027-03-10T04:30:00.'),
      },
    ]);
  });

  test('800 m from the site, Submit requires a note', async () => {
    await takePhotoAt({ distanceM: 800 });

    await pressButton('Submit for review');

    expect(
      withinField('Note (required)').getByText('Tell us why you unloaded here.'),
    ).toBeOnTheScreen();
    expect(listSubmittedPods()).toEqual([]);
  });

  test('800 m from the site, the POD is sent with its note', async () => {
    await takePhotoAt({ distanceM: 800 });
    await fillField('Note (required)', ' Road closed ');

    await pressButton('Submit for review');

    expect(listSubmittedPods()).toMatchObject([{ note: 'Road closed' }]);
  });

  test('a mock location is reported to the server', async () => {
    await takePhotoAt({ accuracyM: 5, isMockLocation: true });

    await pressButton('Submit for review');

    expect(listSubmittedPods()).toMatchObject([{ isMockLocation: true }]);
  });

  test('backgrounding stops the position watch', async () => {
    await setAppState('background');

    expect(adapters.location.listeners.size).toBe(0);
  });

  test('a system prompt that makes the app inactive keeps the position watch', async () => {
    await setAppState('inactive');

    expect(adapters.location.listeners.size).toBe(1);
  });

  test('closing the screen stops the position watch', async () => {
    await pressButton('Close');

    expect(adapters.location.listeners.size).toBe(0);
  });

  describe('after a photo at the site', () => {
    beforeEach(() => takePhotoAt());

    test('ten minutes in the background keep the photo and its position', async () => {
      await leaveAppFor(600);

      expect(screen.getByRole('button', { name: 'Submit delivery' })).toBeEnabled();
    });

    test('Android back closes the open photo and keeps the form', async () => {
      await pressButton('Photo 1 of 1');

      await pressAndroidBack();

      expect(screen.getByRole('button', { name: 'Submit delivery' })).toBeOnTheScreen();
      expect(screen.queryByText('Leave without saving?')).not.toBeOnTheScreen();
    });

    test('Android back asks before discarding the photo', async () => {
      await pressAndroidBack();

      expect(screen.getByText('The photos have not been sent.')).toBeOnTheScreen();
    });

    test('Android back after Submit returns to the dashboard, not the camera', async () => {
      await pressButton('Submit delivery');

      await pressAndroidBack();

      expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    });
  });
});

test('with location denied, the POD is sent without a position', async () => {
  adapters.location.getAccess.mockResolvedValue('denied');
  await openCapturePod();
  await pressButton('Take photo');

  await pressButton('Submit for review');

  expect(listSubmittedPods()).toMatchObject([{ capturedPin: null, accuracyM: null, note: null }]);
});
