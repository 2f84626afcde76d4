-- True from a new certificate or public rating until the next staff decision.
ALTER TABLE cohost_profiles ADD COLUMN has_unreviewed_credentials boolean NOT NULL DEFAULT false;

-- Converts client_references into live_references, which holds no name or contact.
CREATE FUNCTION project_public_references(client_references jsonb) RETURNS jsonb
LANGUAGE sql IMMUTABLE AS $$
  SELECT to_jsonb(ARRAY(
    SELECT jsonb_build_object(
      'relation', reference ->> 'relation',
      'contactShared',
      coalesce((reference ->> 'contactShared')::boolean, reference ->> 'contact' <> '', false)
    )
    FROM jsonb_array_elements(client_references) AS reference
  ))
$$;

CREATE FUNCTION has_unapproved_content(profile cohost_profiles) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
  SELECT (
    profile.business_name, profile.about, profile.logo_photo_id, profile.specialties,
    profile.portfolio, project_public_references(profile.client_references)
  ) IS DISTINCT FROM (
    profile.live_business_name, profile.live_about, profile.live_logo_photo_id,
    profile.live_specialties, profile.live_portfolio, profile.live_references
  )
$$;

-- Keeps version, the verification flags and the staff queue consistent with every edit.
CREATE FUNCTION track_profile_changes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  is_content_changed boolean := (
    NEW.business_name, NEW.about, NEW.logo_photo_id, NEW.specialties, NEW.portfolio,
    NEW.client_references
  ) IS DISTINCT FROM (
    OLD.business_name, OLD.about, OLD.logo_photo_id, OLD.specialties, OLD.portfolio,
    OLD.client_references
  );
  is_rating_changed boolean :=
    (NEW.public_rating_avg, NEW.public_rating_count, NEW.public_rating_url)
    IS DISTINCT FROM (OLD.public_rating_avg, OLD.public_rating_count, OLD.public_rating_url);
  is_insurance_changed boolean :=
    (NEW.insurance_photo_id, NEW.insurance_expires_on)
    IS DISTINCT FROM (OLD.insurance_photo_id, OLD.insurance_expires_on);
  is_edited boolean := is_content_changed OR is_rating_changed OR is_insurance_changed;
  is_decided boolean :=
    OLD.submitted_at IS NOT NULL AND NEW.submitted_at IS NULL AND NEW.status <> 'suspended';
BEGIN
  IF is_edited THEN
    NEW.version := OLD.version + 1;
  END IF;
  IF is_rating_changed THEN
    NEW.verified := false;
  END IF;
  IF is_insurance_changed THEN
    NEW.is_insurance_verified := false;
  END IF;

  NEW.has_unreviewed_credentials :=
    (OLD.has_unreviewed_credentials AND NOT is_decided)
    OR (is_rating_changed AND NEW.public_rating_avg IS NOT NULL)
    OR (is_insurance_changed AND get_insurance_status(NEW) = 'reported');

  -- Edits made during a suspension enter the queue on reinstatement.
  IF NEW.status = 'approved' AND (is_edited OR OLD.status = 'suspended') THEN
    NEW.reject_reason := NULL;
    NEW.submitted_at := CASE
      WHEN has_unapproved_content(NEW) OR NEW.has_unreviewed_credentials
        THEN coalesce(NEW.submitted_at, now())
    END;
  END IF;
  RETURN NEW;
END
$$;
CREATE TRIGGER track_changes BEFORE UPDATE ON cohost_profiles
  FOR EACH ROW EXECUTE FUNCTION track_profile_changes();
