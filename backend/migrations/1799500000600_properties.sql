-- An unclaimed property has no owner_id. A deleted property keeps its id and loses its details.
CREATE TABLE properties (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid DEFAULT current_user_id() REFERENCES users,
  title text,
  address_line text,
  town_id text REFERENCES towns,
  county county_name,
  lat double precision,
  lng double precision,
  bedrooms integer CHECK (bedrooms >= 0),
  baths numeric(4, 2) CHECK (baths >= 0),
  sleeps integer CHECK (sleeps > 0),
  tier text CHECK (tier IN ('standard', 'premium', 'luxury')),
  photo_ids uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_ids) <= 20),
  listing_url text,
  brief text NOT NULL DEFAULT '',
  services_needed service_list NOT NULL DEFAULT '{}',
  service_mask integer GENERATED ALWAYS AS (build_service_mask(services_needed)) STORED,
  revenue_12m numeric(10, 2) CHECK (revenue_12m >= 0),
  occupancy_pct numeric(5, 2) CHECK (occupancy_pct BETWEEN 0 AND 100),
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'seeking', 'paused', 'matched', 'closed')),
  claim_status text NOT NULL DEFAULT 'none'
    CHECK (claim_status IN ('none', 'pending', 'approved', 'rejected')),
  is_private boolean NOT NULL DEFAULT false,
  location_precision text NOT NULL DEFAULT 'town' CHECK (location_precision IN ('town', 'county')),
  hidden_from_cohosts_listed_after timestamptz(3),
  revealed_to_cohost_id uuid REFERENCES cohost_profiles,
  published_at timestamptz(3), -- start of the current search: Publish or Reopen
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  CHECK (
    deleted_at IS NOT NULL
    OR num_nulls(title, address_line, town_id, county, lat, lng, bedrooms, baths, sleeps, tier) = 0
  ),
  CHECK (status <> 'seeking' OR (published_at IS NOT NULL AND owner_id IS NOT NULL))
);
CREATE INDEX ON properties (owner_id, created_at, id);
-- The included columns let Browse filter, and the Leads Desk score, without reading the table.
CREATE INDEX seeking_properties_by_published_at ON properties (published_at, id)
  INCLUDE (owner_id, service_mask, status, location_precision, county, town_id)
  WHERE status = 'seeking' AND deleted_at IS NULL;
CREATE INDEX ON properties (revealed_to_cohost_id) WHERE revealed_to_cohost_id IS NOT NULL;
CREATE INDEX ON properties (hidden_from_cohosts_listed_after)
  WHERE hidden_from_cohosts_listed_after IS NOT NULL;

CREATE TABLE property_hidden_cohosts (
  property_id uuid NOT NULL REFERENCES properties,
  cohost_id uuid NOT NULL REFERENCES cohost_profiles,
  PRIMARY KEY (property_id, cohost_id)
);
CREATE INDEX ON property_hidden_cohosts (cohost_id);

-- The revealed co-host reads this table, so the SELECT grant omits owner_id and
-- hidden_from_cohosts_listed_after. Status and privacy change only through functions.
ALTER TABLE properties ENABLE ROW LEVEL SECURITY;
GRANT SELECT (
  id, title, address_line, town_id, county, lat, lng, bedrooms, baths, sleeps, tier, photo_ids,
  listing_url, brief, services_needed, revenue_12m, occupancy_pct, status, claim_status,
  is_private, location_precision, revealed_to_cohost_id, published_at, created_at
), INSERT (
  id, title, address_line, town_id, county, lat, lng, bedrooms, baths, sleeps, tier,
  listing_url, brief, services_needed, revenue_12m, occupancy_pct, is_private, location_precision
), UPDATE (
  title, address_line, town_id, county, lat, lng, bedrooms, baths, sleeps, tier, photo_ids,
  listing_url, brief, services_needed, revenue_12m, occupancy_pct
) ON properties TO pinekey_app;
CREATE POLICY manage_own ON properties
  USING (owner_id = (SELECT current_user_id()) AND deleted_at IS NULL);
CREATE POLICY select_revealed ON properties FOR SELECT
  USING (revealed_to_cohost_id = (SELECT current_approved_cohost_id()));
CREATE POLICY select_as_staff ON properties FOR SELECT
  USING ((SELECT is_current_user_staff()) AND deleted_at IS NULL);
CREATE POLICY update_as_staff ON properties FOR UPDATE
  USING ((SELECT is_current_user_staff()) AND deleted_at IS NULL);

-- Every column of the current user's properties.
CREATE VIEW own_properties WITH (security_barrier) AS
SELECT * FROM properties WHERE owner_id = (SELECT current_user_id()) AND deleted_at IS NULL;
GRANT SELECT ON own_properties TO pinekey_app;

ALTER TABLE property_hidden_cohosts ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON property_hidden_cohosts TO pinekey_app;
CREATE POLICY select_as_owner_or_staff ON property_hidden_cohosts FOR SELECT
  USING (property_id IN (SELECT id FROM own_properties) OR (SELECT is_current_user_staff()));
