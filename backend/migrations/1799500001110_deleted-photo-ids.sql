-- An upload can choose its id. If the id of a deleted property photo became free, a co-host could
-- upload under an id that they once saw, and tell a hidden property from a deleted one.
CREATE TABLE deleted_photo_ids (id uuid PRIMARY KEY);
ALTER TABLE deleted_photo_ids ENABLE ROW LEVEL SECURITY;

CREATE FUNCTION record_deleted_photo_id() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO deleted_photo_ids (id) VALUES (OLD.id);
  RETURN NULL;
END
$$;

CREATE TRIGGER record_deleted_id AFTER DELETE ON photos
  FOR EACH ROW WHEN (OLD.property_id IS NOT NULL) EXECUTE FUNCTION record_deleted_photo_id();

-- Skips the row, as ON CONFLICT DO NOTHING does for an id that is still in use.
CREATE FUNCTION skip_deleted_photo_id() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF EXISTS (SELECT FROM deleted_photo_ids WHERE id = NEW.id) THEN
    RETURN NULL;
  END IF;
  RETURN NEW;
END
$$;

CREATE TRIGGER skip_deleted_id BEFORE INSERT ON photos
  FOR EACH ROW EXECUTE FUNCTION skip_deleted_photo_id();
