import { createOrder, createPosition } from '../support/api';
import { test } from './fixtures';

const CONDITIONS_BY_STATE = {
  verified: { position: createPosition(120) },
  distance_exceeded: { position: createPosition(800) },
  low_accuracy: { position: createPosition(90, 180) },
  approximate: { location: 'approximate' },
  denied: { location: 'denied' },
  disabled: { location: 'disabled' },
  mock_location: { location: 'mock' },
  locating: { location: 'no_fix' },
  no_fix: { location: 'no_fix' },
};

test.beforeEach(({ mistri, dealer }) =>
  createOrder({ requester: mistri, dealer, status: 'dispatched' }),
);

for (const [state, conditions] of Object.entries(CONDITIONS_BY_STATE)) {
  test(state, async ({ app, dealer, t, saveScreenshot }) => {
    await app.openApp(dealer, conditions);
    await app.tapButton(t('dashboard.capture'));
    await app.getText(t(`location.states.${state}`)).waitFor({ timeout: 30_000 });
    await app.tapShutter(t('capturePod.takePhoto'));
    await app.tapShutter(t('capturePod.takePhoto'));
    await saveScreenshot(`pod-${state}`);
  });
}

test('camera denied', async ({ app, dealer, t, saveScreenshot }) => {
  await app.openApp(dealer, { hasCamera: false });
  await app.tapButton(t('dashboard.capture'));
  await saveScreenshot('pod-camera-denied');
});

test('photo review and upload', async ({ app, page, dealer, t, saveScreenshot }) => {
  await page.route('**/pods/*', () => {});
  await app.openApp(dealer);
  await app.tapButton(t('dashboard.capture'));
  await saveScreenshot('pod-no-photo');
  await app.tapShutter(t('capturePod.takePhoto'));
  await app.tapButton(t('photos.position', { position: 1, total: 1 }));
  await saveScreenshot('pod-photo-review');
  await app.tapButton(t('common.close'));
  await app.tapButton(t('capturePod.submit'));
  await saveScreenshot('pod-uploading');
});

test('failed upload', async ({ app, page, dealer, t, saveScreenshot }) => {
  await page.route('**/pods/*/photos', (route) => route.abort());
  await app.openApp(dealer);
  await app.tapButton(t('dashboard.capture'));
  await app.tapShutter(t('capturePod.takePhoto'));
  await app.tapButton(t('capturePod.submit'));
  await app.getButton(t('common.retry')).waitFor();
  await app.tapButton(t('common.back'));
  await saveScreenshot('pod-upload-failed');
});
