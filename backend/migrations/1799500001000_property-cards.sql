-- Internal: every (property, co-host) pair where the property is hidden from the co-host.
CREATE VIEW property_exclusions AS
SELECT property_id, cohost_id FROM property_hidden_cohosts
UNION ALL
SELECT property.id, block.cohost_id
FROM blocks AS block
JOIN properties AS property ON property.owner_id = block.owner_id
WHERE block.blocker_role = 'owner'
UNION ALL
SELECT property.id, cohost.id
FROM properties AS property
JOIN cohost_profiles AS cohost ON cohost.listed_at > property.hidden_from_cohosts_listed_after;

CREATE FUNCTION format_revenue_band(revenue numeric) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT '$' || div(revenue, 10000) * 10 || 'k–$' || div(revenue, 10000) * 10 + 10 || 'k'
$$;

CREATE FUNCTION format_occupancy_band(occupancy_pct numeric) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN occupancy_pct = 100 THEN '90–100%'
    ELSE div(occupancy_pct, 10) * 10 || '–' || div(occupancy_pct, 10) * 10 + 10 || '%'
  END
$$;

-- The one definition of masking. It reads only its arguments and the public towns table.
-- town_id is NULL when the owner discloses the county only.
CREATE FUNCTION project_property_card(property properties, owner_display_name text)
RETURNS TABLE (
  property_id uuid, is_private boolean, is_seeking boolean, published_at timestamptz,
  bedrooms integer, baths numeric, sleeps integer, tier text, brief text, services_needed text[],
  county text, town_id text, town_or_county text, revenue_band text, occupancy_band text,
  title text, listing_url text, photo_ids uuid[], owner_name text
)
LANGUAGE sql STABLE AS $$
  SELECT
    property.id, property.is_private, property.status = 'seeking', property.published_at,
    property.bedrooms, property.baths, property.sleeps, property.tier, property.brief,
    property.services_needed::text[],
    property.county::text,
    CASE WHEN property.location_precision = 'town' THEN property.town_id END,
    CASE
      WHEN property.location_precision = 'town'
        THEN (SELECT name FROM towns WHERE towns.id = property.town_id)
      ELSE property.county || ' County'
    END,
    format_revenue_band(property.revenue_12m),
    format_occupancy_band(property.occupancy_pct),
    CASE WHEN NOT property.is_private THEN property.title END,
    CASE WHEN NOT property.is_private THEN property.listing_url END,
    CASE WHEN property.is_private THEN '{}' ELSE property.photo_ids END,
    CASE
      WHEN property.is_private THEN 'Private owner'
      ELSE coalesce(substring(owner_display_name FROM '\S+'), 'Owner')
    END
$$;

-- A county-only card matches a co-host who serves any town in that county.
CREATE FUNCTION is_town_match(
  card_town_id text, card_county text, cohost_town_ids text[], cohost_counties text[]
) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN card_town_id IS NULL THEN card_county = ANY (cohost_counties)
    ELSE card_town_id = ANY (cohost_town_ids)
  END
$$;

GRANT EXECUTE ON FUNCTION
  format_revenue_band, format_occupancy_band, project_property_card, is_town_match
  TO pinekey_app;

-- Internal: the one visibility predicate. Browse, counts, leads and conversations derive from it.
CREATE VIEW visible_properties AS
SELECT property
FROM properties AS property
WHERE (SELECT current_approved_cohost_id()) IS NOT NULL
  AND property.deleted_at IS NULL
  AND property.owner_id <> (SELECT current_user_id())
  AND property.id NOT IN (
    SELECT property_id FROM property_exclusions WHERE cohost_id = (SELECT current_cohost_id())
  )
  AND (
    property.status = 'seeking'
    -- An owner's empty conversation discloses nothing until its first message.
    OR property.id IN (
      SELECT property_id FROM conversations
      WHERE cohost_id = (SELECT current_cohost_id()) AND last_sequence > 0
    )
  );

CREATE VIEW property_cards WITH (security_barrier) AS
SELECT card.*
FROM visible_properties
LEFT JOIN users AS owner ON owner.id = (property).owner_id
CROSS JOIN LATERAL project_property_card(property, owner.display_name) AS card;
GRANT SELECT ON property_cards TO pinekey_app;
