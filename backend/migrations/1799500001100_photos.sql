-- One row for each stored image. The files are named by id in the storage directory.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid REFERENCES properties,
  cohost_id uuid REFERENCES cohost_profiles,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK (num_nonnulls(property_id, cohost_id) = 1)
);
CREATE INDEX ON photos (property_id);
CREATE INDEX ON photos (cohost_id);

-- A file is served only to a viewer who can select its row at that moment.
ALTER TABLE photos ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (id, property_id, cohost_id), DELETE ON photos TO pinekey_app;
CREATE POLICY manage_own ON photos USING (
  cohost_id = (SELECT current_cohost_id())
  OR EXISTS (SELECT FROM own_properties WHERE own_properties.id = photos.property_id)
);
CREATE POLICY select_as_staff ON photos FOR SELECT USING ((SELECT is_current_user_staff()));
CREATE POLICY select_revealed ON photos FOR SELECT USING (
  EXISTS (SELECT FROM properties WHERE properties.id = photos.property_id)
);
CREATE POLICY select_from_card ON photos FOR SELECT USING (
  EXISTS (
    SELECT FROM property_cards AS card
    WHERE card.property_id = photos.property_id AND photos.id = ANY (card.photo_ids)
  )
);
CREATE POLICY select_from_directory ON photos FOR SELECT USING (
  EXISTS (
    SELECT FROM cohost_directory AS cohost
    WHERE cohost.id = photos.cohost_id
      AND (
        cohost.logo_photo_id = photos.id
        OR cohost.portfolio @> jsonb_build_array(jsonb_build_object('photoId', photos.id))
      )
  )
);
