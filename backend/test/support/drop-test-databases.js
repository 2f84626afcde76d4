import { dropDatabase, queryMaintenanceDatabase } from '../../dev/database-admin';

/** Jest's global teardown. */
export default async function dropTestDatabases() {
  const rows = await queryMaintenanceDatabase(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1)',
    [process.env.TEST_TEMPLATE_DATABASE],
  );
  await Promise.all(rows.map((row) => dropDatabase(row.datname)));
}
