import pino from 'pino';
import { parseEnvironment } from '../src/config/environment';
import { exitWithError } from '../src/config/startup-error';
import { createApplication } from '../src/create-application';
import { createDatabaseIfMissing, migrateDatabase } from './database-admin';
import { loadDemoData } from './demo/load-demo-data';
import { addDevelopmentDefaults } from './development-environment';
import { DEVELOPMENT_SERVICES } from './development-services';

// The terminal is shared with Expo's QR code, so only warnings and errors are printed.
const logStream = {
  write(line) {
    const { level, msg, err } = JSON.parse(line);
    if (level >= pino.levels.values.warn) {
      console.error(err?.stack ?? msg);
    }
  },
};

async function startDevelopmentServer() {
  const config = parseEnvironment(addDevelopmentDefaults(process.env));
  await createDatabaseIfMissing(decodeURIComponent(new URL(config.DATABASE_URL).pathname.slice(1)));
  migrateDatabase(config.DATABASE_URL);

  const app = await createApplication({
    config,
    externalServices: DEVELOPMENT_SERVICES,
    logStream,
  });
  await loadDemoData(app);
  await app.listen(config.PORT, config.LISTEN_ADDRESS);
  console.log(`Pinekey server: ${config.PUBLIC_URL} (API reference at /docs)`);
}

startDevelopmentServer().catch(exitWithError);
