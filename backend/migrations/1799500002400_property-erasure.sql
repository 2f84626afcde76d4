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

  DELETE FROM notifications WHERE notifications.property_id = erase_property.property_id;

  DELETE FROM property_hidden_cohosts AS hidden
  WHERE hidden.property_id = erase_property.property_id;

  DELETE FROM photos WHERE photos.property_id = erase_property.property_id RETURNING id;
$$;

CREATE FUNCTION delete_property(target_property_id uuid) RETURNS SETOF uuid
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT erase_property(id) FROM lock_property_as_owner(target_property_id)
$$;
GRANT EXECUTE ON FUNCTION delete_property TO pinekey_app;
