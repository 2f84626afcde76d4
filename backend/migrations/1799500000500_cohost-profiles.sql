-- A new service goes at the end, because its index is its bit in a stored service mask.
CREATE FUNCTION list_services() RETURNS text[]
LANGUAGE sql IMMUTABLE AS $$
  SELECT ARRAY['cleaning', 'guest_comms', 'listing', 'pricing', 'maintenance', 'restock']
$$;

CREATE DOMAIN service_list AS text[] CHECK (VALUE <@ list_services());

-- One bit for each service, so that the intersection of two lists is a bitwise AND.
-- The schema is explicit, because pg_restore computes generated columns with no search_path.
CREATE FUNCTION build_service_mask(services text[]) RETURNS integer
LANGUAGE plpgsql IMMUTABLE STRICT AS $$
DECLARE
  service text;
  mask integer := 0;
BEGIN
  FOREACH service IN ARRAY services LOOP
    mask := mask | (1 << array_position(public.list_services(), service));
  END LOOP;
  RETURN mask;
END
$$;
GRANT EXECUTE ON FUNCTION list_services, build_service_mask TO pinekey_app;

CREATE DOMAIN fee_model AS text CHECK (VALUE IN ('percent', 'flat', 'hourly'));

CREATE TABLE cohost_profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE DEFAULT current_user_id() REFERENCES users,

  -- Moderated content, as the co-host last saved it. Only the co-host and staff read it.
  business_name text,
  about text,
  logo_photo_id uuid,
  specialties text[] NOT NULL DEFAULT '{}',
  portfolio jsonb NOT NULL DEFAULT '[]', -- [{ photoId, title, note }]
  client_references jsonb NOT NULL DEFAULT '[]', -- [{ name, relation, contact }]

  -- The public copy of the moderated content. Only a staff approval writes it.
  live_business_name text,
  live_about text,
  live_logo_photo_id uuid,
  live_specialties text[] NOT NULL DEFAULT '{}',
  live_portfolio jsonb NOT NULL DEFAULT '[]',
  live_references jsonb NOT NULL DEFAULT '[]', -- [{ relation, contactShared }]

  -- Values that apply without moderation.
  experience_years integer CHECK (experience_years >= 0),
  town_ids text[] NOT NULL DEFAULT '{}',
  services service_list NOT NULL DEFAULT '{}',
  fee_model fee_model,
  fee_value numeric(8, 2) CHECK (fee_value > 0),
  capacity_current integer CHECK (capacity_current >= 0),
  capacity_max integer CHECK (capacity_max > 0),
  public_rating_avg numeric(3, 2) CHECK (public_rating_avg BETWEEN 1 AND 5),
  public_rating_count integer CHECK (public_rating_count > 0),
  public_rating_url text,
  insurance_photo_id uuid,
  insurance_expires_on date,

  -- Guarded columns.
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'pending', 'approved', 'rejected', 'suspended')),
  reject_reason text,
  verified boolean NOT NULL DEFAULT false,
  is_insurance_verified boolean NOT NULL DEFAULT false,
  counties text[] NOT NULL DEFAULT '{}', -- derived from town_ids
  rating_avg numeric(3, 2),
  rating_count integer NOT NULL DEFAULT 0,
  median_reply_minutes integer,
  version integer NOT NULL DEFAULT 1, -- increments on each edit that staff would review
  submitted_at timestamptz(3), -- not NULL while the profile is in the staff queue
  listed_at timestamptz(3), -- latest entry into the directory: first approval or reinstatement
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),

  -- Search keys.
  search_name text GENERATED ALWAYS AS (normalize_business_name(live_business_name)) STORED,
  staff_search_text text GENERATED ALWAYS AS (
    normalize_search_text(coalesce(business_name, '') || ' ' || coalesce(live_business_name, ''))
  ) STORED,
  has_capacity boolean GENERATED ALWAYS AS (capacity_current < capacity_max) STORED,
  weighted_rating numeric
    GENERATED ALWAYS AS (calculate_weighted_rating(rating_avg, rating_count)) STORED,

  CHECK (deleted_at IS NULL OR status = 'draft'),
  CHECK (status <> 'approved' OR listed_at IS NOT NULL)
);
CREATE INDEX ON cohost_profiles (submitted_at, id) WHERE submitted_at IS NOT NULL;
CREATE INDEX profiles_for_staff_search ON cohost_profiles (created_at, id)
  INCLUDE (user_id, deleted_at, status, staff_search_text);
-- Holds every column that search filters and sorts on, so only the rows of one page are fetched.
CREATE INDEX directory_search_columns ON cohost_profiles (has_capacity DESC, weighted_rating DESC)
  INCLUDE (
    id, verified, is_insurance_verified, insurance_photo_id, insurance_expires_on, fee_model,
    fee_value, search_name, services, counties, town_ids
  )
  WHERE status = 'approved';

CREATE FUNCTION derive_cohost_counties() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.counties := ARRAY(SELECT DISTINCT county::text FROM towns WHERE id = ANY (NEW.town_ids));
  RETURN NEW;
END
$$;
CREATE TRIGGER derive_counties BEFORE INSERT OR UPDATE OF town_ids ON cohost_profiles
  FOR EACH ROW EXECUTE FUNCTION derive_cohost_counties();

CREATE FUNCTION current_cohost_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (SELECT id FROM cohost_profiles WHERE user_id = current_user_id());
END
$$;

CREATE FUNCTION current_approved_cohost_id() RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN (SELECT id FROM cohost_profiles WHERE user_id = current_user_id() AND status = 'approved');
END
$$;

CREATE FUNCTION get_insurance_status(profile cohost_profiles) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN profile.insurance_photo_id IS NULL OR profile.insurance_expires_on IS NULL THEN 'none'
    WHEN profile.insurance_expires_on < current_date THEN 'none'
    WHEN profile.is_insurance_verified THEN 'verified'
    ELSE 'reported'
  END
$$;

GRANT EXECUTE ON FUNCTION current_cohost_id, current_approved_cohost_id, get_insurance_status
  TO pinekey_app;

ALTER TABLE cohost_profiles ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (user_id), UPDATE (
  business_name, about, logo_photo_id, specialties, portfolio, client_references,
  experience_years, town_ids, services, fee_model, fee_value, capacity_current, capacity_max,
  public_rating_avg, public_rating_count, public_rating_url, insurance_photo_id, insurance_expires_on
) ON cohost_profiles TO pinekey_app;
CREATE POLICY manage_own ON cohost_profiles
  USING (user_id = (SELECT current_user_id()) AND deleted_at IS NULL);
CREATE POLICY select_as_staff ON cohost_profiles FOR SELECT
  USING ((SELECT is_current_user_staff()));

-- Internal: the public columns of every profile, for views that decide who may read them.
CREATE VIEW cohost_public_columns AS
SELECT
  id, status,
  live_business_name AS business_name,
  live_about AS about,
  live_logo_photo_id AS logo_photo_id,
  live_specialties AS specialties,
  live_portfolio AS portfolio,
  live_references AS client_references,
  experience_years, town_ids, counties, services::text[], fee_model, fee_value,
  capacity_current, capacity_max,
  get_insurance_status(cohost_profiles) AS insurance_status,
  verified, rating_avg, rating_count, median_reply_minutes,
  public_rating_avg, public_rating_count, public_rating_url,
  search_name, has_capacity, weighted_rating
FROM cohost_profiles;

CREATE VIEW cohost_directory WITH (security_barrier) AS
SELECT * FROM cohost_public_columns WHERE status = 'approved';
GRANT SELECT ON cohost_directory TO pinekey_app;
