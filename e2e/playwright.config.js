import { defineConfig } from '@playwright/test';
import { WEB_ORIGIN } from './support/origins';

export default defineConfig({
  testMatch: ['flows/*.spec.js', 'web/*.spec.js'],
  outputDir: 'output/results',
  globalSetup: './support/global-setup.js',
  fullyParallel: true,
  // Each worker has its own database, server and browser.
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: WEB_ORIGIN,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
