-- Internal.
CREATE FUNCTION reject_claim(claim claims, reason text) RETURNS void
LANGUAGE sql AS $$
  UPDATE claims SET status = 'rejected', reject_reason = reason WHERE id = claim.id;

  UPDATE properties SET claim_status = 'rejected'
  WHERE id = claim.property_id
    AND NOT EXISTS (SELECT FROM claims WHERE property_id = claim.property_id AND status = 'pending');

  SELECT enqueue_notification(
    claim.claimant_id, 'decision', 'Your claim wasn’t approved', reason, '/properties'
  );
$$;

-- Internal: precedes the erasure of a listing, whether staff delete it or approve a claim on it.
-- The reason does not say that the owner has joined: a rival claimant may be their manager.
CREATE FUNCTION close_listing_claims(listing properties) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  reason CONSTANT text :=
    'This listing is no longer available to claim. If it’s yours, add it as a new property.';
BEGIN
  PERFORM
    reject_claim(claim, reason),
    log_decision('claim', claim.id, claim.claimant_id, 'rejected', reason)
  FROM claims AS claim WHERE claim.property_id = listing.id AND claim.status = 'pending';

  UPDATE claims
  SET erased_listing_label = 'A listing in ' || (SELECT name FROM towns WHERE id = listing.town_id)
  WHERE property_id = listing.id;

  PERFORM erase_idempotent_responses(claimant_id, property_id)
  FROM claims WHERE property_id = listing.id;
END
$$;

-- Internal. Any user could read the unclaimed row's id beside its address, so that id would
-- identify a private card. The claimant gets a copy with a new id, and the original is erased.
CREATE FUNCTION approve_claim(claim claims) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  listing properties;
  draft_id uuid;
BEGIN
  SELECT * INTO STRICT listing FROM properties WHERE id = claim.property_id;
  INSERT INTO properties (
    owner_id, claim_status, title, address_line, town_id, county, lat, lng,
    bedrooms, baths, sleeps, tier, listing_url, revenue_12m, occupancy_pct
  ) VALUES (
    claim.claimant_id, 'approved', listing.title, listing.address_line, listing.town_id,
    listing.county, listing.lat, listing.lng, listing.bedrooms, listing.baths, listing.sleeps,
    listing.tier, listing.listing_url, listing.revenue_12m, listing.occupancy_pct
  ) RETURNING id INTO draft_id;

  UPDATE claims SET status = 'approved', property_id = draft_id WHERE id = claim.id;
  UPDATE imported_addresses SET property_id = draft_id WHERE property_id = listing.id;
  -- The claimant's earlier rejected claims would otherwise outlive the draft.
  DELETE FROM claims WHERE property_id = listing.id AND claimant_id = claim.claimant_id;
  PERFORM close_listing_claims(listing);
  PERFORM erase_property(listing.id);

  PERFORM enqueue_notification(
    claim.claimant_id, 'decision', 'Your claim is approved',
    'The property is now a draft in My Properties.', '/properties/' || draft_id, draft_id
  );
END
$$;

CREATE FUNCTION decide_claim(claim_id uuid, new_status text, reason text, expected_version integer)
RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  claim claims;
BEGIN
  PERFORM assert_staff_decider('claim', claim_id);
  -- The property lock serializes decisions on rival claims.
  PERFORM FROM properties
  WHERE id = (SELECT property_id FROM claims WHERE id = claim_id) FOR NO KEY UPDATE;
  SELECT * INTO claim FROM claims WHERE id = claim_id FOR NO KEY UPDATE;
  PERFORM assert_item_decidable(claim.status = 'pending', claim.version, expected_version);

  CASE new_status
    WHEN 'approved' THEN PERFORM approve_claim(claim);
    WHEN 'rejected' THEN PERFORM reject_claim(claim, reason);
  END CASE;
  PERFORM log_decision('claim', claim_id, claim.claimant_id, new_status, reason);
END
$$;
GRANT EXECUTE ON FUNCTION decide_claim TO pinekey_app;
