import { createInstance } from 'i18next';

import en from '../../src/i18n/en.json';
import hi from '../../src/i18n/hi.json';
import { test as flowTest } from '../support/fixtures';

export const FULL_LENGTH = { isFullLength: true };

const SETTLE_TIME_MS = 700;

/** Passes each JSON response to `urlPattern` through `transformBody`. */
export function rewriteResponses(page, urlPattern, transformBody) {
  return page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });
}

function measureScrollOverflow() {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
  );
  return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
}

export const test = flowTest.extend({
  t: async ({ language }, provide) => {
    const resources = { en: { translation: en }, hi: { translation: hi } };
    await provide(await createInstance().init({ lng: language, resources }));
  },

  /** Demo users are shared by all projects, so their language is changed in transit only. */
  openAsDemoUser: async ({ app, page, language }, provide) => {
    await provide(async (role, options) => {
      await rewriteResponses(page, '**/me', (profile) => ({ ...profile, language }));
      await app.openApp({ ...JSON.parse(process.env.DEMO_SESSIONS)[role], language }, options);
    });
  },

  /** With `isFullLength`, the viewport grows until the screen no longer scrolls. */
  saveScreenshot: async ({ page, viewport }, provide, { project }) => {
    await provide(async (name, { isFullLength = false } = {}) => {
      await page.waitForTimeout(SETTLE_TIME_MS);
      if (isFullLength) {
        await page.setViewportSize({
          ...viewport,
          height: viewport.height + (await page.evaluate(measureScrollOverflow)),
        });
        await page.waitForTimeout(SETTLE_TIME_MS);
      }
      await page.screenshot({ path: `build/screenshots/${project.name}/${name}.png` });
      await page.setViewportSize(viewport);
    });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
