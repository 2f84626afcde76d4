import { DatabaseService } from '../../src/database/database.service';
import { createUser } from '../factories';
import { createApiClient } from '../support/api-client';
import { queryAsAdmin } from '../support/database';
import { testContext } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

function runWrite(user, callback) {
  const database = testContext.server.app.get(DatabaseService);
  return database.runAsUser(user.id, () => database.runInTransaction(() => callback(database)));
}

async function isDeletionBlocked() {
  const rows = await queryAsAdmin(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
  );
  return rows.length > 0;
}

describe('DELETE /me with a concurrent write', () => {
  it('refuses a write that was authenticated before the deletion', async () => {
    const user = await createUser();
    await createApiClient(user).delete('/me').expect(204);

    const write = runWrite(user, () => {});

    await expect(write).rejects.toThrow('The account was deleted');
  });

  it('waits for a write in progress and erases its result', async () => {
    const user = await createUser();
    let deletion;

    await runWrite(user, async (database) => {
      deletion = Promise.resolve(createApiClient(user).delete('/me').expect(204));
      await waitUntil(isDeletionBlocked);
      await database.queryRows(
        "INSERT INTO idempotency_keys (key, request_line) VALUES ('a', 'b')",
      );
    });
    await deletion;

    expect(await queryAsAdmin('SELECT key FROM idempotency_keys')).toEqual([]);
  });
});
