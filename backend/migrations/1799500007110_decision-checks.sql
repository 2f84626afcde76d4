-- Internal functions shared by every staff decision.

CREATE FUNCTION assert_staff() RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF NOT is_current_user_staff() THEN
    PERFORM raise_api_error(
      403, 'ACCESS_DENIED', 'The function requires isStaff=true', 'Only the Pinekey team can do this.'
    );
  END IF;
END
$$;

CREATE FUNCTION assert_staff_decider(subject_type text, subject_id uuid) RETURNS void
LANGUAGE plpgsql AS $$
#variable_conflict use_variable
BEGIN
  PERFORM assert_staff();
  IF EXISTS (
    SELECT FROM staff_conflicts AS conflict
    WHERE conflict.subject_type = subject_type AND conflict.subject_id = subject_id
  ) THEN
    PERFORM raise_api_error(
      403, 'SELF_ACTION', format('The caller is a party to %sId=%s', subject_type, subject_id),
      'This involves you, so someone else on the team has to decide it.'
    );
  END IF;
END
$$;

CREATE FUNCTION assert_current_version(current_version integer, expected_version integer)
RETURNS void
LANGUAGE sql AS $$
  SELECT raise_api_error(
    422, 'VERSION_CONFLICT',
    format('version=%s is stale; the current version is %s', expected_version, current_version),
    'This was edited after you opened it. Please look at it again.'
  )
  WHERE current_version IS DISTINCT FROM expected_version
$$;

-- The caller holds the item's row lock. current_version is NULL when the item does not exist.
CREATE FUNCTION assert_item_decidable(
  is_pending boolean, current_version integer, expected_version integer
) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF current_version IS NULL THEN
    PERFORM raise_record_not_found('id');
  ELSIF NOT is_pending THEN
    PERFORM raise_api_error(
      422, 'ALREADY_DECIDED', 'The item is not pending', 'This has already been decided.'
    );
  END IF;
  PERFORM assert_current_version(current_version, expected_version);
END
$$;

CREATE FUNCTION log_decision(
  subject_type text, subject_id uuid, subject_user_id uuid, action text, reason text
) RETURNS void
LANGUAGE sql AS $$
  INSERT INTO staff_decisions (actor_id, subject_type, subject_id, subject_user_id, action, reason)
  VALUES (current_user_id(), subject_type, subject_id, subject_user_id, action, reason)
$$;
