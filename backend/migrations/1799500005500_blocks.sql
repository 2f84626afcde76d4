-- A co-host's row derives from one card only, so two blocks of one owner look unrelated.
CREATE VIEW own_blocks WITH (security_barrier) AS
SELECT
  block.id, block.blocker_role, block.cohost_id, block.property_id, block.created_at,
  coalesce(cohost.live_business_name, 'Deleted account') AS name,
  NULL AS property_label
FROM blocks AS block
JOIN cohost_profiles AS cohost ON cohost.id = block.cohost_id
WHERE block.blocker_role = 'owner' AND block.owner_id = (SELECT current_user_id())
UNION ALL
SELECT
  block.id, block.blocker_role, NULL, block.property_id, block.created_at,
  coalesce(card.owner_name, 'Owner'),
  format_card_label(card.title, card.tier, card.bedrooms, card.town_or_county)
FROM blocks AS block
LEFT JOIN LATERAL (
  SELECT * FROM property_cards WHERE property_id = block.property_id LIMIT 1
) AS card ON true
WHERE block.blocker_role = 'cohost' AND block.cohost_id = (SELECT current_cohost_id());

-- Returns the id of the block, whether it is new or existing.
CREATE FUNCTION block_cohost(target_cohost_id uuid) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF target_cohost_id = current_cohost_id() THEN
    PERFORM raise_api_error(
      422, 'SELF_ACTION', format('cohostId=%s belongs to the caller', target_cohost_id),
      'You can’t block yourself.'
    );
  END IF;
  IF current_user_id() IS NULL OR NOT (
    EXISTS (SELECT FROM cohost_directory WHERE id = target_cohost_id)
    OR EXISTS (SELECT FROM own_conversations WHERE cohost_id = target_cohost_id)
  ) THEN
    PERFORM raise_record_not_found('cohostId');
  END IF;

  PERFORM FROM properties WHERE owner_id = current_user_id() ORDER BY id FOR NO KEY UPDATE;
  INSERT INTO blocks (blocker_role, owner_id, cohost_id)
  VALUES ('owner', current_user_id(), target_cohost_id)
  ON CONFLICT DO NOTHING;
  PERFORM terminate_contact(id, target_cohost_id) FROM own_properties;

  RETURN (SELECT id FROM own_blocks WHERE cohost_id = target_cohost_id);
END
$$;

-- Returns the id of the block, whether it is new or existing. Only the named property's
-- conversation ends: ending the others would tell the co-host that they share an owner.
CREATE FUNCTION block_property_owner(target_property_id uuid) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT (
    EXISTS (SELECT FROM property_cards WHERE property_id = target_property_id)
    OR EXISTS (
      SELECT FROM own_conversations WHERE property_id = target_property_id AND role = 'cohost'
    )
  ) THEN
    PERFORM raise_property_access_denied();
  END IF;

  PERFORM terminate_contact(target_property_id, current_cohost_id());
  INSERT INTO blocks (blocker_role, owner_id, cohost_id, property_id)
  SELECT 'cohost', owner_id, current_cohost_id(), id FROM properties WHERE id = target_property_id
  ON CONFLICT DO NOTHING;

  RETURN (SELECT id FROM own_blocks WHERE property_id = target_property_id);
END
$$;

-- Reveals, contact sharing and pitches that the block ended stay ended.
CREATE FUNCTION delete_block(target_block_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM blocks WHERE id = (SELECT id FROM own_blocks WHERE id = target_block_id);
  IF NOT FOUND THEN
    PERFORM raise_record_not_found('blockId');
  END IF;
END
$$;

GRANT SELECT ON own_blocks TO pinekey_app;
GRANT EXECUTE ON FUNCTION block_cohost, block_property_owner, delete_block TO pinekey_app;
