-- The one definition of a complete profile. `field` is the API name; `label` is shown to the user.
CREATE FUNCTION list_missing_profile_fields(profile cohost_profiles)
RETURNS TABLE (field text, label text)
LANGUAGE sql IMMUTABLE AS $$
  SELECT field, label
  FROM (VALUES
    ('businessName', 'a business name', coalesce(profile.business_name, '') = ''),
    ('experienceYears', 'your years of experience', profile.experience_years IS NULL),
    ('townIds', 'a town', cardinality(profile.town_ids) = 0),
    ('services', 'a service', cardinality(profile.services) = 0),
    ('feeModel', 'how you charge', profile.fee_model IS NULL),
    ('feeValue', 'your fee', profile.fee_value IS NULL),
    ('capacityCurrent', 'how many homes you look after', profile.capacity_current IS NULL),
    ('capacityMax', 'how many homes you can take', profile.capacity_max IS NULL)
  ) AS requirement (field, label, is_missing)
  WHERE is_missing
$$;

CREATE FUNCTION assert_profile_complete() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM raise_api_error(
    422, 'PROFILE_INCOMPLETE',
    format('status=%s requires fields=%s', NEW.status, string_agg(field, ',')),
    format('Your profile needs: %s.', string_agg(label, ', '))
  )
  FROM list_missing_profile_fields(NEW)
  HAVING count(*) > 0;
  RETURN NEW;
END
$$;
CREATE TRIGGER assert_complete
  BEFORE UPDATE OF status, business_name, experience_years, town_ids, services, fee_model,
    fee_value, capacity_current, capacity_max
  ON cohost_profiles
  FOR EACH ROW WHEN (NEW.status IN ('pending', 'approved', 'suspended'))
  EXECUTE FUNCTION assert_profile_complete();

-- A pending or approved profile is left unchanged: its edits reach staff without a submission.
CREATE FUNCTION submit_profile() RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  profile cohost_profiles;
BEGIN
  SELECT * INTO profile FROM cohost_profiles
  WHERE user_id = current_user_id() AND deleted_at IS NULL
  FOR NO KEY UPDATE;

  IF NOT FOUND THEN
    PERFORM raise_api_error(
      422, 'PROFILE_INCOMPLETE', 'The current user has no co-host profile',
      'Fill in your profile before you submit it.'
    );
  ELSIF profile.status = 'suspended' THEN
    PERFORM raise_api_error(
      422, 'INVALID_STATUS_TRANSITION', 'A profile with status=suspended cannot be submitted',
      'Your profile is suspended, so it can’t be submitted.'
    );
  ELSIF profile.status IN ('draft', 'rejected') THEN
    UPDATE cohost_profiles
    SET status = 'pending', reject_reason = NULL, submitted_at = now(), version = version + 1
    WHERE id = profile.id;
  END IF;
END
$$;

GRANT EXECUTE ON FUNCTION list_missing_profile_fields, submit_profile TO pinekey_app;
