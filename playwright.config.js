const { defineConfig } = require('@playwright/test');
const which = require('which');

const { API_PORT, API_URL, DATABASE_URL, PREVIEW_PORT } = require('./e2e/support/environment');

module.exports = defineConfig({
  testDir: 'e2e/flows',
  outputDir: `${__dirname}/build/test-results`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 360, height: 800 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${__dirname}/dev/camera.mjpeg`,
      ],
    },
  },
  webServer: [
    {
      command: 'npm run dev:server -- --reset --no-reload --host 127.0.0.1',
      stderr: 'ignore',
      cwd: __dirname,
      env: { DATABASE_URL, PORT: String(API_PORT) },
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    {
      command: 'npm run export:preview && sirv dev/dist --quiet',
      env: { PORT: String(PREVIEW_PORT) },
      cwd: __dirname,
      port: PREVIEW_PORT,
      timeout: 600_000,
    },
  ],
});
