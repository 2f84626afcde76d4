import { Dependencies, Injectable } from '@nestjs/common';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';

/** Maps a proven e-mail address or platform identity to a user id. */
@Injectable()
@Dependencies(PrivilegedDatabaseService)
export class IdentitiesRepository {
  constructor(privilegedDatabase) {
    this.privilegedDatabase = privilegedDatabase;
  }

  async findOrCreateUserId(email) {
    // DO NOTHING would return no row for an existing user.
    const user = await this.privilegedDatabase.queryRow(
      `INSERT INTO users (email) VALUES (lower($1))
       ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id`,
      [email],
    );
    return user.id;
  }

  async findLinkedUserId(provider, authId) {
    const identity = await this.privilegedDatabase.queryRow(
      'SELECT user_id FROM user_identities WHERE provider = $1 AND auth_id = $2',
      [provider, authId],
    );
    return identity?.userId;
  }

  /** Links the identity to the account for `email`, creating it if needed, and returns its id. */
  linkIdentity(provider, { authId, email }) {
    return this.privilegedDatabase.runInTransaction(async () => {
      const userId = await this.findOrCreateUserId(email);
      await this.privilegedDatabase.queryRows(
        `INSERT INTO user_identities (provider, auth_id, user_id) VALUES ($1, $2, $3)
         ON CONFLICT DO NOTHING`,
        [provider, authId, userId],
      );
      return userId;
    });
  }

  async setMissingDisplayName(userId, displayName) {
    await this.privilegedDatabase.queryRows(
      `UPDATE users SET display_name = $2
       WHERE id = $1 AND display_name IS NULL AND deleted_at IS NULL`,
      [userId, displayName],
    );
  }
}
