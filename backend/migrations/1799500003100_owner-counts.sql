-- Internal: the one definition of the searches that count for the current viewer.
-- Locations come from the card, so a county-only property has no town_id. A private property is
-- its own owner_key, so that a count cannot link it to its owner's other properties.
CREATE VIEW counted_searches AS
SELECT
  card.town_id, card.county,
  CASE WHEN card.is_private THEN card.property_id ELSE (property).owner_id END AS owner_key
-- An approved co-host counts exactly the cards that Browse lists.
FROM visible_properties
CROSS JOIN LATERAL project_property_card(property, NULL) AS card
WHERE card.is_seeking

UNION ALL

SELECT
  card.town_id, card.county,
  CASE WHEN card.is_private THEN card.property_id ELSE property.owner_id END
-- Everyone else counts only what is hidden from nobody, so a hidden co-host learns nothing by
-- signing out. "Hidden from later co-hosts" applies before any such co-host exists.
FROM properties AS property
CROSS JOIN LATERAL project_property_card(property, NULL) AS card
WHERE (SELECT current_approved_cohost_id()) IS NULL
  AND card.is_seeking
  AND property.deleted_at IS NULL
  AND property.hidden_from_cohosts_listed_after IS NULL
  AND NOT EXISTS (SELECT FROM property_hidden_cohosts WHERE property_id = property.id)
  AND NOT EXISTS (SELECT FROM blocks WHERE blocker_role = 'owner' AND owner_id = property.owner_id);

-- The expression equals the card's town_id. The included columns make every count index-only.
CREATE INDEX seeking_properties_by_disclosed_town
  ON properties ((CASE WHEN location_precision = 'town' THEN town_id END))
  INCLUDE (
    id, owner_id, is_private, location_precision, town_id, county, hidden_from_cohosts_listed_after
  )
  WHERE status = 'seeking' AND deleted_at IS NULL;

-- A NULL argument does not filter. Separate statements let the town's cached plan use the index.
CREATE FUNCTION count_owners(target_town_id text, target_county text) RETURNS bigint
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF target_town_id IS NULL THEN
    RETURN (
      SELECT count(DISTINCT owner_key) FROM counted_searches
      WHERE target_county IS NULL OR county = target_county
    );
  END IF;
  RETURN (
    SELECT count(DISTINCT owner_key) FROM counted_searches
    WHERE town_id = target_town_id AND (target_county IS NULL OR county = target_county)
  );
END
$$;
GRANT EXECUTE ON FUNCTION count_owners TO pinekey_app;

-- Every count in one pass. location_id is a town id, a county name or 'region'.
CREATE VIEW owner_counts WITH (security_barrier) AS
SELECT
  CASE
    WHEN grouping(town_id) = 0 THEN town_id
    WHEN grouping(county) = 0 THEN county
    ELSE 'region'
  END AS location_id,
  count(DISTINCT owner_key) AS owner_count
FROM counted_searches
GROUP BY GROUPING SETS ((town_id), (county), ());
GRANT SELECT ON owner_counts TO pinekey_app;
