-- Internal: locks a conversation of the current user and returns that user's participant row.
-- The property row comes first, so a concurrent hide or deletion is either complete or waits.
CREATE FUNCTION lock_own_conversation(target_conversation_id uuid)
RETURNS conversation_participants
LANGUAGE plpgsql AS $$
DECLARE
  participant conversation_participants;
BEGIN
  SELECT * INTO participant FROM conversation_participants
  WHERE id = target_conversation_id AND user_id = current_user_id();
  IF NOT FOUND THEN
    PERFORM raise_record_not_found('conversationId');
  END IF;

  PERFORM FROM properties WHERE id = participant.property_id FOR NO KEY UPDATE;
  PERFORM FROM conversations WHERE id = participant.id FOR NO KEY UPDATE;
  RETURN participant;
END
$$;

-- Internal: the caller holds the locks of lock_own_conversation.
CREATE FUNCTION assert_conversation_writable(target_conversation_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF (SELECT is_read_only FROM conversation_states WHERE id = target_conversation_id) THEN
    PERFORM raise_api_error(
      422, 'CONVERSATION_READ_ONLY',
      format('conversationId=%s is read-only', target_conversation_id),
      (SELECT read_only_reason FROM conversation_details WHERE id = target_conversation_id)
    );
  END IF;
END
$$;
