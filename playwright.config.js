const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/browser');

const PORT = Number(process.env.PORT ?? 4173);

// Drives the build in dist/, so run `npm run build:web` first.
module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 360, height: 640 },
    hasTouch: true,
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    launchOptions,
  },
  webServer: { command: `npm run serve -- --port ${PORT}`, port: PORT },
});
