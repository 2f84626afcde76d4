CREATE FUNCTION calculate_email_due_time() RETURNS timestamptz
LANGUAGE sql STABLE AS $$
  SELECT now() + interval '10 minutes'
$$;

-- title and body name no person and no property: a row outlives a reveal, is sent by e-mail,
-- and appears on a lock screen.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL
    CHECK (kind IN ('reminder', 'lead', 'pitch', 'quote_request', 'message', 'decision')),
  title text NOT NULL,
  body text NOT NULL,
  path text NOT NULL, -- the app URL that a tap opens
  property_id uuid REFERENCES properties,
  remind_at timestamptz(3), -- for a reminder, the leads.remind_at value that it was sent for
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  pushed_at timestamptz(3),
  read_at timestamptz(3),
  email_due_at timestamptz(3) DEFAULT calculate_email_due_time(), -- NULL once sent or abandoned
  email_attempt_count integer NOT NULL DEFAULT 0
);
CREATE INDEX ON notifications (user_id, created_at);
CREATE INDEX ON notifications (property_id);
CREATE INDEX ON notifications (created_at) WHERE pushed_at IS NULL AND read_at IS NULL;
CREATE INDEX ON notifications (email_due_at) WHERE read_at IS NULL AND kind <> 'reminder';

ALTER TABLE notifications ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (read_at) ON notifications TO pinekey_app;
CREATE POLICY manage_own ON notifications USING (user_id = (SELECT current_user_id()));

-- Internal: commits with the caller's transaction, and honors the recipient's settings.
-- The row is the only copy of a notice for /account, such as a warning, so a disabled kind still
-- stores it, with nothing left to push or e-mail.
CREATE FUNCTION enqueue_notification(
  recipient_id uuid, kind text, title text, body text, path text,
  property_id uuid DEFAULT NULL, remind_at timestamptz DEFAULT NULL
) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO notifications (
    user_id, kind, title, body, path, property_id, remind_at, pushed_at, email_due_at
  )
  SELECT
    id, kind, title, body, path, property_id, remind_at,
    CASE WHEN NOT is_enabled THEN now() END,
    CASE WHEN is_enabled THEN calculate_email_due_time() END
  FROM users, LATERAL (SELECT kind <> ALL (disabled_notification_kinds) AS is_enabled) AS setting
  WHERE id = recipient_id AND deleted_at IS NULL AND (is_enabled OR path = '/account');
END
$$;
