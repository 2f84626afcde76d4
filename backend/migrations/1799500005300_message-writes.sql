CREATE FUNCTION create_conversation(property_id uuid, cohost_id uuid) RETURNS uuid
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT open_owner_conversation(property_id, cohost_id)
$$;

-- Returns the stored message. A repeated client id returns the first message, even when
-- the conversation has since become read-only.
CREATE FUNCTION send_message(target_conversation_id uuid, message_client_id text, message_body text)
RETURNS SETOF conversation_messages
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  sender conversation_participants := lock_own_conversation(target_conversation_id);
  stored_message messages;
  message_id uuid;
BEGIN
  SELECT * INTO stored_message FROM messages
  WHERE sender_id = sender.user_id AND client_id = message_client_id;
  IF stored_message.conversation_id = target_conversation_id THEN
    RETURN QUERY SELECT * FROM conversation_messages WHERE id = stored_message.id;
    RETURN;
  ELSIF FOUND THEN
    PERFORM raise_api_error(
      422, 'IDEMPOTENCY_KEY_INVALID',
      format('clientId=%s was first used in another conversation', message_client_id),
      'We couldn’t send that message. Please write it again.'
    );
  END IF;

  PERFORM assert_conversation_writable(target_conversation_id);
  -- The first message is a new request, which the co-host may have blocked in the meantime.
  IF sender.last_sequence = 0 THEN
    PERFORM open_owner_conversation(sender.property_id, sender.cohost_id);
  END IF;

  PERFORM enqueue_notification(
    sender.other_user_id, 'message', 'New message', 'Open Pinekey to read it and reply.',
    '/conversations/' || target_conversation_id, sender.property_id
  );
  message_id := append_message(target_conversation_id, 'text', message_body, message_client_id);
  RETURN QUERY SELECT * FROM conversation_messages WHERE id = message_id;
END
$$;

-- Marks the message and all earlier ones as read. The read position never moves backward.
CREATE FUNCTION mark_messages_read(target_conversation_id uuid, target_message_id uuid)
RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  reader conversation_participants := lock_own_conversation(target_conversation_id);
  message_sequence integer := (
    SELECT sequence FROM messages
    WHERE id = target_message_id AND conversation_id = target_conversation_id
  );
BEGIN
  IF message_sequence IS NULL THEN
    PERFORM raise_record_not_found('messageId');
  END IF;

  IF reader.role = 'owner' THEN
    UPDATE conversations SET owner_read_sequence = message_sequence
    WHERE id = target_conversation_id AND owner_read_sequence < message_sequence;
  ELSE
    UPDATE conversations SET cohost_read_sequence = message_sequence
    WHERE id = target_conversation_id AND cohost_read_sequence < message_sequence;
  END IF;

  IF (SELECT unread_count FROM own_conversations WHERE id = target_conversation_id) = 0 THEN
    UPDATE notifications SET read_at = now()
    WHERE user_id = reader.user_id
      AND path = '/conversations/' || target_conversation_id
      AND read_at IS NULL;
  END IF;
END
$$;

GRANT EXECUTE ON FUNCTION create_conversation, send_message, mark_messages_read TO pinekey_app;
