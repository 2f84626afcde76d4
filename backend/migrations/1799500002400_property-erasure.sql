-- Internal: erases everything but the id, which conversations, pitches and leads still reference.
-- Returns the ids of the deleted photos, whose files the caller deletes after the commit.
CREATE FUNCTION erase_property(property_id uuid) RETURNS SETOF uuid
LANGUAGE sql AS $$
  UPDATE properties SET
    title = NULL, address_line = NULL, town_id = NULL, county = NULL, lat = NULL, lng = NULL,
    bedrooms = NULL, baths = NULL, sleeps = NULL, tier = NULL, photo_ids = '{}',
    listing_url = NULL, brief = '', services_needed = '{}', revenue_12m = NULL,
    occupancy_pct = NULL, status = 'closed', hidden_from_cohosts_listed_after = NULL,
    revealed_to_cohost_id = NULL, deleted_at = now()
  WHERE id = erase_property.property_id;

  SELECT terminate_contact(contact.property_id, contact.cohost_id)
  FROM property_contacts AS contact WHERE contact.property_id = erase_property.property_id;

  SELECT erase_idempotent_responses(owner_id, id)
  FROM properties WHERE id = erase_property.property_id;

  SELECT erase_idempotent_responses(id, erase_property.property_id) FROM users WHERE is_staff;

  DELETE FROM notifications WHERE notifications.property_id = erase_property.property_id;

  DELETE FROM property_hidden_cohosts AS hidden
  WHERE hidden.property_id = erase_property.property_id;

  DELETE FROM photos WHERE photos.property_id = erase_property.property_id RETURNING id;
$$;

CREATE FUNCTION delete_property(target_property_id uuid) RETURNS SETOF uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  property properties;
BEGIN
  SELECT * INTO property FROM properties
  WHERE id = target_property_id
    AND deleted_at IS NULL
    AND (owner_id = current_user_id() OR is_current_user_staff())
  FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    PERFORM raise_property_access_denied();
  END IF;
  IF property.owner_id IS NULL THEN
    PERFORM close_listing_claims(property);
  END IF;
  RETURN QUERY SELECT erase_property(target_property_id);
END
$$;
GRANT EXECUTE ON FUNCTION delete_property TO pinekey_app;
