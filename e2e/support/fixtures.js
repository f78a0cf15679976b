import { expect, test as baseTest } from '@playwright/test';

import { createUser } from './api';
import { AppPage } from './AppPage';

// Chromium itself logs these: for each refused or offline request, and for a vibration before a tap.
const BROWSER_MESSAGES =
  /^(Failed to load resource|WebSocket connection|Blocked call to navigator\.vibrate)/;

/** Provides an AppPage, and fails the test if the app logged a warning or an error. */
async function provideApp(page, provide) {
  const loggedErrors = [];
  page.on('pageerror', (error) => loggedErrors.push(error.stack));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type()) && !BROWSER_MESSAGES.test(message.text())) {
      loggedErrors.push(message.text());
    }
  });
  await provide(new AppPage(page));
  expect(loggedErrors).toEqual([]);
}

export const test = baseTest.extend({
  language: ['en', { option: true }],
  app: ({ page }, provide) => provideApp(page, provide),
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provideApp(await context.newPage(), provide);
    await context.close();
  },
  dealer: async ({ language }, provide) => provide(await createUser('dealer', { language })),
  mistri: async ({ dealer, language }, provide) =>
    provide(await createUser('mistri', { pinCode: dealer.pinCode, language })),
  architect: async ({ dealer, language }, provide) =>
    provide(await createUser('architect', { pinCode: dealer.pinCode, language })),
});

export { expect };
