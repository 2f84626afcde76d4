-- Internal. It matches on the card, so the recipients disclose no more than the card's location.
CREATE FUNCTION notify_matching_cohosts(property properties) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM enqueue_notification(
    cohost.user_id, 'lead', 'New lead', 'An owner in your area needs a service that you offer.',
    '/cards/' || property.id, property.id
  )
  FROM project_property_card(property, NULL) AS card, cohost_profiles AS cohost
  WHERE cohost.status = 'approved'
    AND cohost.user_id <> property.owner_id
    AND is_town_match(card.town_id, card.county, cohost.town_ids, cohost.counties)
    AND card.services_needed && cohost.services::text[]
    AND cohost.id NOT IN (
      SELECT cohost_id FROM property_exclusions WHERE property_id = property.id
      UNION ALL
      SELECT cohost_id FROM blocks WHERE property_id = property.id
      UNION ALL
      -- The co-host hired in an earlier search is probably the owner's current manager.
      SELECT cohost_id FROM pitches WHERE property_id = property.id AND status = 'accepted'
    );
END
$$;

-- Applies the effects of a transition. src/properties/property-status.js defines which are valid.
CREATE FUNCTION set_property_status(target_property_id uuid, new_status text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  property properties := lock_property_as_owner(target_property_id);
  is_new_search boolean := new_status = 'seeking' AND property.status NOT IN ('seeking', 'paused');
BEGIN
  UPDATE properties
  SET status = new_status, published_at = CASE WHEN is_new_search THEN now() ELSE published_at END
  WHERE id = property.id;

  IF is_new_search THEN
    PERFORM notify_matching_cohosts(property);
  ELSIF new_status = 'closed' THEN
    PERFORM close_pitch_and_lead(property_id, cohost_id)
    FROM property_contacts WHERE property_id = property.id;
  END IF;
END
$$;
GRANT EXECUTE ON FUNCTION set_property_status TO pinekey_app;

-- A new-lead notification would open a card that is no longer visible. A trigger, because an
-- accepted pitch and an upheld report also stop a search.
CREATE FUNCTION delete_lead_notifications() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM notifications WHERE property_id = NEW.id AND kind = 'lead';
  RETURN NULL;
END
$$;

CREATE TRIGGER delete_lead_notifications AFTER UPDATE OF status ON properties
  FOR EACH ROW WHEN (OLD.status = 'seeking' AND NEW.status <> 'seeking')
  EXECUTE FUNCTION delete_lead_notifications();
