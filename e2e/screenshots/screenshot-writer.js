import { rm } from 'node:fs/promises';
import path from 'node:path';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../output/screenshots');
const IDLE_DURATION_MS = 350;

/** Runs in the page. Resolves once the DOM has stopped changing and its images have loaded. */
async function waitForIdleDocument(idleDurationMs) {
  await new Promise((resolve) => {
    let timer = setTimeout(resolve, idleDurationMs);
    new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(resolve, idleDurationMs);
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  const requestedImages = [...document.images].filter((image) => image.currentSrc);
  await Promise.allSettled(requestedImages.map((image) => image.decode()));
}

/** Empties the directory of `screenName`, and returns a function that saves one state into it. */
export async function createScreenshotWriter(page, screenName) {
  const directory = path.join(OUTPUT_DIRECTORY, screenName);
  await rm(directory, { recursive: true, force: true });

  return async function saveScreenshot(state) {
    if (state !== 'loading') {
      await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    }
    await page.evaluate(waitForIdleDocument, IDLE_DURATION_MS);
    await page.screenshot({ path: path.join(directory, `${state}.png`), animations: 'disabled' });
  };
}
