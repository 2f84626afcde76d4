-- Internal: locks the property and the conversation, checks that the current user has
-- caller_role in the pitch, and sets the status of the pitch if it is still open.
CREATE FUNCTION transition_pitch(pitch_id uuid, caller_role text, new_status text) RETURNS pitches
LANGUAGE plpgsql AS $$
DECLARE
  pitch pitches;
BEGIN
  SELECT * INTO pitch FROM pitches
  WHERE id = pitch_id AND CASE caller_role
    WHEN 'owner' THEN property_id IN (SELECT id FROM own_properties)
    WHEN 'cohost' THEN cohost_id = current_cohost_id()
  END;
  IF NOT FOUND THEN
    PERFORM raise_record_not_found('pitchId');
  END IF;

  PERFORM FROM properties WHERE id = pitch.property_id FOR NO KEY UPDATE;
  PERFORM FROM conversations WHERE id = pitch.conversation_id FOR NO KEY UPDATE;

  UPDATE pitches SET status = new_status, ended_at = CASE WHEN new_status <> 'read' THEN now() END
  WHERE id = pitch_id AND is_open
  RETURNING * INTO pitch;
  IF NOT FOUND THEN
    PERFORM raise_api_error(
      422, 'INVALID_STATUS_TRANSITION', format('status=%s requires an open pitch', new_status),
      'This pitch is no longer open.'
    );
  END IF;
  RETURN pitch;
END
$$;

-- Internal: a tap on the notification opens the conversation.
CREATE FUNCTION notify_conversation_cohost(conversation_id uuid, kind text, title text, body text)
RETURNS void
LANGUAGE sql AS $$
  SELECT enqueue_notification(
    cohost.user_id, kind, title, body, '/conversations/' || conversation.id, conversation.property_id
  )
  FROM conversations AS conversation
  JOIN cohost_profiles AS cohost ON cohost.id = conversation.cohost_id
  WHERE conversation.id = conversation_id
$$;

CREATE FUNCTION mark_pitch_read(pitch_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM transition_pitch(pitch_id, 'owner', 'read');
END
$$;

CREATE FUNCTION withdraw_pitch(pitch_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  pitch pitches := transition_pitch(pitch_id, 'cohost', 'withdrawn');
BEGIN
  UPDATE leads SET stage = 'new'
  WHERE cohost_id = pitch.cohost_id AND property_id = pitch.property_id AND stage = 'pitched';
END
$$;

CREATE FUNCTION decline_pitch(pitch_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  pitch pitches := transition_pitch(pitch_id, 'owner', 'declined');
BEGIN
  PERFORM set_lead_stage(pitch.property_id, pitch.cohost_id, 'lost');
  PERFORM notify_conversation_cohost(
    pitch.conversation_id, 'pitch', 'Pitch declined', 'An owner passed on your pitch this time.'
  );
END
$$;

CREATE FUNCTION accept_pitch(pitch_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  pitch pitches := transition_pitch(pitch_id, 'owner', 'accepted');
BEGIN
  UPDATE properties SET status = 'matched' WHERE id = pitch.property_id AND status = 'seeking';
  IF NOT FOUND THEN
    PERFORM raise_api_error(
      422, 'PROPERTY_NOT_SEEKING', format('propertyId=%s is not seeking', pitch.property_id),
      'Your search is paused. Resume it to accept this pitch.'
    );
  END IF;

  PERFORM set_lead_stage(pitch.property_id, pitch.cohost_id, 'won');
  PERFORM close_pitch_and_lead(property_id, cohost_id)
  FROM leads WHERE property_id = pitch.property_id AND cohost_id <> pitch.cohost_id;
  PERFORM notify_conversation_cohost(
    pitch.conversation_id, 'pitch', 'Pitch accepted',
    'An owner chose you. Open the conversation to agree on next steps.'
  );
END
$$;

GRANT EXECUTE ON FUNCTION mark_pitch_read, withdraw_pitch, decline_pitch, accept_pitch
  TO pinekey_app;

-- An owner can answer a pitch in its conversation, without opening the notification's path.
CREATE FUNCTION mark_pitch_notifications_read() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notifications SET read_at = now()
  WHERE property_id = NEW.property_id AND kind = 'pitch' AND read_at IS NULL
    AND user_id = (SELECT owner_id FROM properties WHERE id = NEW.property_id)
    AND NOT EXISTS (SELECT FROM pitches WHERE property_id = NEW.property_id AND status = 'sent');
  RETURN NULL;
END
$$;

CREATE TRIGGER mark_notifications_read AFTER UPDATE OF status ON pitches
  FOR EACH ROW WHEN (OLD.status = 'sent') EXECUTE FUNCTION mark_pitch_notifications_read();
