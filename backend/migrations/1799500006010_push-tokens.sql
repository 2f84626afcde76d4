CREATE TABLE push_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users
);
CREATE INDEX ON push_tokens (user_id);
ALTER TABLE push_tokens ENABLE ROW LEVEL SECURITY;

-- A device belongs to the account that registered it last.
CREATE FUNCTION register_push_token(new_token text) RETURNS void
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp AS $$
  INSERT INTO push_tokens (token, user_id) VALUES (new_token, current_user_id())
  ON CONFLICT (token) DO UPDATE SET user_id = excluded.user_id
$$;
GRANT EXECUTE ON FUNCTION register_push_token TO pinekey_app;

-- Tokens end with the user's last session, which covers account deletion.
CREATE FUNCTION delete_signed_out_push_tokens() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM push_tokens
  WHERE user_id = OLD.user_id AND NOT EXISTS (SELECT FROM sessions WHERE user_id = OLD.user_id);
  RETURN NULL;
END
$$;
CREATE TRIGGER delete_push_tokens AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION delete_signed_out_push_tokens();
