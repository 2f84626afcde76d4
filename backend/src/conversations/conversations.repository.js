import { Dependencies, Injectable } from '@nestjs/common';
import { CARD_COLUMNS } from '../cards/property-card.mapper';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';

const PREVIEW_LENGTH = 200;

const SUMMARY_COLUMNS = `
  conversation.id, conversation.property_id AS conversation_property_id, conversation.cohost_id,
  conversation.role, conversation.last_message_at, conversation.unread_count,
  details.other_party_name, details.other_party_logo_photo_id, details.is_other_party_deleted,
  details.property_label, details.is_private AS is_property_private, details.is_read_only,
  details.owner_shares_contact, details.cohost_shares_contact,
  message.id AS message_id, message.sequence, message.sender_role, message.kind, message.sent_at,
  left(message.body, ${PREVIEW_LENGTH}) AS body`;

// PostgreSQL pushes no join condition into a security barrier view. LATERAL with LIMIT turns the
// condition into a parameter, and therefore into an index lookup.
const SUMMARY_JOINS = `
  CROSS JOIN LATERAL (
    SELECT * FROM conversation_details WHERE id = conversation.id LIMIT 1
  ) AS details
  LEFT JOIN LATERAL (
    SELECT * FROM conversation_messages
    WHERE conversation_id = conversation.id AND sequence = conversation.last_sequence
    LIMIT 1
  ) AS message ON true`;

@Injectable()
@Dependencies(DatabaseService)
export class ConversationsRepository {
  constructor(database) {
    this.database = database;
  }

  /** The unread total shares the statement, so an empty page is one row without a conversation. */
  async listConversations({ cursor, limit }) {
    const rows = await this.database.queryRows(
      `WITH inbox AS (
         SELECT * FROM own_conversations
       ), page AS (
         SELECT * FROM inbox
         WHERE $1::timestamptz IS NULL OR (last_message_at, id) < ($1, $2::uuid)
         ORDER BY last_message_at DESC, id DESC
         LIMIT $3
       )
       SELECT total_unread_count, ${SUMMARY_COLUMNS}
       FROM (SELECT coalesce(sum(unread_count), 0) AS total_unread_count FROM inbox) AS counts
       LEFT JOIN (page AS conversation ${SUMMARY_JOINS}) ON true
       ORDER BY conversation.last_message_at DESC, conversation.id DESC`,
      [...decodeCursor(cursor, 2), limit + 1],
    );
    return { rows: rows.filter((row) => row.id), totalUnreadCount: rows[0].totalUnreadCount };
  }

  findConversation(conversationId) {
    return this.database.queryRow(
      `SELECT ${SUMMARY_COLUMNS}, ${CARD_COLUMNS},
              conversation.read_sequence, conversation.other_party_read_sequence,
              details.read_only_reason, details.block_id, details.is_revealed,
              details.other_revealed_cohost_name,
              conversation.role = 'cohost'
                AND NOT EXISTS (SELECT FROM get_pitch_refusal(conversation.property_id)) AS can_pitch
       FROM own_conversations AS conversation
       ${SUMMARY_JOINS}
       LEFT JOIN LATERAL (
         SELECT * FROM property_cards WHERE property_id = conversation.property_id LIMIT 1
       ) AS card ON true
       WHERE conversation.id = $1`,
      [conversationId],
    );
  }

  findDisclosures(conversationId) {
    return this.database.queryRow(
      'SELECT email, phone, owner_name, property_title FROM conversation_disclosures WHERE id = $1',
      [conversationId],
    );
  }

  createConversation({ propertyId, cohostId }) {
    return this.database.queryRow('SELECT create_conversation($1, $2) AS id', [
      propertyId,
      cohostId,
    ]);
  }

  async setContactSharing(conversationId, isShared) {
    await this.database.queryRows('SELECT set_contact_sharing($1, $2)', [conversationId, isShared]);
  }

  async setReveal(conversationId, isRevealed) {
    await this.database.queryRows('SELECT set_conversation_reveal($1, $2)', [
      conversationId,
      isRevealed,
    ]);
  }
}
