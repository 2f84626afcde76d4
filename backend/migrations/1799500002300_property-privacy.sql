CREATE FUNCTION set_property_privacy(
  target_property_id uuid,
  new_is_private boolean,
  new_location_precision text,
  hidden_cohost_ids uuid[],
  is_hidden_from_new_cohosts boolean
) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM lock_property_as_owner(target_property_id);

  IF EXISTS (SELECT unnest(hidden_cohost_ids) EXCEPT SELECT id FROM cohost_profiles) THEN
    PERFORM raise_api_error(
      422, 'INVALID_INPUT', 'hiddenCohostIds contains an id that is not a cohostId',
      'We couldn’t find one of the co-hosts that you chose. Please choose them again.'
    );
  END IF;

  -- Saving again keeps the first cutoff, so a co-host who joined since then stays hidden.
  UPDATE properties SET
    is_private = new_is_private,
    location_precision = new_location_precision,
    hidden_from_cohosts_listed_after = CASE
      WHEN is_hidden_from_new_cohosts THEN coalesce(hidden_from_cohosts_listed_after, now())
    END
  WHERE id = target_property_id;

  DELETE FROM property_hidden_cohosts
  WHERE property_id = target_property_id AND cohost_id <> ALL (hidden_cohost_ids);

  INSERT INTO property_hidden_cohosts (property_id, cohost_id)
  SELECT target_property_id, unnest(hidden_cohost_ids)
  ON CONFLICT DO NOTHING;

  PERFORM terminate_contact(target_property_id, cohost_id)
  FROM (
    SELECT cohost_id FROM property_contacts WHERE property_id = target_property_id
    INTERSECT
    SELECT cohost_id FROM property_exclusions WHERE property_id = target_property_id
  ) AS hidden_contact;
END
$$;

-- Returns the id of a private draft with the same details and the same cutoff for new co-hosts.
CREATE FUNCTION copy_property(source_property_id uuid) RETURNS uuid
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  INSERT INTO properties (
    title, address_line, town_id, county, lat, lng, bedrooms, baths, sleeps, tier, listing_url,
    brief, services_needed, revenue_12m, occupancy_pct, claim_status, is_private,
    location_precision, hidden_from_cohosts_listed_after
  )
  SELECT
    title, address_line, town_id, county, lat, lng, bedrooms, baths, sleeps, tier, listing_url,
    brief, services_needed, revenue_12m, occupancy_pct, claim_status, true,
    location_precision, hidden_from_cohosts_listed_after
  FROM lock_property_as_owner(source_property_id)
  RETURNING id
$$;

GRANT EXECUTE ON FUNCTION set_property_privacy, copy_property TO pinekey_app;
