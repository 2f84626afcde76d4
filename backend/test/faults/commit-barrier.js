// Blocks transactions inside COMMIT, where a fault leaves the caller without their outcome.
import { connectToDatabase } from '../../src/database/verify-database';
import { queryAsAdmin, TEST_DATABASE_URL } from '../support/database';
import { waitUntil } from '../support/wait-until';

const LOCK_KEY = "hashtext('commit_barrier')";
const TRIGGER_EVENTS = [
  'INSERT ON messages',
  'INSERT ON idempotency_keys',
  'UPDATE OF pushed_at ON notifications',
];

export function setUpCommitBarrier() {
  beforeAll(async () => {
    await queryAsAdmin(
      `CREATE FUNCTION wait_at_commit_barrier() RETURNS trigger LANGUAGE plpgsql AS
       $$ BEGIN PERFORM pg_advisory_xact_lock_shared(${LOCK_KEY}); RETURN NULL; END $$`,
    );
    for (const triggerEvent of TRIGGER_EVENTS) {
      await queryAsAdmin(
        `CREATE CONSTRAINT TRIGGER wait_at_commit_barrier AFTER ${triggerEvent}
         INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION wait_at_commit_barrier()`,
      );
    }
  });

  afterAll(() => queryAsAdmin('DROP FUNCTION wait_at_commit_barrier CASCADE'));
}

async function countBlockedCommits({ applicationName }) {
  const rows = await queryAsAdmin(
    `SELECT FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = $1 AND wait_event = 'advisory'`,
    [applicationName],
  );
  return rows.length;
}

/** Runs `callback` while `commitCount` transactions of `server` are committing. */
export async function runDuringCommits(server, commitCount, callback) {
  const client = await connectToDatabase({ connectionString: TEST_DATABASE_URL });
  try {
    await client.query(`SELECT pg_advisory_lock(${LOCK_KEY})`);
    await waitUntil(async () => (await countBlockedCommits(server)) >= commitCount);
    await callback();
  } finally {
    await client.end();
  }
}
