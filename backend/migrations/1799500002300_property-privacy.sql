CREATE FUNCTION set_property_privacy(
  target_property_id uuid,
  new_is_private boolean,
  new_location_precision text,
  hidden_cohost_ids uuid[],
  is_hidden_from_new_cohosts boolean
) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  previous properties := lock_property_as_owner(target_property_id);
BEGIN
  IF EXISTS (
    SELECT unnest(hidden_cohost_ids)
    EXCEPT SELECT id FROM cohost_profiles WHERE id = ANY (hidden_cohost_ids)
  ) THEN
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

  -- A replay would return the card as it was before this change.
  IF new_is_private <> previous.is_private OR new_location_precision <> previous.location_precision
  THEN
    PERFORM erase_idempotent_responses(user_id, target_property_id)
    FROM cohost_profiles
    WHERE id IN (
      SELECT cohost_id FROM property_contacts WHERE property_id = target_property_id
      UNION ALL
      SELECT cohost_id FROM blocks WHERE property_id = target_property_id
    );
  END IF;
END
$$;
GRANT EXECUTE ON FUNCTION set_property_privacy TO pinekey_app;
