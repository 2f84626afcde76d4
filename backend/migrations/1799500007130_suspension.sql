CREATE FUNCTION suspend_cohost(target_cohost_id uuid, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  profile cohost_profiles := lock_profile_as_staff(target_cohost_id);
BEGIN
  IF profile.status <> 'approved' THEN
    PERFORM raise_api_error(
      422, 'INVALID_STATUS_TRANSITION',
      format('cohostId=%s has status=%s, expected approved', profile.id, profile.status),
      'Only a listed co-host can be suspended.'
    );
  END IF;

  UPDATE cohost_profiles SET status = 'suspended', reject_reason = reason, submitted_at = NULL
  WHERE id = profile.id;
  -- The order keeps two concurrent suspensions from deadlocking on property rows.
  PERFORM terminate_contact(property_id, cohost_id)
  FROM property_contacts WHERE cohost_id = profile.id ORDER BY property_id;

  PERFORM log_decision('profile', profile.id, profile.user_id, 'suspended', reason);
  PERFORM enqueue_notification(
    profile.user_id, 'decision', 'Your profile is suspended', reason, '/account/cohost-profile'
  );
END
$$;

-- An owner could not pick a suspended co-host to hide from, so listed_at restarts and
-- hidden_from_cohosts_listed_after covers them.
CREATE FUNCTION reinstate_cohost(target_cohost_id uuid, reason text) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  profile cohost_profiles := lock_profile_as_staff(target_cohost_id);
BEGIN
  IF profile.status <> 'suspended' THEN
    PERFORM raise_api_error(
      422, 'INVALID_STATUS_TRANSITION',
      format('cohostId=%s has status=%s, expected suspended', profile.id, profile.status),
      'This co-host isn’t suspended.'
    );
  END IF;

  UPDATE cohost_profiles SET status = 'approved', reject_reason = NULL, listed_at = now()
  WHERE id = profile.id;

  PERFORM log_decision('profile', profile.id, profile.user_id, 'reinstated', reason);
  PERFORM enqueue_notification(
    profile.user_id, 'decision', 'Your profile is live again',
    'Owners can find you, and you can pitch your leads.', '/account/cohost-profile'
  );
END
$$;

GRANT EXECUTE ON FUNCTION suspend_cohost, reinstate_cohost TO pinekey_app;
