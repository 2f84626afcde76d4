import { buildDatabaseUrl, createDatabaseIfMissing } from '../../dev/database-admin';
import { insertTableRow, toSnakeCase } from '../../dev/insert-row';
import { APPLICATION_ROLE, createPool, runWithClient } from '../../src/database/connection-pool';
import { executeStatement, executeTransaction } from '../../src/database/statements';

const { TEST_TEMPLATE_DATABASE, JEST_WORKER_ID } = process.env;
const DATABASE_NAME = `${TEST_TEMPLATE_DATABASE}_${JEST_WORKER_ID}`;

export const TEST_DATABASE_URL = buildDatabaseUrl(DATABASE_NAME);

const pool = createPool({ connectionString: TEST_DATABASE_URL, max: 4 });

export const createTestDatabase = () =>
  createDatabaseIfMissing(DATABASE_NAME, TEST_TEMPLATE_DATABASE);
export const closeTestDatabase = () => pool.end();

/** Runs SQL with the login's own rights, to arrange or inspect rows. */
export const queryAsAdmin = (sql, parameters) => executeStatement(pool, sql, parameters);

/** Runs SQL as the restricted role, for an account from a factory or, with null, a visitor. */
export function queryAsUser(account, sql, parameters) {
  return runWithClient(pool, (client) =>
    executeTransaction(client, async () => {
      await executeStatement(
        client,
        "SELECT set_config('role', $1, true), set_config('app.user_id', $2, true)",
        [APPLICATION_ROLE, account?.userId ?? ''],
      );
      return executeStatement(client, sql, parameters);
    }),
  );
}

export const insertRow = (tableName, values) => insertTableRow(pool, tableName, values);

export async function updateRow(tableName, id, values) {
  const assignments = Object.keys(values).map(
    (key, index) => `${toSnakeCase(key)} = $${index + 2}`,
  );
  await queryAsAdmin(`UPDATE ${tableName} SET ${assignments} WHERE id = $1`, [
    id,
    ...Object.values(values),
  ]);
}

/** Restores the freshly migrated state. One statement, so foreign keys are checked at its end. */
export async function resetTestDatabase() {
  const tables = await queryAsAdmin(
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT IN ('pgmigrations', 'towns')`,
  );
  const deletions = tables.map(
    ({ tablename }) => `delete_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await queryAsAdmin(
    `WITH ${deletions}
     UPDATE towns
     SET listing_count = NULL, avg_daily_rate = NULL, occupancy_pct = NULL, stats_source = NULL,
         stats_as_of = NULL
     WHERE stats_as_of IS NOT NULL`,
  );
}
