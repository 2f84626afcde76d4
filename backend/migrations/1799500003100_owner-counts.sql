-- The owner count for the current viewer. A NULL argument does not filter.
CREATE FUNCTION count_owners(target_town_id text, target_county text) RETURNS bigint
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF current_approved_cohost_id() IS NULL THEN
    RETURN coalesce(sum(public_owner_count), 0) FROM location_counts
    WHERE location_id = (list_location_ids(target_town_id, target_county))[1];
  -- Separate statements let the town's cached plan use the index.
  ELSIF target_town_id IS NULL THEN
    RETURN count(DISTINCT owner_key) FROM visible_searches
    WHERE target_county IS NULL OR county = target_county;
  ELSE
    RETURN count(DISTINCT owner_key) FROM visible_searches
    WHERE town_id = target_town_id AND (target_county IS NULL OR county = target_county);
  END IF;
END
$$;
GRANT EXECUTE ON FUNCTION count_owners TO pinekey_app;

-- The same count for every location that has owners. A stored zero is omitted, because its row
-- would show that the location once had a search.
CREATE VIEW owner_counts WITH (security_barrier) AS
SELECT location_id, public_owner_count::bigint AS owner_count
FROM location_counts
WHERE (SELECT current_approved_cohost_id()) IS NULL AND public_owner_count > 0
UNION ALL
SELECT
  CASE
    WHEN grouping(town_id) = 0 THEN town_id
    WHEN grouping(county) = 0 THEN county
    ELSE 'region'
  END,
  count(DISTINCT owner_key)
FROM visible_searches
GROUP BY GROUPING SETS ((town_id), (county), ())
HAVING count(*) > 0;
GRANT SELECT ON owner_counts TO pinekey_app;
