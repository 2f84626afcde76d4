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

-- The original's details and its owner's contact details would identify the copy's card.
CREATE FUNCTION close_copied_property(source_property_id uuid) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  source properties := lock_property_as_owner(source_property_id);
BEGIN
  UPDATE properties SET revealed_to_cohost_id = NULL WHERE id = source.id;
  UPDATE conversations SET owner_shares_contact = false WHERE property_id = source.id;
  PERFORM set_property_status(source.id, 'closed');
END
$$;

GRANT EXECUTE ON FUNCTION copy_property, close_copied_property TO pinekey_app;
