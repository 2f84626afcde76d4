import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

@Injectable()
@Dependencies(DatabaseService)
export class UsersRepository {
  constructor(database) {
    this.database = database;
  }

  findCurrentUser() {
    return this.database.queryRow(
      `SELECT users.id, email, display_name, phone, roles, is_staff, disabled_notification_kinds,
              users.created_at, cohost.id AS cohost_id, cohost.status AS cohost_status,
              (SELECT auth_id FROM user_identities ORDER BY created_at LIMIT 1) AS auth_id
       FROM users LEFT JOIN cohost_profiles AS cohost ON cohost.user_id = users.id
       WHERE users.id = current_user_id()`,
    );
  }

  lockSettings() {
    return this.database.queryRow(
      `SELECT display_name, phone, roles, disabled_notification_kinds
       FROM users WHERE id = current_user_id() FOR NO KEY UPDATE`,
    );
  }

  async updateSettings({ displayName, phone, roles, disabledNotificationKinds }) {
    await this.database.queryRows(
      `UPDATE users SET display_name = $1, phone = $2, roles = $3, disabled_notification_kinds = $4
       WHERE id = current_user_id()`,
      [displayName, phone, roles, disabledNotificationKinds],
    );
  }

  /** Returns the ids of the deleted photos. */
  async deleteCurrentUser() {
    const rows = await this.database.queryRows('SELECT delete_account() AS photo_id');
    return rows.map((row) => row.photoId);
  }
}
