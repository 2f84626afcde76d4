import { executeStatement } from '../../src/database/statements';

/** Restores the freshly migrated state. One statement, so foreign keys are checked at its end. */
export async function resetDatabase(pool) {
  const tables = await executeStatement(
    pool,
    `SELECT tablename FROM pg_tables
     WHERE schemaname = 'public' AND tablename NOT IN ('pgmigrations', 'towns')`,
  );
  const deletions = tables.map(
    ({ tablename }) => `delete_${tablename} AS (DELETE FROM ${tablename})`,
  );
  await executeStatement(
    pool,
    `WITH ${deletions}
     UPDATE towns
     SET listing_count = NULL, avg_daily_rate = NULL, occupancy_pct = NULL, stats_source = NULL,
         stats_as_of = NULL
     WHERE stats_as_of IS NOT NULL`,
  );
}
