-- The ids of the locations that contain a search, most specific first: a town within one county,
-- a town, a county and 'region'. A NULL argument omits the ids that need it.
CREATE FUNCTION list_location_ids(town_id text, county text) RETURNS text[]
LANGUAGE sql IMMUTABLE AS $$
  SELECT array_remove(ARRAY[town_id || '/' || county, town_id, county, 'region'], NULL)
$$;

-- The one definition of how a property is counted. Locations come from the card, so a county-only
-- property has no town_id. A private property is its own owner_key, so that a count cannot link it
-- to its owner's other properties.
CREATE FUNCTION project_counted_search(property properties)
RETURNS TABLE (town_id text, county text, owner_key uuid)
LANGUAGE sql STABLE AS $$
  SELECT
    card.town_id, card.county,
    CASE WHEN card.is_private THEN card.property_id ELSE property.owner_id END
  FROM project_property_card(property, NULL) AS card
  WHERE card.is_seeking
$$;

GRANT EXECUTE ON FUNCTION list_location_ids, project_counted_search TO pinekey_app;

-- Internal: an approved co-host counts exactly the cards that Browse lists.
CREATE VIEW visible_searches AS
SELECT search.* FROM visible_properties, project_counted_search(property) AS search;

-- Internal: everyone else counts only what is hidden from nobody, so a hidden co-host learns
-- nothing by signing out. "Hidden from later co-hosts" applies before any such co-host exists.
CREATE VIEW public_searches AS
SELECT property.owner_id, search.*
FROM properties AS property, project_counted_search(property) AS search
WHERE property.deleted_at IS NULL
  AND property.hidden_from_cohosts_listed_after IS NULL
  AND NOT EXISTS (SELECT FROM property_hidden_cohosts WHERE property_id = property.id)
  AND NOT EXISTS (SELECT FROM blocks WHERE blocker_role = 'owner' AND owner_id = property.owner_id);

-- The expression equals the card's town_id. The included columns make every count index-only.
CREATE INDEX seeking_properties_by_disclosed_town
  ON properties ((CASE WHEN location_precision = 'town' THEN town_id END))
  INCLUDE (id, owner_id, is_private, location_precision, town_id, county)
  WHERE status = 'seeking' AND deleted_at IS NULL;
