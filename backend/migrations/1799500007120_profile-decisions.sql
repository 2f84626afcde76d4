-- Internal: checks the caller, then locks and returns the profile.
CREATE FUNCTION lock_profile_as_staff(cohost_id uuid) RETURNS cohost_profiles
LANGUAGE plpgsql AS $$
DECLARE
  profile cohost_profiles;
BEGIN
  PERFORM assert_staff_decider('profile', cohost_id);
  SELECT * INTO profile FROM cohost_profiles
  WHERE id = cohost_id AND deleted_at IS NULL FOR NO KEY UPDATE;
  IF NOT FOUND THEN
    PERFORM raise_record_not_found('cohostId');
  END IF;
  RETURN profile;
END
$$;

-- A NULL flag keeps its stored value.
CREATE FUNCTION set_cohost_verification(
  cohost_id uuid, expected_version integer, new_is_insurance_verified boolean, new_verified boolean
) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  profile cohost_profiles := lock_profile_as_staff(cohost_id);
BEGIN
  PERFORM assert_current_version(profile.version, expected_version);
  IF new_is_insurance_verified AND get_insurance_status(profile) = 'none' THEN
    PERFORM raise_api_error(
      422, 'PROFILE_INCOMPLETE', format('cohostId=%s has insuranceStatus=none', cohost_id),
      'There is no current insurance certificate to verify.'
    );
  END IF;

  IF new_is_insurance_verified <> profile.is_insurance_verified THEN
    UPDATE cohost_profiles SET is_insurance_verified = new_is_insurance_verified WHERE id = cohost_id;
    PERFORM log_decision(
      'profile', cohost_id, profile.user_id,
      CASE WHEN new_is_insurance_verified THEN 'insurance_verified' ELSE 'insurance_unverified' END,
      NULL
    );
  END IF;
  IF new_verified <> profile.verified THEN
    UPDATE cohost_profiles SET verified = new_verified WHERE id = cohost_id;
    PERFORM log_decision(
      'profile', cohost_id, profile.user_id,
      CASE WHEN new_verified THEN 'ratings_verified' ELSE 'ratings_unverified' END, NULL
    );
  END IF;
END
$$;

-- Internal.
CREATE FUNCTION approve_profile(profile cohost_profiles) RETURNS void
LANGUAGE sql AS $$
  UPDATE cohost_profiles SET
    live_business_name = business_name, live_about = about, live_logo_photo_id = logo_photo_id,
    live_specialties = specialties, live_portfolio = portfolio,
    live_references = project_public_references(client_references),
    listed_at = CASE WHEN status = 'approved' THEN listed_at ELSE now() END,
    status = 'approved', submitted_at = NULL, reject_reason = NULL
  WHERE id = profile.id;

  SELECT enqueue_notification(
    profile.user_id, 'decision',
    CASE profile.status WHEN 'approved' THEN 'Your changes are live' ELSE 'Your profile is live' END,
    'Owners can find you, and you can pitch your leads.', '/account/cohost-profile'
  );
$$;

-- Internal. An approved profile stays listed with its last approved content.
CREATE FUNCTION reject_profile(profile cohost_profiles, reason text) RETURNS void
LANGUAGE sql AS $$
  UPDATE cohost_profiles SET
    status = CASE WHEN status = 'approved' THEN status ELSE 'rejected' END,
    submitted_at = NULL, reject_reason = reason
  WHERE id = profile.id;

  SELECT enqueue_notification(
    profile.user_id, 'decision',
    CASE profile.status
      WHEN 'approved' THEN 'Your changes weren’t approved'
      ELSE 'Your profile needs changes'
    END,
    reason, '/account/cohost-profile'
  );
$$;

CREATE FUNCTION decide_profile(
  cohost_id uuid, new_status text, reason text, expected_version integer,
  new_is_insurance_verified boolean DEFAULT NULL, new_verified boolean DEFAULT NULL
) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  profile cohost_profiles := lock_profile_as_staff(cohost_id);
BEGIN
  PERFORM assert_item_decidable(profile.submitted_at IS NOT NULL, profile.version, expected_version);
  PERFORM set_cohost_verification(
    cohost_id, expected_version, new_is_insurance_verified, new_verified
  );
  CASE new_status
    WHEN 'approved' THEN PERFORM approve_profile(profile);
    WHEN 'rejected' THEN PERFORM reject_profile(profile, reason);
  END CASE;
  PERFORM log_decision('profile', cohost_id, profile.user_id, new_status, reason);
END
$$;

GRANT EXECUTE ON FUNCTION set_cohost_verification, decide_profile TO pinekey_app;
