-- Internal: what mutual contact sharing and a reveal currently disclose to each party.
CREATE VIEW participant_disclosures AS
SELECT
  participant.id, participant.user_id,
  CASE WHEN access.is_contact_shared THEN other_user.email END AS email,
  CASE WHEN access.is_contact_shared THEN other_user.phone END AS phone,
  CASE WHEN access.is_revealed THEN other_user.display_name END AS owner_name,
  CASE WHEN access.is_revealed THEN property.title END AS property_title
FROM conversation_participants AS participant
JOIN properties AS property ON property.id = participant.property_id
JOIN users AS other_user ON other_user.id = participant.other_user_id
LEFT JOIN LATERAL (
  SELECT
    participant.owner_shares_contact AND participant.cohost_shares_contact AS is_contact_shared,
    participant.role = 'cohost' AND property.revealed_to_cohost_id = participant.cohost_id
      AS is_revealed
  FROM conversation_states
  WHERE id = participant.id AND NOT is_read_only
  LIMIT 1
) AS access ON true;

CREATE VIEW conversation_disclosures WITH (security_barrier) AS
SELECT id, email, phone, owner_name, property_title
FROM participant_disclosures
WHERE user_id = (SELECT current_user_id());

CREATE FUNCTION set_contact_sharing(target_conversation_id uuid, is_shared boolean) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  participant conversation_participants := lock_own_conversation(target_conversation_id);
BEGIN
  IF is_shared THEN
    PERFORM assert_conversation_writable(participant.id);
  END IF;

  IF participant.role = 'owner' THEN
    UPDATE conversations SET owner_shares_contact = is_shared WHERE id = participant.id;
  ELSE
    UPDATE conversations SET cohost_shares_contact = is_shared WHERE id = participant.id;
  END IF;
END
$$;

-- Ending a reveal changes nothing when another conversation's co-host has it.
CREATE FUNCTION set_conversation_reveal(target_conversation_id uuid, is_revealed boolean)
RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  participant conversation_participants := lock_own_conversation(target_conversation_id);
BEGIN
  IF participant.role <> 'owner' THEN
    PERFORM raise_api_error(
      403, 'ACCESS_DENIED', 'Changing a reveal requires role=owner',
      'Only the owner can change who sees this property.'
    );
  END IF;

  IF is_revealed THEN
    PERFORM assert_conversation_writable(participant.id);
    UPDATE properties SET revealed_to_cohost_id = participant.cohost_id
    WHERE id = participant.property_id;
  ELSE
    UPDATE properties SET revealed_to_cohost_id = NULL
    WHERE id = participant.property_id AND revealed_to_cohost_id = participant.cohost_id;
  END IF;
END
$$;

GRANT SELECT ON conversation_disclosures TO pinekey_app;
GRANT EXECUTE ON FUNCTION set_contact_sharing, set_conversation_reveal TO pinekey_app;
