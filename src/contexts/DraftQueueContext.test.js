import { screen } from '@testing-library/react-native';

import {
  api,
  deferReply,
  listIdempotencyKeys,
  listRequestBodies,
  serveAccount,
} from '../../jest/api';
import { launchSignedIn, restartApp, signInWithCode } from '../../jest/app';
import {
  ARCHITECT,
  createError,
  createFieldError,
  createIncomingOrder,
  createOrder,
} from '../../jest/factories';
import { clearCacheDirectory, listUploadedFiles } from '../../jest/files';
import {
  fillRequest,
  launchWithDispatchedOrder,
  sendRequest,
  signOut,
  takePhotoAt,
} from '../../jest/flows';
import { advanceSeconds, pressButton, pressTab } from '../../jest/interactions';
import { goOffline, goOnline, leaveAppFor } from '../../jest/phone';

function acceptOrders() {
  api.onPost('/orders').reply(200, createOrder());
}

function acceptPods() {
  api.onPost('/pods/order-1/photos').reply(200, { photoKeys: ['photo-key'] });
  api.onPost('/pods/order-1').reply(200, createIncomingOrder({ status: 'delivered' }));
}

describe('a request made after an offline cold start', () => {
  beforeEach(async () => {
    acceptOrders();
    await launchSignedIn();
    await goOffline();
    await restartApp();
    await fillRequest();
    await sendRequest();
  });

  test('waits in Orders as a draft', () => {
    expect(screen.getByRole('tab', { name: 'Orders' })).toBeSelected();
    expect(screen.getByText('Sends when you are online')).toBeOnTheScreen();
  });

  test('is sent when the connection returns', async () => {
    await goOnline();

    expect(screen.getByText('Request sent as order 1001')).toBeOnTheScreen();
  });

  test('is not sent after Discard', async () => {
    await pressButton('Discard');
    await pressButton('Discard draft');

    await goOnline();

    expect(listRequestBodies('post', '/orders')).toEqual([]);
  });

  test('gets a warning at sign-out', async () => {
    await pressTab('Profile');

    await pressButton('Sign out');

    expect(screen.getByText('1 draft has not been sent')).toBeOnTheScreen();
  });

  describe('that the server refuses', () => {
    beforeEach(async () => {
      api.onPost('/orders').reply(422, createFieldError('preferredDate', 'date_in_past'));
      await leaveAppFor(3 * 24 * 3600);
      await goOnline();
    });

    test('shows the cause', () => {
      expect(screen.getByText('The date has passed. Choose today or later.')).toBeOnTheScreen();
    });

    test('is sent for today after Edit', async () => {
      await pressButton('Edit');
      await sendRequest();

      expect(listRequestBodies('post', '/orders')[1].preferredDate).toBe('2027-03-13');
    });

    test('is replaced by the order after Edit', async () => {
      acceptOrders();

      await pressButton('Edit');
      await sendRequest();
      await pressButton('Back');

      expect(screen.queryByText('Draft')).not.toBeOnTheScreen();
    });
  });
});

describe('a request made online', () => {
  beforeEach(async () => {
    await launchSignedIn();
    await fillRequest();
  });

  test('whose response is lost is repeated unchanged, even after its preferred date', async () => {
    api.onPost('/orders').timeout();
    await sendRequest();
    await advanceSeconds(7);
    acceptOrders();

    await leaveAppFor(3 * 24 * 3600);

    expect(screen.getByText('Request sent as order 1001')).toBeOnTheScreen();
    expect(new Set(listIdempotencyKeys('/orders')).size).toBe(1);
    expect(listRequestBodies('post', '/orders').at(-1).preferredDate).toBe('2027-03-11');
  });

  describe('that gets a 401 before another user signs in', () => {
    beforeEach(async () => {
      api.onPost('/orders').reply(401, createError('unauthorized'));
      await sendRequest();
      acceptOrders();
      api.resetHistory();
      serveAccount({ user: ARCHITECT });
      await signInWithCode();
    });

    test('is not shown to that user', () => {
      expect(screen.queryByText('Draft')).not.toBeOnTheScreen();
    });

    test('is not sent by that user', () => {
      expect(listRequestBodies('post', '/orders')).toEqual([]);
    });

    test('is sent when its author returns', async () => {
      await signOut();
      serveAccount();

      await signInWithCode();

      expect(screen.getByText('Request sent as order 1001')).toBeOnTheScreen();
    });
  });
});

describe('a POD made after an offline cold start', () => {
  beforeEach(async () => {
    acceptPods();
    await launchWithDispatchedOrder();
    await goOffline();
    await restartApp();
    await pressButton('Capture');
    await takePhotoAt();
    await pressButton('Submit delivery');
  });

  test('replaces Capture on the dashboard', async () => {
    await pressButton('Back');

    expect(screen.getByText('Proof saved')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Capture' })).not.toBeOnTheScreen();
  });

  test('uploads its photo after a cleared cache directory and a restart', async () => {
    deferReply(api.onPost('/pods/order-1/photos'));
    clearCacheDirectory();
    await restartApp();

    await goOnline();

    expect(listUploadedFiles().map((file) => file.size)).toEqual([150_000]);
  });

  test('keeps its capture time when it is sent the next day', async () => {
    await leaveAppFor(24 * 3600);
    await restartApp();

    await goOnline();

    expect(listRequestBodies('post', '/pods/order-1')).toMatchObject([
      { capturedAt: expect.stringContaining('2027-03-10T04:30:') },
    ]);
  });

  test('shows the progress of its upload', async () => {
    api.onPost('/pods/order-1/photos').reply(({ onUploadProgress }) => {
      onUploadProgress({ progress: 0.4 });
      return new Promise(() => {});
    });

    await goOnline();

    expect(screen.getByRole('progressbar', { name: 'Photo upload' })).toHaveAccessibilityValue({
      now: 40,
    });
  });

  test('is sent by Retry after its upload has failed four times', async () => {
    api.onPost('/pods/order-1/photos').networkError();
    await goOnline();
    await advanceSeconds(7);
    acceptPods();

    await pressButton('Retry');

    expect(screen.getByText('Proof sent for order 1001')).toBeOnTheScreen();
  });

  test('offers no Edit when its order has changed', async () => {
    api.onPost('/pods/order-1').reply(409, createError('order_changed'));

    await goOnline();

    expect(screen.getByText(/This order changed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  });

  test('uploads its photo again after Edit when the server has lost it', async () => {
    api.onPost('/pods/order-1').reply(422, createFieldError('photoKeys.0', 'photo_not_found'));
    await goOnline();
    api.resetHistory();

    await pressButton('Edit');
    await pressButton('Submit delivery');

    expect(listUploadedFiles().map((file) => file.size)).toEqual([150_000]);
  });
});
