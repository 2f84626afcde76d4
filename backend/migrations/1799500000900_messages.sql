-- No grant: a co-host must never select sender_id.
-- A pitch or quote request message has an empty body; its text is in the referenced row.
CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  sequence integer NOT NULL, -- gapless within a conversation, in commit order
  sender_id uuid NOT NULL REFERENCES users,
  sender_role text NOT NULL CHECK (sender_role IN ('owner', 'cohost')),
  client_id text,
  kind text NOT NULL CHECK (kind IN ('text', 'pitch', 'quote_request')),
  body text NOT NULL CHECK (char_length(body) <= 4000),
  pitch_id uuid REFERENCES pitches,
  quote_request_id uuid REFERENCES quote_requests,
  sent_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (conversation_id, sequence),
  UNIQUE (sender_id, client_id),
  CHECK ((kind = 'pitch') = (pitch_id IS NOT NULL)),
  CHECK ((kind = 'quote_request') = (quote_request_id IS NOT NULL))
);
ALTER TABLE messages ENABLE ROW LEVEL SECURITY;

-- Internal: the caller has checked that both parties may talk about the property.
CREATE FUNCTION find_or_create_conversation(target_property_id uuid, target_cohost_id uuid)
RETURNS uuid
LANGUAGE sql AS $$
  INSERT INTO conversations (property_id, owner_id, cohost_id)
  SELECT id, owner_id, target_cohost_id FROM properties WHERE id = target_property_id
  ON CONFLICT (property_id, cohost_id) DO NOTHING;

  SELECT id FROM conversations
  WHERE property_id = target_property_id AND cohost_id = target_cohost_id;
$$;

-- Internal: stores a message from the current user and returns its id.
-- The lock on the conversation row serializes concurrent senders.
CREATE FUNCTION append_message(
  conversation_id uuid,
  kind text,
  body text DEFAULT '',
  client_id text DEFAULT NULL,
  pitch_id uuid DEFAULT NULL,
  quote_request_id uuid DEFAULT NULL
) RETURNS uuid
LANGUAGE plpgsql AS $$
DECLARE
  conversation conversations;
  message_id uuid;
BEGIN
  UPDATE conversations
  SET last_sequence = last_sequence + 1, last_message_at = clock_timestamp()
  WHERE id = conversation_id
  RETURNING * INTO STRICT conversation;

  INSERT INTO messages (
    conversation_id, sequence, sender_id, sender_role, client_id, kind, body,
    pitch_id, quote_request_id, sent_at
  ) VALUES (
    conversation.id, conversation.last_sequence, current_user_id(),
    CASE WHEN conversation.owner_id = current_user_id() THEN 'owner' ELSE 'cohost' END,
    client_id, kind, body, pitch_id, quote_request_id, conversation.last_message_at
  ) RETURNING id INTO message_id;

  RETURN message_id;
END
$$;
