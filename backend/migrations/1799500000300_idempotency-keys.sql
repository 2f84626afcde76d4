CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL DEFAULT current_user_id() REFERENCES users,
  key text NOT NULL,
  request_line text NOT NULL,
  response json,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON idempotency_keys (created_at);

ALTER TABLE idempotency_keys ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (key, request_line), UPDATE (response) ON idempotency_keys TO pinekey_app;
CREATE POLICY manage_own ON idempotency_keys USING (user_id = (SELECT current_user_id()));
