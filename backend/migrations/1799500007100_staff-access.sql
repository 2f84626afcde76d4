GRANT SELECT ON claims, reports, staff_decisions TO pinekey_app;
CREATE POLICY select_as_staff ON claims FOR SELECT USING ((SELECT is_current_user_staff()));
CREATE POLICY select_as_staff ON reports FOR SELECT USING ((SELECT is_current_user_staff()));
CREATE POLICY select_as_staff ON staff_decisions FOR SELECT USING ((SELECT is_current_user_staff()));

CREATE VIEW staff_reviews WITH (security_barrier) AS
SELECT
  id, cohost_id, author_id, author_name, rating, text, relationship, status, version, submitted_at,
  EXISTS (
    SELECT FROM pitches AS pitch
    JOIN properties AS property ON property.id = pitch.property_id
    WHERE pitch.cohost_id = review.cohost_id AND property.owner_id = review.author_id
      AND pitch.status = 'accepted'
  ) AS has_accepted_pitch
FROM reviews AS review
WHERE (SELECT is_current_user_staff());

CREATE VIEW staff_reports WITH (security_barrier) AS
SELECT * FROM reports JOIN report_targets ON report_id = id WHERE (SELECT is_current_user_staff());

-- Staff read a conversation only while a report on it is pending.
CREATE VIEW reported_messages WITH (security_barrier) AS
SELECT
  report.id AS report_id, message.id, message.sequence, message.sender_role, message.kind,
  coalesce(pitch.body, quote_request.note, message.body) AS body, message.sent_at
FROM reports AS report
JOIN messages AS message ON message.conversation_id = report.target_id
LEFT JOIN pitches AS pitch ON pitch.id = message.pitch_id
LEFT JOIN quote_requests AS quote_request ON quote_request.id = message.quote_request_id
WHERE report.target_type = 'conversation' AND report.status = 'pending'
  AND (SELECT is_current_user_staff());

GRANT SELECT ON staff_reviews, staff_reports, reported_messages TO pinekey_app;

-- A StaffAccountDto. It runs with the caller's rights, so the policy on users applies.
CREATE FUNCTION get_account_summary(user_id uuid) RETURNS json
LANGUAGE sql STABLE AS $$
  SELECT json_build_object(
    'id', id, 'name', coalesce(display_name, email, 'Deleted account'), 'email', email, 'phone', phone
  )
  FROM users WHERE id = user_id
$$;

-- False for a staff member who is a party to the subject, and for anyone who is not staff.
CREATE FUNCTION can_decide_subject(subject_type text, subject_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT is_current_user_staff() THEN
    RETURN false;
  END IF;
  -- Separate statements keep cached plans; one CASE expression would be replanned on each call.
  CASE subject_type
    WHEN 'profile' THEN RETURN subject_id IS DISTINCT FROM current_cohost_id();
    WHEN 'claim' THEN RETURN NOT EXISTS (
      SELECT FROM claims AS claim JOIN claims AS own_claim USING (property_id)
      WHERE claim.id = subject_id
        AND own_claim.claimant_id = current_user_id() AND own_claim.status = 'pending'
    );
    WHEN 'review' THEN RETURN NOT EXISTS (
      SELECT FROM reviews
      WHERE id = subject_id AND (author_id = current_user_id() OR cohost_id = current_cohost_id())
    );
    WHEN 'report' THEN RETURN NOT EXISTS (
      SELECT FROM reports JOIN report_targets ON report_id = id
      WHERE id = subject_id
        AND (current_user_id() IN (reporter_id, reported_user_id) OR cohost_id = current_cohost_id())
    );
  END CASE;
END
$$;

GRANT EXECUTE ON FUNCTION get_account_summary, can_decide_subject, project_public_references
  TO pinekey_app;
