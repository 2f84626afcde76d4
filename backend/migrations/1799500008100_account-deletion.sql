-- Internal: erases everything but the id, which conversations, pitches and blocks still reference.
-- Returns the ids of the deleted photos. Owners' hidden lists keep the id: removing it would add
-- their properties to the public counts, which the former co-host could observe.
CREATE FUNCTION erase_cohost_profile(target_cohost_id uuid) RETURNS SETOF uuid
LANGUAGE sql AS $$
  UPDATE cohost_profiles SET
    business_name = NULL, about = NULL, logo_photo_id = NULL, specialties = DEFAULT,
    portfolio = DEFAULT, client_references = DEFAULT,
    live_business_name = NULL, live_about = NULL, live_logo_photo_id = NULL,
    live_specialties = DEFAULT, live_portfolio = DEFAULT, live_references = DEFAULT,
    experience_years = NULL, town_ids = DEFAULT, services = DEFAULT, fee_model = NULL,
    fee_value = NULL, capacity_current = NULL, capacity_max = NULL, public_rating_avg = NULL,
    public_rating_count = NULL, public_rating_url = NULL, insurance_photo_id = NULL,
    insurance_expires_on = NULL, status = 'draft', reject_reason = NULL, verified = false,
    median_reply_minutes = NULL, submitted_at = NULL, deleted_at = now()
  WHERE id = target_cohost_id;

  SELECT terminate_contact(property_id, cohost_id)
  FROM property_contacts WHERE cohost_id = target_cohost_id ORDER BY property_id;

  UPDATE pitches SET body = '' WHERE cohost_id = target_cohost_id;
  DELETE FROM leads WHERE cohost_id = target_cohost_id;
  DELETE FROM reviews WHERE cohost_id = target_cohost_id;
  DELETE FROM blocks WHERE cohost_id = target_cohost_id AND blocker_role = 'cohost';
  DELETE FROM photos WHERE cohost_id = target_cohost_id RETURNING id;
$$;

-- Internal. A response stored for another user can hold this user's name or shared contact
-- details. Its key stays, so a replay still does not repeat the write.
CREATE FUNCTION erase_responses_about_user(target_user_id uuid) RETURNS void
LANGUAGE sql AS $$
  WITH related_records AS (
    SELECT target_user_id AS id
    UNION ALL SELECT id FROM cohost_profiles WHERE user_id = target_user_id
    UNION ALL SELECT id FROM properties WHERE owner_id = target_user_id
    UNION ALL SELECT id FROM conversation_participants WHERE user_id = target_user_id
  )
  UPDATE idempotency_keys SET response = NULL
  WHERE request_line || response::text ~ (SELECT string_agg(id::text, '|') FROM related_records)
$$;

-- Internal. The decision log keeps actor, action and time.
CREATE FUNCTION erase_moderation_records(target_user_id uuid) RETURNS void
LANGUAGE sql AS $$
  UPDATE staff_decisions SET reason = NULL
  WHERE subject_user_id = target_user_id
    OR subject_id IN (SELECT report_id FROM report_targets WHERE reported_user_id = target_user_id);

  UPDATE properties SET claim_status = 'none'
  WHERE id IN (
    SELECT property_id FROM claims WHERE status = 'pending'
    GROUP BY property_id HAVING bool_and(claimant_id = target_user_id)
  );

  DELETE FROM claims WHERE claimant_id = target_user_id;
  DELETE FROM reports WHERE reporter_id = target_user_id;
  DELETE FROM reviews WHERE author_id = target_user_id;
$$;

-- Internal.
CREATE FUNCTION erase_user(account users) RETURNS void
LANGUAGE sql AS $$
  DELETE FROM notifications WHERE user_id = account.id;
  DELETE FROM push_tokens WHERE user_id = account.id;
  DELETE FROM idempotency_keys WHERE user_id = account.id;
  DELETE FROM sign_in_codes WHERE email = account.email;
  DELETE FROM sign_in_events WHERE email = account.email;
  DELETE FROM user_identities WHERE user_id = account.id;
  DELETE FROM sessions WHERE user_id = account.id;

  UPDATE users SET
    email = NULL, display_name = NULL, phone = NULL, roles = DEFAULT, is_staff = false,
    disabled_notification_kinds = DEFAULT, deleted_at = now()
  WHERE id = account.id;
$$;

-- Returns the ids of the deleted photos, whose files the caller deletes after the commit.
CREATE FUNCTION delete_account() RETURNS SETOF uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  account users;
BEGIN
  -- Waits for the user's other writes; see begin_user_write.
  PERFORM pg_advisory_xact_lock(uuid_hash_extended(current_user_id(), 0));
  SELECT * INTO STRICT account FROM users WHERE id = current_user_id() FOR NO KEY UPDATE;

  PERFORM erase_responses_about_user(account.id);
  RETURN QUERY
    SELECT erase_property(id) FROM properties
    WHERE owner_id = account.id AND deleted_at IS NULL ORDER BY id;
  RETURN QUERY SELECT erase_cohost_profile(id) FROM cohost_profiles WHERE user_id = account.id;

  UPDATE messages SET body = '', client_id = NULL WHERE sender_id = account.id;
  UPDATE quote_requests SET note = ''
  WHERE property_id IN (SELECT id FROM properties WHERE owner_id = account.id);
  DELETE FROM blocks WHERE owner_id = account.id AND blocker_role = 'owner';

  PERFORM erase_moderation_records(account.id);
  PERFORM erase_user(account);
END
$$;
GRANT EXECUTE ON FUNCTION delete_account TO pinekey_app;
