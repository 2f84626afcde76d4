-- Internal: one row for each party who may read a conversation.
-- An owner's empty conversation discloses nothing until its first message.
CREATE VIEW conversation_participants AS
SELECT conversation.*, party.*
FROM conversations AS conversation
JOIN cohost_profiles AS cohost ON cohost.id = conversation.cohost_id
CROSS JOIN LATERAL (
  VALUES
    ('owner', conversation.owner_id, cohost.user_id, owner_read_sequence, cohost_read_sequence),
    ('cohost', cohost.user_id, conversation.owner_id, cohost_read_sequence, owner_read_sequence)
) AS party (role, user_id, other_user_id, read_sequence, other_party_read_sequence)
WHERE party.role = 'owner' OR conversation.last_sequence > 0;

CREATE VIEW own_conversations WITH (security_barrier) AS
SELECT
  id, property_id, cohost_id, role, last_sequence, last_message_at, read_sequence,
  other_party_read_sequence,
  (
    SELECT count(*) FROM messages
    WHERE conversation_id = participant.id
      AND sequence > participant.read_sequence
      AND sender_role <> participant.role
  ) AS unread_count
FROM conversation_participants AS participant
WHERE user_id = (SELECT current_user_id())
  -- Implied by the condition on user_id, which cannot use an index.
  AND (owner_id = (SELECT current_user_id()) OR cohost_id = (SELECT current_cohost_id()));

GRANT SELECT ON own_conversations TO pinekey_app;

-- Internal: each message as each party may see it.
CREATE VIEW participant_messages AS
SELECT
  participant.user_id,
  message.id, message.conversation_id, message.sequence, message.sender_role, message.kind,
  message.body, message.sent_at,
  CASE WHEN message.sender_role = participant.role THEN message.client_id END AS client_id,
  participant.role AS viewer_role,
  pitch,
  message.quote_request_id,
  CASE WHEN message.kind = 'quote_request' THEN
    (SELECT note FROM quote_requests WHERE id = message.quote_request_id)
  END AS quote_request_note
FROM messages AS message
JOIN conversation_participants AS participant ON participant.id = message.conversation_id
LEFT JOIN pitches AS pitch ON pitch.id = message.pitch_id;

CREATE VIEW conversation_messages WITH (security_barrier) AS
SELECT
  id, conversation_id, sequence, sender_role, kind, body, sent_at, client_id, viewer_role, pitch,
  quote_request_id, quote_request_note
FROM participant_messages
WHERE user_id = (SELECT current_user_id());

GRANT SELECT ON conversation_messages TO pinekey_app;
