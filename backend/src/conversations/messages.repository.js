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

  /** Returns undefined when the current user may not read the conversation. */
  async findLastSequence(conversationId) {
    const row = await this.database.queryRow(
      'SELECT last_sequence FROM own_conversations WHERE id = $1',
      [conversationId],
    );
    return row?.lastSequence;
  }

  /**
   * Sequences have no gaps, so a range selects `limit + 1` rows. LIMIT would read the whole
   * history, because PostgreSQL does not push it into a security barrier view.
   */
  listMessages(conversationId, lastSequence, { cursor, limit }) {
    const [cursorSequence] = decodeCursor(cursor, 1);
    return this.database.queryRows(
      `SELECT ${MESSAGE_COLUMNS} FROM conversation_messages AS message ${PITCH_JOIN}
       WHERE message.conversation_id = $1 AND sequence < $2 AND sequence >= $2 - $3::integer
       ORDER BY sequence DESC`,
      [conversationId, cursorSequence ?? lastSequence + 1, limit + 1],
    );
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
