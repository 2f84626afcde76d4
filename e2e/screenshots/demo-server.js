import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startChildServer } from '../../backend/benchmark/child-server';
import { buildDatabaseUrl, dropDatabase } from '../../backend/dev/database-admin';
import { API_ORIGIN, WEB_ORIGIN } from '../support/origins';

/** Runs the development server on loopback, with demo data in a database that `stop` drops. */
export async function startDemoServer() {
  const databaseName = `pinekey_screenshots_${process.pid}`;
  const databaseUrl = buildDatabaseUrl(databaseName);
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'pinekey-screenshots-'));
  const server = await startChildServer({
    command: [process.execPath, '--require', '@babel/register', 'dev/main.js'],
    cwd: path.join(__dirname, '../../backend'),
    environment: {
      NODE_ENV: 'development',
      LISTEN_ADDRESS: '127.0.0.1',
      DATABASE_URL: databaseUrl,
      PUBLIC_URL: API_ORIGIN,
      CORS_ORIGINS: WEB_ORIGIN,
      STORAGE_DIRECTORY: storageDirectory,
      RATE_LIMIT_PER_MINUTE: 100_000,
    },
    readinessRequest: { path: '/health' },
  });

  async function stop() {
    await server.stop();
    await Promise.all([dropDatabase(databaseName), rm(storageDirectory, { recursive: true })]);
  }
  return { port: server.port, databaseUrl, stop };
}
