// Saves e2e/output/screenshots/<screen>/<state>.png for every entry of SCREENS.
//   npm run screenshots -- --grep inbox     only the screens whose name matches
//   REUSE_WEB_BUILD=1 npm run screenshots   without exporting the web version again
import { randomUUID } from 'node:crypto';
import { test } from '@playwright/test';
import { createApiClient } from '../support/api-client';
import { buildLaunchOptions } from '../support/chromium';
import { buildStorageState } from '../support/fixtures';
import { API_ORIGIN } from '../support/origins';
import { interceptRequests } from './api-interceptor';
import { resolvePath } from './demo-ids';
import { SCREENS } from './screens';
import { createScreenshotWriter } from './screenshot-writer';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const MAX_FULL_HEIGHT = 2_600;

const deployment = JSON.parse(process.env.DEMO_DEPLOYMENT);

async function signIn(page, login) {
  const credentials = { provider: 'apple', identityToken: login, nonce: randomUUID() };
  const session = await createApiClient(deployment).post('/auth/platform', credentials);
  await page.context().setStorageState(buildStorageState(session));
  // An unread notification would cover the first screen that this login opens.
  await page.route(`${API_ORIGIN}/notifications?*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
}

/** The app scrolls inside its own views, so Playwright's `fullPage` option has no effect. */
async function saveFullHeight(page, saveScreenshot) {
  const overflowHeight = await page.evaluate(() => {
    const scrollers = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollers.map((element) => element.scrollHeight - element.clientHeight));
  });
  if (overflowHeight > 0) {
    const { width, height } = page.viewportSize();
    await page.setViewportSize({
      width,
      height: Math.min(height + overflowHeight, MAX_FULL_HEIGHT),
    });
    await saveScreenshot('full');
    await page.setViewportSize({ width, height });
  }
}

async function saveContentVariants(page, saveScreenshot) {
  const viewport = page.viewportSize();
  await saveScreenshot('content');
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot('narrow');
  await page.setViewportSize(viewport);
  // A sheet closes when its window shrinks back from full height.
  if ((await page.getByRole('dialog').count()) === 0) {
    await saveFullHeight(page, saveScreenshot);
  }
  await page.context().setOffline(true);
  await saveScreenshot('offline');
}

test.use({ launchOptions: buildLaunchOptions(deployment) });

for (const { name, login, path, steps = [], request, list } of SCREENS) {
  test(name, async ({ page }) => {
    const { apiServer, demoIds } = deployment;
    const saveScreenshot = await createScreenshotWriter(page, name);
    const requestPath = list ?? request;
    const interceptor =
      requestPath &&
      (await interceptRequests(page, resolvePath(requestPath, demoIds), apiServer.port));
    if (login) {
      await signIn(page, login);
    }
    await page.goto(resolvePath(path, demoIds));
    await page.getByRole('main').first().waitFor();
    for (const runStep of steps) {
      await runStep(page);
    }

    if (interceptor) {
      await interceptor.waitForRequest();
      await saveScreenshot('loading');
      for (const state of list ? ['error', 'empty'] : ['error']) {
        await interceptor.setState(state);
        await saveScreenshot(state);
      }
      await interceptor.setState('content');
    }
    await saveContentVariants(page, saveScreenshot);
  });
}
