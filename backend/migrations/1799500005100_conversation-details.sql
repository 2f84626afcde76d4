-- Internal: the state of a conversation as each party may know it. A co-host's row is the same
-- for a hidden property, a deleted property and an owner's block.
CREATE VIEW participant_states AS
SELECT
  participant.id, participant.user_id, participant.role, participant.property_id,
  participant.cohost_id, participant.owner_shares_contact, participant.cohost_shares_contact,
  other_user.deleted_at IS NOT NULL AS is_other_party_deleted,
  property.revealed_to_cohost_id IS NOT DISTINCT FROM cohost.id AS is_revealed,
  own_block.id AS block_id,
  state.is_read_only,
  CASE
    WHEN NOT state.is_read_only THEN NULL
    WHEN other_user.deleted_at IS NOT NULL THEN 'This account was deleted'
    WHEN participant.role = 'cohost' THEN CASE
      WHEN own_block.id IS NOT NULL THEN 'You blocked this owner'
      WHEN cohost.status <> 'approved' THEN 'Messaging is off while your profile isn’t live'
      ELSE 'This search has ended'
    END
    WHEN property.deleted_at IS NOT NULL THEN 'You deleted this property'
    WHEN own_block.id IS NOT NULL THEN 'You blocked this co-host'
    WHEN EXISTS (
      SELECT FROM property_exclusions WHERE property_id = property.id AND cohost_id = cohost.id
    ) THEN 'This property is hidden from this co-host'
    ELSE 'This co-host is no longer available'
  END AS read_only_reason,
  CASE WHEN participant.role = 'owner' THEN property.title END AS own_property_title,
  CASE WHEN participant.role = 'owner' THEN property.is_private END AS is_own_property_private,
  CASE WHEN participant.role = 'owner' AND property.revealed_to_cohost_id <> cohost.id THEN
    (SELECT live_business_name FROM cohost_profiles WHERE id = property.revealed_to_cohost_id)
  END AS other_revealed_cohost_name
FROM conversation_participants AS participant
JOIN properties AS property ON property.id = participant.property_id
JOIN cohost_profiles AS cohost ON cohost.id = participant.cohost_id
JOIN users AS other_user ON other_user.id = participant.other_user_id
-- LIMIT keeps each subquery an index lookup that runs once per row.
CROSS JOIN LATERAL (
  SELECT is_read_only FROM conversation_states WHERE id = participant.id LIMIT 1
) AS state
LEFT JOIN LATERAL (
  SELECT id FROM blocks
  WHERE blocker_role = participant.role
    AND owner_id = participant.owner_id
    AND cohost_id = participant.cohost_id
    AND (property_id IS NULL OR property_id = participant.property_id)
  LIMIT 1
) AS own_block ON true;

-- How a co-host's lists name a card. Every argument is NULL when the card is not visible.
CREATE FUNCTION format_card_label(title text, tier text, bedrooms integer, town_or_county text)
RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT coalesce(
    title,
    initcap(tier) || ' ' || CASE bedrooms WHEN 0 THEN 'studio' ELSE bedrooms || '-bedroom' END
      || ' in ' || town_or_county,
    'Property no longer available'
  )
$$;

-- The app stores these columns on the device, so a co-host's come from the card even during
-- a reveal.
CREATE VIEW conversation_details WITH (security_barrier) AS
SELECT
  state.id, state.owner_shares_contact, state.cohost_shares_contact, state.is_other_party_deleted,
  state.is_revealed, state.other_revealed_cohost_name, state.block_id, state.is_read_only,
  state.read_only_reason,
  coalesce(state.is_own_property_private, card.is_private, false) AS is_private,
  CASE
    WHEN state.is_other_party_deleted THEN 'Deleted account'
    WHEN state.role = 'owner' THEN cohost.live_business_name
    ELSE coalesce(card.owner_name, 'Owner')
  END AS other_party_name,
  CASE WHEN state.role = 'owner' AND cohost.status = 'approved' THEN cohost.live_logo_photo_id END
    AS other_party_logo_photo_id,
  CASE
    WHEN state.role = 'owner' THEN coalesce(state.own_property_title, 'Deleted property')
    ELSE format_card_label(card.title, card.tier, card.bedrooms, card.town_or_county)
  END AS property_label
FROM participant_states AS state
JOIN cohost_profiles AS cohost ON cohost.id = state.cohost_id
LEFT JOIN LATERAL (
  SELECT * FROM property_cards WHERE property_id = state.property_id LIMIT 1
) AS card ON true
WHERE state.user_id = (SELECT current_user_id());

GRANT EXECUTE ON FUNCTION format_card_label TO pinekey_app;
GRANT SELECT ON conversation_details TO pinekey_app;
