import { parseEnvironment } from '../../src/config/environment';
import { createApplication } from '../../src/create-application';
import { PRODUCTION_SERVICES } from '../../src/production-services';
import { TEST_DATABASE_URL } from './database';

export const TEST_PUBLIC_URL = 'http://127.0.0.1';

/**
 * What test-lifecycle.js starts for each test file.
 *
 * @type {{ server: { app: object, url: string }, smtpServer: object, storageDirectory: string,
 *   logLines: string[] }}
 */
export const testContext = { logLines: [] };

export const buildTestEnvironment = (overrides) => ({
  DATABASE_URL: TEST_DATABASE_URL,
  PUBLIC_URL: TEST_PUBLIC_URL,
  SMTP_URL: testContext.smtpServer.url,
  MAIL_FROM: 'Pinekey <hello@pinekey.example>',
  SIGNING_SECRET: 'test-signing-secret-of-32-characters',
  STORAGE_DIRECTORY: testContext.storageDirectory,
  RATE_LIMIT_PER_MINUTE: '1000000',
  ...overrides,
});

/**
 * Starts a server on the test database, with the production services unless `externalServices`
 * replaces them. The scheduler is off by default, and a test calls a job directly.
 */
export async function startTestServer({
  environment,
  externalServices = [],
  isSchedulerEnabled = false,
} = {}) {
  const app = await createApplication({
    config: parseEnvironment(buildTestEnvironment(environment)),
    externalServices: [...PRODUCTION_SERVICES, ...externalServices],
    logStream: { write: (line) => testContext.logLines.push(line) },
    isSchedulerEnabled,
  });
  await app.listen(0, '127.0.0.1');
  return { app, url: await app.getUrl() };
}
