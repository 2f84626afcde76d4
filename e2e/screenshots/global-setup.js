import { findChromium } from '../support/chromium';
import { buildWebApp, WEB_BUILD_DIRECTORY } from '../support/npm-scripts';
import { startWebServer } from '../support/web-server';
import { findDemoIds } from './demo-ids';
import { startDemoServer } from './demo-server';

/** Starts the servers that all workers share, and returns the function that stops them. */
export default async function startDemoDeployment() {
  findChromium();
  if (!process.env.REUSE_WEB_BUILD) {
    await buildWebApp();
  }
  const webServer = await startWebServer(WEB_BUILD_DIRECTORY);
  const apiServer = await startDemoServer();
  const demoIds = await findDemoIds(apiServer.databaseUrl);
  process.env.DEMO_DEPLOYMENT = JSON.stringify({ apiServer, webServer, demoIds });

  return async () => {
    webServer.stop();
    await apiServer.stop();
  };
}
