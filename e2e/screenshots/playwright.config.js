import { defineConfig } from '@playwright/test';
import { WEB_ORIGIN } from '../support/origins';

export default defineConfig({
  testMatch: 'capture-screens.js',
  globalSetup: './global-setup.js',
  outputDir: '../output/screenshot-failures',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'dot',
  use: {
    baseURL: WEB_ORIGIN,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
