import which from 'which';
import { API_ORIGIN, WEB_ORIGIN } from './origins';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const { CHROMIUM_PATH } = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : COMMAND_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `No executable found among candidates=${candidates}. ` +
        'Install Chromium, or set CHROMIUM_PATH to the executable of Chromium or Chrome.',
    );
  }
  return executablePath;
}

const buildHostRule = (origin, { port }) => `MAP ${new URL(origin).host} 127.0.0.1:${port}`;

/** Playwright launch options for a browser that reaches one deployment. */
export function buildLaunchOptions({ apiServer, webServer }) {
  const hostRules = [buildHostRule(API_ORIGIN, apiServer), buildHostRule(WEB_ORIGIN, webServer)];
  return { executablePath: findChromium(), args: [`--host-resolver-rules=${hostRules}`] };
}
