import { startProductionServer } from '../../backend/benchmark/production-server';
import {
  buildDatabaseUrl,
  createDatabaseIfMissing,
  dropDatabase,
  migrateDatabase,
} from '../../backend/dev/database-admin';
import { WEB_BUILD_DIRECTORY } from './npm-scripts';
import { API_ORIGIN, WEB_ORIGIN } from './origins';
import { startWebServer } from './web-server';

/**
 * Runs the production builds on a new, empty database for the duration of `callback`, which
 * receives `{ databaseUrl, apiServer, webServer }`.
 */
export async function runWithDeployment(callback) {
  const databaseName = `pinekey_e2e_${process.pid}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  let apiServer;
  let webServer;
  await createDatabaseIfMissing(databaseName);
  try {
    migrateDatabase(databaseUrl);
    apiServer = await startProductionServer(databaseUrl, {
      PUBLIC_URL: API_ORIGIN,
      CORS_ORIGINS: WEB_ORIGIN,
    });
    webServer = await startWebServer(WEB_BUILD_DIRECTORY);
    await callback({ databaseUrl, apiServer, webServer });
  } finally {
    webServer?.stop();
    await apiServer?.stop();
    await dropDatabase(databaseName);
  }
}
