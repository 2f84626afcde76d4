-- Internal: locks and returns a property of the current user, or raises 403.
CREATE FUNCTION lock_property_as_owner(target_property_id uuid) RETURNS properties
LANGUAGE plpgsql AS $$
DECLARE
  property properties;
BEGIN
  SELECT * INTO property FROM properties
  WHERE id = target_property_id AND owner_id = current_user_id() AND deleted_at IS NULL
  FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    PERFORM raise_property_access_denied();
  END IF;
  RETURN property;
END
$$;
