-- Internal functions shared by closing, hiding, deletion, blocks and suspension.
-- Lock order for every write: the property row first, then conversations, pitches and leads.

CREATE FUNCTION close_pitch_and_lead(target_property_id uuid, target_cohost_id uuid) RETURNS void
LANGUAGE sql AS $$
  UPDATE pitches SET status = 'closed', ended_at = now()
  WHERE property_id = target_property_id AND cohost_id = target_cohost_id AND is_open;

  UPDATE leads SET stage = 'lost', remind_at = NULL
  WHERE property_id = target_property_id AND cohost_id = target_cohost_id AND stage <> 'won';
$$;

-- The key stays, so a replay still does not repeat the write; it answers with an empty body.
CREATE FUNCTION erase_idempotent_responses(target_user_id uuid, target_property_id uuid)
RETURNS void
LANGUAGE sql AS $$
  UPDATE idempotency_keys SET response = NULL
  WHERE user_id = target_user_id
    AND strpos(request_line || response::text, target_property_id::text) > 0
$$;

-- Hiding and deletion both call this function, so a co-host cannot tell them apart.
CREATE FUNCTION terminate_contact(target_property_id uuid, target_cohost_id uuid) RETURNS void
LANGUAGE sql AS $$
  UPDATE properties SET revealed_to_cohost_id = nullif(revealed_to_cohost_id, target_cohost_id)
  WHERE id = target_property_id;

  UPDATE conversations SET owner_shares_contact = false, cohost_shares_contact = false
  WHERE property_id = target_property_id AND cohost_id = target_cohost_id;

  SELECT close_pitch_and_lead(target_property_id, target_cohost_id);

  DELETE FROM notifications
  WHERE property_id = target_property_id
    AND user_id = (SELECT user_id FROM cohost_profiles WHERE id = target_cohost_id);

  SELECT erase_idempotent_responses(user_id, target_property_id)
  FROM cohost_profiles WHERE id = target_cohost_id;
$$;

-- Internal: every (property, co-host) pair that has state for the functions above to end.
CREATE VIEW property_contacts AS
SELECT property_id, cohost_id FROM conversations
UNION
SELECT property_id, cohost_id FROM leads
UNION
SELECT id, revealed_to_cohost_id FROM properties WHERE revealed_to_cohost_id IS NOT NULL
UNION
SELECT notification.property_id, cohost.id
FROM notifications AS notification
JOIN cohost_profiles AS cohost USING (user_id)
WHERE notification.property_id IS NOT NULL;

-- Internal. Deleting an account deletes its properties and unlists its profile, so this
-- view covers deleted accounts too.
CREATE VIEW conversation_states AS
SELECT
  conversation.id,
  property.deleted_at IS NOT NULL
    OR cohost.status <> 'approved'
    OR EXISTS (
      SELECT FROM property_exclusions AS exclusion
      WHERE exclusion.property_id = property.id AND exclusion.cohost_id = cohost.id
    )
    OR EXISTS (
      SELECT FROM blocks AS block
      WHERE block.property_id = property.id AND block.cohost_id = cohost.id
    ) AS is_read_only
FROM conversations AS conversation
JOIN properties AS property ON property.id = conversation.property_id
JOIN cohost_profiles AS cohost ON cohost.id = conversation.cohost_id;
