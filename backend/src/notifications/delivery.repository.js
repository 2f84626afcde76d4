import { Dependencies, Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';
import { NOTIFICATION_COLUMNS } from './notifications.repository';

// With a delay that starts at five minutes and doubles, the last attempt is after about two days.
const MAX_EMAIL_ATTEMPT_COUNT = 10;
// The device schedules each reminder itself, so a reminder has no e-mail fallback.
const EMAIL_PENDING_CONDITION =
  "read_at IS NULL AND kind <> 'reminder' AND email_due_at IS NOT NULL";

/** SQL for the scheduled jobs. */
@Injectable()
@Dependencies(PrivilegedDatabaseService)
export class DeliveryRepository {
  constructor(privilegedDatabase) {
    this.privilegedDatabase = privilegedDatabase;
  }

  async enqueueDueReminders(batchSize) {
    await this.privilegedDatabase.queryRows('SELECT enqueue_due_reminders($1)', [batchSize]);
  }

  claimPushes(batchSize) {
    return this.privilegedDatabase.queryRows(
      `WITH batch AS (
         SELECT id FROM notifications
         WHERE pushed_at IS NULL AND read_at IS NULL
         ORDER BY created_at
         LIMIT $1
         FOR UPDATE SKIP LOCKED
       ), claimed AS (
         UPDATE notifications SET pushed_at = now()
         WHERE id IN (SELECT id FROM batch)
         RETURNING user_id, ${NOTIFICATION_COLUMNS}
       )
       SELECT * FROM claimed ORDER BY created_at`,
      [batchSize],
    );
  }

  /** Every server process emits the event to the user's sockets once the transaction commits. */
  async publishPushEvent(userId, payload) {
    await this.privilegedDatabase.queryRows(
      "SELECT publish_conversation_event('notification:new', $1, $2)",
      [userId, JSON.stringify(payload)],
    );
  }

  /**
   * Returns one row per recipient. The claim also schedules the retry, so a crash loses nothing.
   * Once one notification is due, the recipient's newer ones join its digest, which limits a busy
   * conversation to one e-mail every ten minutes.
   */
  claimDigests(batchSize) {
    return this.privilegedDatabase.queryRows(
      `WITH recipient AS (
         SELECT users.id, email, disabled_notification_kinds
         FROM notifications
         JOIN users ON users.id = notifications.user_id
         WHERE ${EMAIL_PENDING_CONDITION} AND email_due_at <= now() AND deleted_at IS NULL
         ORDER BY email_due_at
         LIMIT $1
         FOR NO KEY UPDATE OF users SKIP LOCKED
       ), claimed AS (
         UPDATE notifications
         SET email_attempt_count = email_attempt_count + 1,
             email_due_at = CASE
               WHEN email_attempt_count + 1 < $2
                 THEN now() + interval '5 minutes' * 2 ^ email_attempt_count
             END
         FROM recipient
         WHERE user_id = recipient.id AND ${EMAIL_PENDING_CONDITION}
           AND (email_due_at <= now() OR email_attempt_count = 0)
         RETURNING notifications.id, email, title, body, created_at,
           kind <> ALL (disabled_notification_kinds) AS is_enabled
       )
       SELECT email, array_agg(id) AS notification_ids,
         json_agg(json_build_object('title', title, 'body', body) ORDER BY created_at)
           FILTER (WHERE is_enabled) AS enabled_notifications
       FROM claimed
       GROUP BY email`,
      [batchSize, MAX_EMAIL_ATTEMPT_COUNT],
    );
  }

  async completeDigest(notificationIds) {
    await this.privilegedDatabase.queryRows(
      'UPDATE notifications SET email_due_at = NULL WHERE id = ANY ($1)',
      [notificationIds],
    );
  }

  @Cron(CronExpression.EVERY_DAY_AT_4AM)
  async deleteExpiredNotifications() {
    await this.privilegedDatabase.queryRows(
      "DELETE FROM notifications WHERE created_at < now() - interval '30 days'",
    );
  }
}
