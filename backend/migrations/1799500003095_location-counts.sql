-- The counts that do not depend on the viewer are stored, so reading one does not scan the region.
-- Triggers update them in the transaction that changes their source, so they are never stale.

-- What each user adds to a location. No owner_key belongs to two users, so these rows can be summed.
CREATE TABLE user_location_counts (
  user_id uuid NOT NULL,
  location_id text NOT NULL,
  public_owner_count integer NOT NULL,
  cohost_count integer NOT NULL
);
CREATE INDEX ON user_location_counts (user_id);
ALTER TABLE user_location_counts ENABLE ROW LEVEL SECURITY;

-- The sums of user_location_counts.
CREATE TABLE location_counts (
  location_id text PRIMARY KEY,
  public_owner_count integer NOT NULL,
  cohost_count integer NOT NULL
);
ALTER TABLE location_counts ENABLE ROW LEVEL SECURITY;
-- Users read public_owner_count through owner_counts, which decides whether it applies to them.
GRANT SELECT (location_id, cohost_count) ON location_counts TO pinekey_app;
CREATE POLICY select_with_cohosts ON location_counts FOR SELECT USING (cohost_count > 0);

-- Internal: recounts these users from the source tables and applies the difference to the sums.
CREATE FUNCTION refresh_location_counts(user_ids uuid[]) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM acquire_commit_lock();

  WITH old_counts AS (
    DELETE FROM user_location_counts WHERE user_id = ANY (user_ids) RETURNING *
  ), new_counts AS (
    INSERT INTO user_location_counts (user_id, location_id, public_owner_count, cohost_count)
    SELECT owner_id, location_id, count(DISTINCT owner_key), 0
    FROM public_searches, unnest(list_location_ids(town_id, county)) AS location_id
    WHERE owner_id = ANY (user_ids)
    GROUP BY owner_id, location_id
    UNION ALL
    SELECT user_id, unnest(town_ids || counties || ARRAY['region']), 0, 1
    FROM cohost_profiles
    WHERE user_id = ANY (user_ids) AND status = 'approved'
    RETURNING *
  ), differences AS (
    SELECT location_id, public_owner_count, cohost_count FROM new_counts
    UNION ALL
    SELECT location_id, -public_owner_count, -cohost_count FROM old_counts
  )
  INSERT INTO location_counts AS stored (location_id, public_owner_count, cohost_count)
  SELECT location_id, sum(public_owner_count), sum(cohost_count)
  FROM differences
  GROUP BY location_id
  HAVING sum(public_owner_count) <> 0 OR sum(cohost_count) <> 0
  ON CONFLICT (location_id) DO UPDATE
  SET public_owner_count = stored.public_owner_count + excluded.public_owner_count,
      cohost_count = stored.cohost_count + excluded.cohost_count;
END
$$;

CREATE FUNCTION refresh_related_location_counts() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'properties', 'blocks' THEN
      PERFORM refresh_location_counts(ARRAY[OLD.owner_id, NEW.owner_id]);
    WHEN 'property_hidden_cohosts' THEN
      PERFORM refresh_location_counts(
        ARRAY(SELECT owner_id FROM properties WHERE id IN (OLD.property_id, NEW.property_id))
      );
    WHEN 'cohost_profiles' THEN
      PERFORM refresh_location_counts(ARRAY[NEW.user_id]);
  END CASE;
  RETURN NULL;
END
$$;

-- Every table that refresh_location_counts reads needs a trigger. Properties and profiles are only
-- soft-deleted. The triggers are deferred, as acquire_commit_lock requires.
CREATE CONSTRAINT TRIGGER refresh_location_counts_on_insert
  AFTER INSERT ON properties
  INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.status = 'seeking')
  EXECUTE FUNCTION refresh_related_location_counts();

CREATE CONSTRAINT TRIGGER refresh_location_counts_on_update
  AFTER UPDATE ON properties
  INITIALLY DEFERRED FOR EACH ROW WHEN ('seeking' IN (OLD.status, NEW.status))
  EXECUTE FUNCTION refresh_related_location_counts();

CREATE CONSTRAINT TRIGGER refresh_location_counts
  AFTER INSERT OR UPDATE OR DELETE ON property_hidden_cohosts
  INITIALLY DEFERRED FOR EACH ROW
  EXECUTE FUNCTION refresh_related_location_counts();

CREATE CONSTRAINT TRIGGER refresh_location_counts
  AFTER INSERT OR UPDATE OR DELETE ON blocks
  INITIALLY DEFERRED FOR EACH ROW
  EXECUTE FUNCTION refresh_related_location_counts();

CREATE CONSTRAINT TRIGGER refresh_location_counts_on_insert
  AFTER INSERT ON cohost_profiles
  INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.status = 'approved')
  EXECUTE FUNCTION refresh_related_location_counts();

CREATE CONSTRAINT TRIGGER refresh_location_counts_on_update
  AFTER UPDATE ON cohost_profiles
  INITIALLY DEFERRED FOR EACH ROW WHEN (OLD.status <> NEW.status OR OLD.town_ids <> NEW.town_ids)
  EXECUTE FUNCTION refresh_related_location_counts();
