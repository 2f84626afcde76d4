import { test as baseTest, expect } from '@playwright/test';
import { createPool } from '../../backend/src/database/connection-pool';
import { resetDatabase } from '../../backend/test/support/reset-database';
import { buildLaunchOptions } from './chromium';
import { runWithDeployment } from './deployment';
import { createFactory } from './factory';
import { WEB_ORIGIN } from './origins';

export function buildStorageState(session) {
  const localStorage = [{ name: 'pinekey.session', value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin: WEB_ORIGIN, localStorage }] };
}

function recordErrors(context, errors, expectedPattern) {
  context.on('weberror', (webError) => errors.push(webError.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !expectedPattern.test(message.text())) {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
}

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  deployment: [({}, use) => runWithDeployment(use), { scope: 'worker' }],

  launchOptions: [
    ({ deployment }, use) => use(buildLaunchOptions(deployment)),
    { scope: 'worker' },
  ],

  /** Creates records through the API. Every test starts from an empty database. */
  factory: [
    async ({ deployment }, use) => {
      const pool = createPool({ connectionString: deployment.databaseUrl });
      await resetDatabase(pool).finally(() => pool.end());
      await use(createFactory(deployment));
    },
    { auto: true },
  ],

  /** Chromium itself logs each failed request, also one that a test causes on purpose. */
  expectedConsoleError: [/ERR_INTERNET_DISCONNECTED/, { option: true }],

  /**
   * Opens `path` in a new browser profile, as an account from `factory` or as a visitor. A console
   * error or uncaught exception in that profile fails the test.
   */
  openPage: async ({ browser, expectedConsoleError }, use) => {
    const consoleErrors = [];
    await use(async (path, account) => {
      const storageState = account && buildStorageState(account.session);
      const context = await browser.newContext({ storageState });
      recordErrors(context, consoleErrors, expectedConsoleError);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
