import { expect } from '@playwright/test';
import { API_ORIGIN } from '../support/origins';

const SERVER_ERROR = {
  statusCode: 500,
  reason: 'Something went wrong on our side. Please try again.',
};

const zeroCounts = (value) =>
  typeof value === 'number'
    ? 0
    : value && Object.fromEntries(Object.keys(value).map((key) => [key, 0]));

/** The same list response without items, and with its counts at zero. */
function toEmptyPage(page) {
  const counts = Object.entries(page)
    .filter(([key]) => /counts?$/i.test(key))
    .map(([key, value]) => [key, zeroCounts(value)]);
  return { ...page, ...Object.fromEntries(counts), items: [], nextCursor: null };
}

const RESPONDER_BY_STATE = {
  content: (route) => route.continue(),
  error: (route) => route.fulfill({ status: SERVER_ERROR.statusCode, json: SERVER_ERROR }),
  async empty(route, apiPort) {
    // Only Chromium resolves API_ORIGIN, and this request is sent from Node.
    const url = route.request().url().replace(API_ORIGIN, `http://127.0.0.1:${apiPort}`);
    const response = await route.fetch({ url });
    await route.fulfill({ json: toEmptyPage(await response.json()) });
  },
};

/**
 * Holds the GET requests for `requestPath`, which is the loading state. `setState` answers them,
 * and later ones, with an error, an empty list or the server's content.
 */
export async function interceptRequests(page, requestPath, apiPort) {
  const heldRoutes = [];
  let respond = (route) => heldRoutes.push(route);
  const isIntercepted = (url) => url.origin === API_ORIGIN && url.pathname === requestPath;
  await page.route(isIntercepted, (route) =>
    route.request().method() === 'GET' ? respond(route) : route.continue(),
  );

  async function setState(state) {
    respond = (route) => RESPONDER_BY_STATE[state](route, apiPort);
    const response = page.waitForResponse((candidate) => isIntercepted(new URL(candidate.url())));
    if (heldRoutes.length > 0) {
      await Promise.all(heldRoutes.splice(0).map(respond));
    } else {
      // The app refetches when it returns to the foreground, which costs far less than a reload.
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    }
    await response;
  }

  const waitForRequest = () =>
    expect.poll(() => heldRoutes.length, `GET ${requestPath}`).toBeGreaterThan(0);

  return { setState, waitForRequest };
}
