const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

const VIEWPORTS = [
  { width: 360, height: 800 },
  { width: 320, height: 640 },
];

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  globalSetup: './signInDemoUsers.js',
  projects: ['en', 'hi'].flatMap((language) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { language, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
