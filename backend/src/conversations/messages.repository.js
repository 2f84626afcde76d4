import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { PrivilegedDatabaseService } from '../database/privileged-database.service';
import { PITCH_COLUMNS } from '../pitches/pitch.mapper';

const MESSAGE_COLUMNS = `
  message.id AS message_id, message.conversation_id, message.sequence, message.sender_role,
  message.kind, message.body, message.sent_at, message.client_id, message.viewer_role,
  message.quote_request_id, message.quote_request_note, ${PITCH_COLUMNS}`;
const PITCH_JOIN = 'CROSS JOIN LATERAL (SELECT (message.pitch).*) AS pitch';

@Injectable()
@Dependencies(DatabaseService, PrivilegedDatabaseService)
export class MessagesRepository {
  constructor(database, privilegedDatabase) {
    this.database = database;
    this.privilegedDatabase = privilegedDatabase;
  }

  /**
   * Returns undefined when the current user may not read the conversation.
   *
   * Sequences have no gaps, so a range selects `limit + 1` rows. ORDER BY with LIMIT would read the
   * whole history, because PostgreSQL does not push them into a security barrier view.
   */
  async listMessages(conversationId, { cursor, maxSequence, limit }) {
    const rows = await this.database.queryRows(
      `SELECT ${MESSAGE_COLUMNS}
       FROM (
         SELECT coalesce($2, least(last_sequence, $3) + 1) AS end_sequence
         FROM own_conversations WHERE id = $1
       ) AS page
       LEFT JOIN LATERAL (
         SELECT * FROM conversation_messages
         WHERE conversation_id = $1
           AND sequence < end_sequence AND sequence >= end_sequence - $4::integer
         LIMIT $4
       ) AS message ON true
       ${PITCH_JOIN}
       ORDER BY sequence DESC`,
      [conversationId, ...decodeCursor(cursor, 1), maxSequence, limit + 1],
    );
    return rows.length > 0 ? rows.filter((row) => row.messageId) : undefined;
  }

  /** For socket delivery, which runs outside any request. */
  findMessageForRecipient(messageId, recipientId) {
    return this.privilegedDatabase.queryRow(
      `SELECT ${MESSAGE_COLUMNS} FROM participant_messages AS message ${PITCH_JOIN}
       WHERE message.id = $1 AND message.user_id = $2`,
      [messageId, recipientId],
    );
  }

  insertMessage({ conversationId, clientId, body }) {
    return this.database.queryRow(
      `SELECT ${MESSAGE_COLUMNS} FROM send_message($1, $2, $3) AS message ${PITCH_JOIN}`,
      [conversationId, clientId, body],
    );
  }

  async markRead({ conversationId, messageId }) {
    await this.database.queryRows('SELECT mark_messages_read($1, $2)', [conversationId, messageId]);
  }
}
