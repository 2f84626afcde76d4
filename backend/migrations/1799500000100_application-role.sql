-- Requests run as pinekey_app, which owns nothing and holds only explicit grants.
-- Roles are cluster-wide, so another database may create this one first, or concurrently.
DO $$
BEGIN
  CREATE ROLE pinekey_app NOLOGIN;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END
$$;

GRANT pinekey_app TO CURRENT_USER;
GRANT USAGE ON SCHEMA public TO pinekey_app;
ALTER TABLE pgmigrations ENABLE ROW LEVEL SECURITY;

-- A function without a GRANT is internal: only SECURITY DEFINER functions and jobs can call it.
ALTER DEFAULT PRIVILEGES REVOKE EXECUTE ON FUNCTIONS FROM PUBLIC;

-- NULL for a visitor. A transaction-local setting reads '' after the commit.
CREATE FUNCTION current_user_id() RETURNS uuid
LANGUAGE sql STABLE AS $$
  SELECT nullif(current_setting('app.user_id', true), '')::uuid
$$;

-- The server converts SQLSTATE PK<status_code> into its standard error response.
-- `message` is technical; `reason` is shown to the user.
CREATE FUNCTION raise_api_error(status_code integer, code text, message text, reason text)
RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION USING ERRCODE = 'PK' || status_code, MESSAGE = message, DETAIL = code, HINT = reason;
END
$$;

GRANT EXECUTE ON FUNCTION current_user_id, raise_api_error TO pinekey_app;

-- The SQL counterparts of PropertyAccessDeniedException and RecordNotFoundException.
CREATE FUNCTION raise_property_access_denied() RETURNS void
LANGUAGE sql AS $$
  SELECT raise_api_error(
    403, 'ACCESS_DENIED', 'propertyId does not exist or is not accessible',
    'This property isn’t available.'
  )
$$;

CREATE FUNCTION raise_record_not_found(parameter_name text) RETURNS void
LANGUAGE sql AS $$
  SELECT raise_api_error(
    404, 'NOT_FOUND', parameter_name || ' does not exist or is not accessible',
    'This is no longer available.'
  )
$$;

-- Internal, for deferred triggers only. Serializes commits, so that a derived value includes every
-- concurrent change. One lock, taken after all row locks of the request, cannot deadlock.
CREATE FUNCTION acquire_commit_lock() RETURNS void
LANGUAGE sql AS $$
  SELECT pg_advisory_xact_lock(hashtext('commit_lock'))
$$;
