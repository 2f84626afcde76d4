import { buildDatabaseUrl, createDatabaseIfMissing } from '../../dev/database-admin';
import { insertTableRow, toSnakeCase } from '../../dev/insert-row';
import { APPLICATION_ROLE, createPool, runWithClient } from '../../src/database/connection-pool';
import { executeStatement, executeTransaction } from '../../src/database/statements';
import { resetDatabase } from './reset-database';

const { TEST_TEMPLATE_DATABASE, JEST_WORKER_ID } = process.env;
const DATABASE_NAME = `${TEST_TEMPLATE_DATABASE}_${JEST_WORKER_ID}`;

export const TEST_DATABASE_URL = buildDatabaseUrl(DATABASE_NAME);

const pool = createPool({ connectionString: TEST_DATABASE_URL, max: 4 });

export const createTestDatabase = () =>
  createDatabaseIfMissing(DATABASE_NAME, TEST_TEMPLATE_DATABASE);
export const resetTestDatabase = () => resetDatabase(pool);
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
