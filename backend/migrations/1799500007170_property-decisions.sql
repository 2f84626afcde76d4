-- Only staff can change the details of another user's property. Erasure updates the same columns.
CREATE FUNCTION record_staff_property_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  verb text := CASE WHEN NEW.deleted_at IS NULL THEN 'edited' ELSE 'deleted' END;
BEGIN
  PERFORM log_decision('property', NEW.id, NEW.owner_id, 'property_' || verb, NULL);
  PERFORM enqueue_notification(
    NEW.owner_id, 'decision', format('We %s one of your properties', verb),
    'Open My Properties to see the change.', '/account'
  );
  RETURN NULL;
END
$$;

CREATE TRIGGER record_staff_change
  AFTER UPDATE OF title, address_line, town_id, county, lat, lng, bedrooms, baths, sleeps, tier,
    photo_ids, listing_url, brief, services_needed, revenue_12m, occupancy_pct
  ON properties
  FOR EACH ROW WHEN (NEW.owner_id <> current_user_id() AND OLD IS DISTINCT FROM NEW)
  EXECUTE FUNCTION record_staff_property_change();
