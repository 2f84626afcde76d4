-- No grants: only sign-in reads these tables, through the privileged pool.
-- An address can have rows here before it has an account.

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash bytea NOT NULL,
  remaining_attempt_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);
ALTER TABLE sign_in_codes ENABLE ROW LEVEL SECURITY;

-- A row counts toward its address's limit until expires_at, whatever happens to the code.
CREATE TABLE sign_in_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('code_request', 'failed_attempt')),
  expires_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sign_in_events (email, kind);
ALTER TABLE sign_in_events ENABLE ROW LEVEL SECURITY;
