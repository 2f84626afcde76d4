-- Ignores letter case, and apostrophes, since keyboards differ on them.
CREATE FUNCTION normalize_search_text(search_text text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT lower(translate(search_text, '''’', ''))
$$;
GRANT EXECUTE ON FUNCTION normalize_search_text TO pinekey_app;

-- A deleted account keeps its id, so that other users' conversations stay readable.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE CHECK (email = lower(email)),
  display_name text,
  phone text,
  roles text[] NOT NULL DEFAULT '{}' CHECK (roles <@ ARRAY['owner', 'cohost']),
  is_staff boolean NOT NULL DEFAULT false,
  disabled_notification_kinds text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  deleted_at timestamptz(3),
  staff_search_text text GENERATED ALWAYS AS (
    normalize_search_text(coalesce(display_name, '') || ' ' || email)
  ) STORED,
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

-- auth_id is the provider's subject claim.
CREATE TABLE user_identities (
  provider text NOT NULL CHECK (provider IN ('apple', 'google')),
  auth_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (provider, auth_id)
);
CREATE INDEX ON user_identities (user_id);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  last_used_at timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (last_used_at);

-- SECURITY DEFINER, because a plain subquery would recurse inside the policy on users.
CREATE FUNCTION is_current_user_staff() RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  RETURN EXISTS (SELECT FROM users WHERE id = current_user_id() AND is_staff);
END
$$;
GRANT EXECUTE ON FUNCTION is_current_user_staff TO pinekey_app;

ALTER TABLE users ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (display_name, phone, roles, disabled_notification_kinds)
  ON users TO pinekey_app;
CREATE POLICY select_own_or_as_staff ON users FOR SELECT
  USING (id = (SELECT current_user_id()) OR (SELECT is_current_user_staff()));
CREATE POLICY update_own ON users FOR UPDATE
  USING (id = (SELECT current_user_id()) AND deleted_at IS NULL);

ALTER TABLE user_identities ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON user_identities TO pinekey_app;
CREATE POLICY select_own ON user_identities FOR SELECT
  USING (user_id = (SELECT current_user_id()));

-- No grant: only sign-in reads sessions, through the privileged pool.
ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;

-- The first statement of every write transaction. delete_account takes the same lock exclusively,
-- so a request that was authenticated before a deletion cannot store anything after it.
CREATE FUNCTION begin_user_write(user_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('app.user_id', user_id::text, true);
  PERFORM pg_advisory_xact_lock_shared(uuid_hash_extended(user_id, 0));
  IF EXISTS (SELECT FROM users WHERE id = user_id AND deleted_at IS NOT NULL) THEN
    PERFORM raise_api_error(
      401, 'SESSION_REQUIRED', 'The account was deleted', 'Please sign in to continue.'
    );
  END IF;
END
$$;
GRANT EXECUTE ON FUNCTION begin_user_write TO pinekey_app;
