import { createApiClient } from '../support/api-client';
import { findClosedPort } from '../support/closed-port';
import { queryAsAdmin, TEST_DATABASE_URL } from '../support/database';
import { runEntryPoint } from '../support/entry-point';
import { waitUntil } from '../support/wait-until';

const APPLICATION_NAMES = ['first-server', 'second-server'];
const STARTUP_TIMEOUT_MS = 120_000;

export async function startServerProcess(applicationName) {
  const port = await findClosedPort();
  const databaseUrl = new URL(TEST_DATABASE_URL);
  databaseUrl.searchParams.set('application_name', applicationName);
  const execution = runEntryPoint('main.js', {
    environment: { DATABASE_URL: databaseUrl.href, LISTEN_ADDRESS: '127.0.0.1', PORT: port },
  });
  return {
    applicationName,
    url: `http://127.0.0.1:${port}`,
    process: execution.child,
    termination: execution.catch((error) => error),
  };
}

const isHealthy = (server) =>
  createApiClient(null, server)
    .get('/health')
    .then(
      (response) => response.ok,
      () => false,
    );

/** Returns an array that holds two running production processes during each test of the block. */
export function setUpServerProcesses() {
  const servers = [];

  beforeEach(async () => {
    for (const [index, applicationName] of APPLICATION_NAMES.entries()) {
      if (!servers[index] || servers[index].process.killed) {
        servers[index]?.process.kill('SIGKILL');
        servers[index] = await startServerProcess(applicationName);
      }
    }
    await Promise.all(
      servers.map((server) => waitUntil(() => isHealthy(server), STARTUP_TIMEOUT_MS)),
    );
  }, STARTUP_TIMEOUT_MS);

  afterAll(async () => {
    servers.forEach((server) => server.process.kill('SIGKILL'));
    await Promise.all(servers.map((server) => server.termination));
  });

  return servers;
}

/** Terminates every connection that the two processes have to the test database. */
export const dropDatabaseConnections = () =>
  queryAsAdmin(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = ANY ($1)`,
    [APPLICATION_NAMES],
  );
