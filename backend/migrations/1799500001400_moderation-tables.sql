-- The rows that staff decide on, and the log of their decisions.

CREATE DOMAIN moderation_status AS text CHECK (VALUE IN ('pending', 'approved', 'rejected'));

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  cohost_id uuid NOT NULL REFERENCES cohost_profiles,
  author_id uuid NOT NULL REFERENCES users,
  conversation_id uuid NOT NULL REFERENCES conversations,
  author_name text NOT NULL, -- the public signature, fixed at submission
  rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL CHECK (char_length(text) BETWEEN 20 AND 2000),
  relationship text NOT NULL CHECK (relationship IN ('spoke', 'worked')),
  status moderation_status NOT NULL DEFAULT 'pending',
  reject_reason text,
  version integer NOT NULL DEFAULT 1,
  submitted_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (author_id, cohost_id)
);
CREATE INDEX ON reviews (cohost_id) WHERE status = 'approved';
CREATE INDEX ON reviews (submitted_at, id) WHERE status = 'pending';
ALTER TABLE reviews ENABLE ROW LEVEL SECURITY;

CREATE TABLE claims (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  property_id uuid NOT NULL REFERENCES properties,
  claimant_id uuid NOT NULL REFERENCES users,
  note text NOT NULL,
  status moderation_status NOT NULL DEFAULT 'pending',
  reject_reason text,
  version integer NOT NULL DEFAULT 1,
  submitted_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE UNIQUE INDEX one_pending_claim ON claims (property_id, claimant_id) WHERE status = 'pending';
CREATE INDEX ON claims (claimant_id);
ALTER TABLE claims ENABLE ROW LEVEL SECURITY;

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('profile', 'card', 'review', 'conversation')),
  target_id uuid NOT NULL,
  category text NOT NULL
    CHECK (category IN ('spam', 'scam', 'harassment', 'misleading', 'privacy', 'other')),
  note text NOT NULL DEFAULT '',
  status moderation_status NOT NULL DEFAULT 'pending',
  version integer NOT NULL DEFAULT 1,
  submitted_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON reports (submitted_at, id) WHERE status = 'pending';
CREATE INDEX ON reports (target_id);
ALTER TABLE reports ENABLE ROW LEVEL SECURITY;

CREATE TABLE staff_decisions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  actor_id uuid NOT NULL REFERENCES users,
  subject_type text NOT NULL
    CHECK (subject_type IN ('profile', 'claim', 'review', 'report', 'property')),
  subject_id uuid NOT NULL,
  subject_user_id uuid NOT NULL REFERENCES users, -- the user whose submission was decided
  action text NOT NULL,
  reason text,
  created_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON staff_decisions (created_at, id);
ALTER TABLE staff_decisions ENABLE ROW LEVEL SECURITY;

-- Keeps the stored rating equal to the mean of the approved reviews.
CREATE FUNCTION refresh_cohost_rating() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  target_cohost_id uuid := coalesce(NEW.cohost_id, OLD.cohost_id);
BEGIN
  -- The lock comes first, so the aggregate includes a concurrent approval.
  PERFORM FROM cohost_profiles WHERE id = target_cohost_id FOR NO KEY UPDATE;
  UPDATE cohost_profiles
  SET (rating_avg, rating_count) = (
    SELECT avg(rating), count(*) FROM reviews
    WHERE cohost_id = target_cohost_id AND status = 'approved'
  )
  WHERE id = target_cohost_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER refresh_rating AFTER INSERT OR DELETE OR UPDATE OF status ON reviews
  FOR EACH ROW EXECUTE FUNCTION refresh_cohost_rating();
