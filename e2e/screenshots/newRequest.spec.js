import { createPosition } from '../support/api';
import { FULL_LENGTH, test } from './fixtures';

async function openSiteStep(app, t) {
  await app.tapButton(t('newRequest.title'));
  await app.tapOption('12 mm');
  await app.fillField(t('fields.quantity'), '2000');
  await app.tapButton(t('newRequest.submit.steel'));
}

test('three steps', async ({ app, t, openAsDemoUser, saveScreenshot }) => {
  await openAsDemoUser('architect');
  await app.tapButton(t('newRequest.title'));
  await saveScreenshot('request-steel-empty', FULL_LENGTH);
  await app.fillField(t('fields.quantity'), '2,5');
  await app.tapButton(t('newRequest.submit.steel'));
  await saveScreenshot('request-steel-invalid');
  await app.tapOption('12 mm');
  await app.tapOption(t('units.tonne'));
  await app.fillField(t('fields.quantity'), '2');
  await saveScreenshot('request-steel');
  await app.tapButton(t('newRequest.addItem'));
  await app.tapOption(t('common.other'));
  await app.fillField(t('fields.customSize'), '4 सूत');
  await app.fillField(t('fields.quantity'), '.5');
  await saveScreenshot('request-steel-two-items', FULL_LENGTH);
  await app.tapButton(t('newRequest.submit.steel'));
  await saveScreenshot('request-site-empty', FULL_LENGTH);
  await app.tapButton(t('sitePin.useMap'));
  await saveScreenshot('request-site-map');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('sitePin.pinHere'));
  await app.fillField(t('fields.address'), 'Plot 14, K Block, Kidwai Nagar');
  await saveScreenshot('request-site');
  await app.tapRow(t('fields.preferredDate'));
  await saveScreenshot('request-site-date');
  await app.tapOption(t('dates.today'));
  await app.tapButton(t('newRequest.submit.site'));
  await app.tapOption('Gupta Steel Traders');
  await saveScreenshot('request-dealer', FULL_LENGTH);
});

test('poor fix, then no dealer', async ({ app, mistri, t, saveScreenshot }) => {
  await app.openApp(mistri, { position: createPosition(0, 240) });
  await openSiteStep(app, t);
  await app.tapButton(t('sitePin.pinHere'));
  await saveScreenshot('request-site-poor-fix');
  await app.fillField(t('fields.address'), 'Main Bazaar');
  await app.fillField(t('fields.pinCode'), '194101');
  await app.tapButton(t('newRequest.submit.site'));
  await saveScreenshot('request-dealer-none');
});

test('location denied, then leaving', async ({ app, mistri, t, saveScreenshot }) => {
  await app.openApp(mistri, { location: 'denied' });
  await openSiteStep(app, t);
  await app.tapButton(t('sitePin.pinHere'));
  await app.tapButton(t('newRequest.submit.site'));
  await saveScreenshot('request-site-denied');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('common.back'));
  await saveScreenshot('sheet-discard');
});
