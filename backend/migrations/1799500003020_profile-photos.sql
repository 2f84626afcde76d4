-- Distinguishes a photo that a profile stopped using from an upload that it does not use yet.
ALTER TABLE photos ADD COLUMN is_replaced boolean NOT NULL DEFAULT false;

-- The photos of both the working copy and the live copy.
CREATE FUNCTION list_profile_photo_ids(profile cohost_profiles) RETURNS uuid[]
LANGUAGE sql IMMUTABLE AS $$
  SELECT array_remove(
    ARRAY[profile.logo_photo_id, profile.live_logo_photo_id, profile.insurance_photo_id], NULL
  ) || ARRAY(
    SELECT (item ->> 'photoId')::uuid
    FROM jsonb_array_elements(profile.portfolio || profile.live_portfolio) AS item
  )
$$;

CREATE FUNCTION mark_replaced_profile_photos() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE photos SET is_replaced = true
  WHERE cohost_id = NEW.id
    AND id = ANY (list_profile_photo_ids(OLD))
    AND id <> ALL (list_profile_photo_ids(NEW));
  RETURN NULL;
END
$$;
CREATE TRIGGER mark_replaced_photos
  AFTER UPDATE OF logo_photo_id, live_logo_photo_id, insurance_photo_id, portfolio, live_portfolio
  ON cohost_profiles
  FOR EACH ROW EXECUTE FUNCTION mark_replaced_profile_photos();

-- Internal: returns the ids of the deleted rows. An upload that was never used stays for 30 days,
-- because the edit that refers to it may still be queued on a device. The lock excludes a
-- concurrent edit that starts to use the photo.
CREATE FUNCTION delete_unused_profile_photos() RETURNS TABLE (id uuid)
LANGUAGE sql AS $$
  DELETE FROM photos
  WHERE photos.id IN (
    SELECT photo.id
    FROM photos AS photo
    JOIN cohost_profiles AS profile ON profile.id = photo.cohost_id
    WHERE (photo.is_replaced OR photo.created_at < now() - interval '30 days')
      AND photo.id <> ALL (list_profile_photo_ids(profile))
    FOR SHARE OF profile SKIP LOCKED
  )
  RETURNING photos.id
$$;
