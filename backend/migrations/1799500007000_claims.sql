-- Replaces the address once the unclaimed row is erased. A copy of the address would outlive its
-- owner's account, and erasing that copy later would show a rival that the owner had joined.
ALTER TABLE claims ADD COLUMN erased_listing_label text;
CREATE INDEX ON claims (submitted_at, id) WHERE status = 'pending';

-- Internal.
CREATE VIEW unclaimed_properties AS
SELECT id, title, address_line, town_id, county
FROM properties WHERE owner_id IS NULL AND deleted_at IS NULL;

-- Splits as tokenizeAddress does. town_id supplies the town's name when the address has a ZIP only.
CREATE FUNCTION build_address_vector(address_line text, town_id text) RETURNS tsvector
LANGUAGE sql IMMUTABLE AS $$
  SELECT array_to_tsvector(array_remove(
    regexp_split_to_array(
      replace(translate(lower(address_line), '''’', ''), '#', ' unit ') || ' ' || town_id,
      '[[:space:][:punct:]]+'
    ),
    ''
  ))
$$;
CREATE INDEX ON properties USING gin (build_address_vector(address_line, town_id))
  WHERE owner_id IS NULL AND deleted_at IS NULL;

-- A function, because a security_barrier view would keep the match from using the index.
-- It omits bedrooms, baths, sleeps and tier, which would identify a later private card.
CREATE FUNCTION search_unclaimed_properties(address_query tsquery, cursor_id uuid, row_limit integer)
RETURNS SETOF unclaimed_properties
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT * FROM unclaimed_properties
  WHERE current_user_id() IS NOT NULL
    AND build_address_vector(address_line, town_id) @@ address_query
    AND (
      cursor_id IS NULL
      OR (address_line, id) > (SELECT address_line, id FROM unclaimed_properties WHERE id = cursor_id)
    )
  ORDER BY address_line, id
  LIMIT row_limit
$$;

-- An approved claim leaves the view when its owner deletes the property.
CREATE VIEW own_claims WITH (security_barrier) AS
SELECT
  claim.id, claim.property_id, property.title,
  coalesce(property.address_line, claim.erased_listing_label) AS address_line,
  claim.note, claim.status, claim.reject_reason, claim.submitted_at
FROM claims AS claim
JOIN properties AS property ON property.id = claim.property_id
WHERE claim.claimant_id = (SELECT current_user_id())
  AND (property.deleted_at IS NULL OR claim.erased_listing_label IS NOT NULL);
GRANT SELECT ON own_claims TO pinekey_app;

CREATE FUNCTION create_claim(target_property_id uuid, new_note text) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  claim_id uuid;
BEGIN
  PERFORM FROM unclaimed_properties
  WHERE id = target_property_id AND current_user_id() IS NOT NULL FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    PERFORM raise_property_access_denied();
  END IF;

  INSERT INTO claims (property_id, claimant_id, note)
  VALUES (target_property_id, current_user_id(), new_note)
  ON CONFLICT (property_id, claimant_id) WHERE status = 'pending' DO NOTHING
  RETURNING id INTO claim_id;
  IF NOT FOUND THEN
    PERFORM raise_api_error(
      422, 'CLAIM_ALREADY_PENDING',
      format('The caller already has a pending claim for propertyId=%s', target_property_id),
      'You’ve already claimed this property. Our team is checking it.'
    );
  END IF;

  UPDATE properties SET claim_status = 'pending' WHERE id = target_property_id;
  RETURN claim_id;
END
$$;

GRANT EXECUTE ON FUNCTION build_address_vector, search_unclaimed_properties, create_claim
  TO pinekey_app;
