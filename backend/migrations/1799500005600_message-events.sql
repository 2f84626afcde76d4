-- Internal. Every server process listens on this channel and emits to its own sockets.
-- PostgreSQL delivers a notification only after its transaction commits, in commit order.
CREATE FUNCTION publish_conversation_event(event_name text, recipient_id uuid, payload json)
RETURNS void
LANGUAGE sql AS $$
  SELECT pg_notify(
    'conversation_events',
    json_build_object('eventName', event_name, 'userId', recipient_id, 'payload', payload)::text
  )
$$;

-- The payload is the id only: the server reads the message as each recipient.
CREATE FUNCTION publish_new_message() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_conversation_event('message:new', user_id, json_build_object('messageId', NEW.id))
  FROM conversation_participants
  WHERE id = NEW.conversation_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER publish_new_message AFTER INSERT ON messages
  FOR EACH ROW EXECUTE FUNCTION publish_new_message();

-- The trigger's argument is the role of the reader.
CREATE FUNCTION publish_read_receipt() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_conversation_event('read', recipient_id, json_build_object(
    'conversationId', reader.id, 'messageId', message.id, 'sequence', message.sequence,
    'readerRole', reader.role
  ))
  FROM conversation_participants AS reader
  JOIN messages AS message
    ON message.conversation_id = reader.id AND message.sequence = reader.read_sequence
  CROSS JOIN unnest(ARRAY[reader.user_id, reader.other_user_id]) AS recipient_id
  WHERE reader.id = NEW.id AND reader.role = TG_ARGV[0];
  RETURN NULL;
END
$$;
CREATE TRIGGER publish_owner_read_receipt AFTER UPDATE OF owner_read_sequence ON conversations
  FOR EACH ROW EXECUTE FUNCTION publish_read_receipt('owner');
CREATE TRIGGER publish_cohost_read_receipt AFTER UPDATE OF cohost_read_sequence ON conversations
  FOR EACH ROW EXECUTE FUNCTION publish_read_receipt('cohost');
