import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';

/** The columns of a NotificationDto. */
export const NOTIFICATION_COLUMNS =
  'id, kind, title, body, path, property_id, remind_at, created_at';

@Injectable()
@Dependencies(DatabaseService)
export class NotificationsRepository {
  constructor(database) {
    this.database = database;
  }

  listUnreadNotifications({ cursor, limit }) {
    return this.database.queryRows(
      `SELECT ${NOTIFICATION_COLUMNS}
       FROM notifications
       WHERE read_at IS NULL AND ($1::timestamptz IS NULL OR (created_at, id) < ($1, $2::uuid))
       ORDER BY created_at DESC, id DESC
       LIMIT $3`,
      [...decodeCursor(cursor, 2), limit + 1],
    );
  }

  async markNotificationsRead(path) {
    await this.database.queryRows(
      'UPDATE notifications SET read_at = now() WHERE path = $1 AND read_at IS NULL',
      [path],
    );
  }

  async savePushToken(token) {
    await this.database.queryRows('SELECT register_push_token($1)', [token]);
  }
}
