import { runWithClient } from '../../src/database/connection-pool';
import { PrivilegedDatabaseService } from '../../src/database/privileged-database.service';
import { executeTransaction } from '../../src/database/statements';
import { PhotoStorageService } from '../../src/photos/photo-storage.service';
import { DemoWriter } from './demo-writer';
import { insertCohosts } from './insert-cohosts';
import { insertConversations, insertReviews } from './insert-conversations';
import { insertProperties } from './insert-properties';
import { insertStaffData } from './insert-staff-data';

/** Loads the demo data in one transaction. A database that has any account is left as it is. */
export function loadDemoData(app) {
  return runWithClient(app.get(PrivilegedDatabaseService).pool, (client) =>
    executeTransaction(client, async () => {
      const writer = new DemoWriter(client);
      const users = await writer.queryRows('SELECT id FROM users LIMIT 1');
      if (users.length > 0) {
        return;
      }
      await insertCohosts(writer);
      await insertProperties(writer);
      await insertConversations(writer);
      await insertReviews(writer);
      await insertStaffData(writer);
      await writer.queryRows('SELECT refresh_reply_times($1)', [writer.cohostByKey.size]);
      await writer.writeQueuedPhotos(app.get(PhotoStorageService));
    }),
  );
}
