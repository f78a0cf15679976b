import { FULL_LENGTH, test } from './fixtures';

test('profile', async ({ app, t, openAsDemoUser, saveScreenshot }) => {
  await openAsDemoUser('mistri');
  await app.tapTab(t('tabs.profile'));
  await saveScreenshot('profile');
  await app.tapRow(t('profile.edit'));
  await saveScreenshot('profile-edit');
  await app.tapButton(t('common.back'));
  await app.tapRow(t('help.title'));
  await saveScreenshot('profile-help', FULL_LENGTH);
  await app.tapButton(t('common.back'));
  await app.tapRow(t('deleteAccount.title'));
  await saveScreenshot('profile-delete');
  await app.tapButton(t('deleteAccount.start'));
  await saveScreenshot('sheet-delete');
});
