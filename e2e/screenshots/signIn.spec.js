import { createPhone, getSignInCode } from '../support/api';
import { FULL_LENGTH, test } from './fixtures';

test('sign-in', async ({ app, language, t, saveScreenshot }) => {
  const phone = createPhone();
  await app.openApp(null, { biometrics: 'available' });
  await app.tapOption(language === 'hi' ? 'हिन्दी' : 'English');
  await saveScreenshot('auth-language');
  await app.tapButton(t('common.continue'));
  await saveScreenshot('auth-phone');
  await app.fillField(t('fields.phone'), '12345');
  await app.tapButton(t('signIn.sendCode'));
  await saveScreenshot('auth-phone-invalid');
  await app.fillField(t('fields.phone'), phone);
  await app.tapButton(t('signIn.sendCode'));
  await app.pasteCode('482913');
  await app.tapButton(t('signIn.verify'));
  await saveScreenshot('auth-code-wrong');
  await app.pasteCode(await getSignInCode(phone));
  await app.tapButton(t('signIn.verify'));
  await app.tapButton(t('common.save'));
  await saveScreenshot('auth-role-invalid', FULL_LENGTH);
  await app.tapOption(t('roles.mistri'));
  await app.fillField(t('fields.name'), language === 'hi' ? 'सुरेश यादव' : 'Suresh Yadav');
  await app.fillField(t('fields.pinCode'), '208001');
  await app.fillField(t('fields.city'), language === 'hi' ? 'कानपुर' : 'Kanpur');
  await saveScreenshot('auth-role');
  await app.tapButton(t('common.save'));
  await app.getButton(t('appLock.accept')).waitFor();
  await saveScreenshot('auth-biometric-offer');
  await app.tapButton(t('appLock.accept'));
  await app.tapButton('Matching finger');
  await saveScreenshot('dashboard-mistri-empty');
  await app.stayInBackground(6);
  await app.tapButton('Wrong finger');
  await saveScreenshot('auth-unlock');
});

test('locked number', async ({ app, page, language, t, saveScreenshot }) => {
  await app.openApp();
  await app.tapOption(language === 'hi' ? 'हिन्दी' : 'English');
  await app.tapButton(t('common.continue'));
  await app.fillField(t('fields.phone'), createPhone());
  await app.tapButton(t('signIn.sendCode'));
  await app.pasteCode('000000');
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await Promise.all([page.waitForResponse('**/auth/verify'), app.tapButton(t('signIn.verify'))]);
  }
  await saveScreenshot('auth-code-locked');
});
