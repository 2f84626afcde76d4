-- What a property's screens show beyond the columns that row-level security exposes.

CREATE VIEW property_owner_names WITH (security_barrier) AS
SELECT property.id AS property_id, owner.display_name AS owner_name
FROM properties AS property
JOIN users AS owner ON owner.id = property.owner_id
WHERE property.owner_id = (SELECT current_user_id())
  OR property.revealed_to_cohost_id = (SELECT current_approved_cohost_id())
  OR (SELECT is_current_user_staff());

CREATE FUNCTION build_cohost_label(cohost cohost_profiles) RETURNS jsonb
LANGUAGE sql STABLE AS $$
  SELECT jsonb_build_object(
    'id', cohost.id,
    'businessName', coalesce(cohost.live_business_name, 'Deleted account'),
    'logoPhotoId', cohost.live_logo_photo_id,
    'isListed', cohost.status = 'approved'
  )
$$;
GRANT EXECUTE ON FUNCTION build_cohost_label TO pinekey_app;

-- For the owner and staff. The revealed co-host gets no row.
CREATE VIEW property_management WITH (security_barrier) AS
SELECT
  property.id AS property_id,
  property.owner_id,
  property.hidden_from_cohosts_listed_after IS NOT NULL AS is_hidden_from_new_cohosts,
  ARRAY(
    SELECT build_cohost_label(cohost)
    FROM property_hidden_cohosts AS hidden
    JOIN cohost_profiles AS cohost ON cohost.id = hidden.cohost_id
    WHERE hidden.property_id = property.id
    ORDER BY cohost.live_business_name, cohost.id
  ) AS hidden_cohosts,
  (
    SELECT build_cohost_label(cohost) FROM cohost_profiles AS cohost
    WHERE cohost.id = property.revealed_to_cohost_id
  ) AS revealed_cohost,
  (
    SELECT id FROM conversations
    WHERE property_id = property.id AND cohost_id = property.revealed_to_cohost_id
  ) AS reveal_conversation_id,
  (SELECT count(*) FROM pitches WHERE property_id = property.id) AS pitch_count,
  (SELECT count(*) FROM pitches WHERE property_id = property.id AND status = 'sent')
    AS new_pitch_count,
  ARRAY(
    SELECT (SELECT build_cohost_label(cohost) FROM cohost_profiles AS cohost WHERE id = cohost_id)
    FROM pitches
    WHERE property_id = property.id
    GROUP BY cohost_id
    ORDER BY max(created_at) DESC
    LIMIT 3
  ) AS latest_pitch_cohosts
FROM properties AS property
WHERE property.deleted_at IS NULL
  AND (property.owner_id = (SELECT current_user_id()) OR (SELECT is_current_user_staff()));

-- An owner still sees the approved logo of a co-host who has left the directory, when they hid
-- that co-host or have a conversation with them.
CREATE VIEW known_cohost_logos WITH (security_barrier) AS
SELECT id AS cohost_id, live_logo_photo_id AS photo_id
FROM cohost_profiles AS cohost
WHERE EXISTS (
    SELECT FROM property_hidden_cohosts
    WHERE cohost_id = cohost.id AND property_id IN (SELECT id FROM own_properties)
  )
  OR EXISTS (
    SELECT FROM conversations WHERE cohost_id = cohost.id AND owner_id = (SELECT current_user_id())
  );

GRANT SELECT ON property_owner_names, property_management, known_cohost_logos TO pinekey_app;

CREATE POLICY select_known_cohost_logo ON photos FOR SELECT USING (
  EXISTS (
    SELECT FROM known_cohost_logos AS logo
    WHERE logo.cohost_id = photos.cohost_id AND logo.photo_id = photos.id
  )
);
