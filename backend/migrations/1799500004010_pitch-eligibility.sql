-- Internal: what each of the current co-host's conversations means for the next pitch.
-- A quote request is pending until the co-host pitches or the owner ends the latest pitch.
CREATE VIEW pitch_histories AS
SELECT
  conversation.id AS conversation_id,
  conversation.property_id,
  EXISTS (
    SELECT FROM messages WHERE conversation_id = conversation.id AND sender_role = 'owner'
  ) AS has_owner_message,
  CASE WHEN latest_pitch.is_open THEN latest_pitch.id END AS open_pitch_id,
  CASE WHEN latest_pitch.status = 'declined' THEN latest_pitch.ended_at END AS declined_at,
  (
    SELECT max(request.created_at) FROM quote_requests AS request
    WHERE request.cohost_id = conversation.cohost_id
      AND request.property_id = conversation.property_id
      AND request.created_at > greatest(
        '-infinity',
        latest_pitch.created_at,
        CASE WHEN latest_pitch.status <> 'withdrawn' THEN latest_pitch.ended_at END
      )
  ) AS pending_quote_requested_at
FROM conversations AS conversation
LEFT JOIN LATERAL (
  SELECT id, status, is_open, created_at, ended_at FROM pitches
  WHERE cohost_id = conversation.cohost_id AND property_id = conversation.property_id
  ORDER BY is_open DESC, created_at DESC
  LIMIT 1
) AS latest_pitch ON true
WHERE conversation.cohost_id = (SELECT current_cohost_id()) AND conversation.last_sequence > 0;

-- Internal: each card that the current co-host can see, with its fit and the one definition of
-- whether it can be pitched. refusal_code is NULL when it can.
CREATE VIEW scored_cards AS
SELECT
  card.*,
  history.conversation_id,
  history.open_pitch_id,
  card.is_seeking AND history.pending_quote_requested_at >= card.published_at AS is_quote_requested,
  CASE
    WHEN card.property_id IN (
      SELECT property_id FROM blocks
      WHERE cohost_id = (SELECT current_cohost_id()) AND blocker_role = 'cohost'
    ) THEN 'CONVERSATION_READ_ONLY'
    WHEN NOT card.is_seeking THEN 'PROPERTY_NOT_SEEKING'
    WHEN history.open_pitch_id IS NOT NULL THEN 'PITCH_ALREADY_OPEN'
    WHEN history.declined_at >= card.published_at AND history.pending_quote_requested_at IS NULL
      THEN 'PITCH_DECLINED'
    WHEN NOT card.is_match AND history.has_owner_message IS NOT TRUE THEN 'PITCH_NOT_A_LEAD'
  END AS refusal_code
FROM card_fits AS card
LEFT JOIN pitch_histories AS history ON history.property_id = card.property_id;

CREATE FUNCTION get_pitch_refusal_reason(refusal_code text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE refusal_code
    WHEN 'ACCESS_DENIED' THEN 'This search has ended.'
    WHEN 'COHOST_NOT_APPROVED' THEN 'You can pitch once your profile is approved.'
    WHEN 'CONVERSATION_READ_ONLY' THEN 'You blocked this owner.'
    WHEN 'PITCH_ALREADY_OPEN' THEN 'You already have a pitch waiting with this owner.'
    WHEN 'PITCH_DECLINED'
      THEN 'This owner declined your pitch. You can send another if they ask you for a quote.'
    WHEN 'PITCH_NOT_A_LEAD'
      THEN 'This property is outside your towns, and you offer too few of the services it needs.'
    WHEN 'PROPERTY_NOT_SEEKING' THEN 'This owner isn’t taking pitches right now.'
    WHEN 'SELF_ACTION' THEN 'You can’t pitch your own property.'
  END
$$;

-- Returns no row when the current user may pitch. A hidden property, a deleted one and an
-- unknown id all give ACCESS_DENIED.
CREATE FUNCTION get_pitch_refusal(property_id uuid) RETURNS TABLE (code text, reason text)
LANGUAGE plpgsql STABLE ROWS 1 SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  SELECT card.refusal_code INTO code
  FROM scored_cards AS card WHERE card.property_id = get_pitch_refusal.property_id;

  IF NOT FOUND THEN
    code := CASE
      WHEN current_approved_cohost_id() IS NULL THEN 'COHOST_NOT_APPROVED'
      WHEN property_id IN (SELECT id FROM own_properties) THEN 'SELF_ACTION'
      ELSE 'ACCESS_DENIED'
    END;
  END IF;

  IF code IS NOT NULL THEN
    reason := get_pitch_refusal_reason(code);
    RETURN NEXT;
  END IF;
END
$$;

GRANT EXECUTE ON FUNCTION get_pitch_refusal_reason, get_pitch_refusal TO pinekey_app;
