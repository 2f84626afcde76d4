// Creates, migrates and drops databases for development, tests and the benchmark.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import pg from 'pg';
import { connectToDatabase } from '../src/database/verify-database';

const BACKEND_DIRECTORY = path.join(__dirname, '..');

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/pinekey';

/** The URL of another database on the development PostgreSQL server. */
export function buildDatabaseUrl(databaseName) {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one statement in the `postgres` maintenance database. */
export async function queryMaintenanceDatabase(sql, parameters) {
  const client = await connectToDatabase({ connectionString: buildDatabaseUrl('postgres') });
  const { rows } = await client.query(sql, parameters).finally(() => client.end());
  return rows;
}

export async function createDatabaseIfMissing(databaseName, templateName = 'template0') {
  const rows = await queryMaintenanceDatabase('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rows.length === 0) {
    await queryMaintenanceDatabase(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
       TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseName) {
  await queryMaintenanceDatabase(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}

/** node-pg-migrate is ESM-only, which Jest cannot load, so this runs its command line. */
export function migrateDatabase(databaseUrl) {
  const commandPath = require.resolve('node-pg-migrate/bin/node-pg-migrate');
  execFileSync(process.execPath, [commandPath, 'up', '--no-verbose'], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
