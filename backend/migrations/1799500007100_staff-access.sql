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

-- summary is a StaffAccountDto.
CREATE VIEW staff_accounts WITH (security_barrier) AS
SELECT
  id,
  json_build_object(
    'id', id, 'name', coalesce(display_name, email, 'Deleted account'), 'email', email, 'phone', phone
  ) AS summary
FROM users
WHERE (SELECT is_current_user_staff());

-- The subjects that the current staff member is a party to, and therefore cannot decide.
CREATE VIEW staff_conflicts WITH (security_barrier) AS
SELECT subject_type, subject_id
FROM (
  SELECT 'profile' AS subject_type, id AS subject_id FROM cohost_profiles
  WHERE user_id = (SELECT current_user_id())
  UNION ALL
  SELECT 'claim', claim.id FROM claims AS claim JOIN claims AS own_claim USING (property_id)
  WHERE own_claim.claimant_id = (SELECT current_user_id()) AND own_claim.status = 'pending'
  UNION ALL
  SELECT 'review', id FROM reviews
  WHERE author_id = (SELECT current_user_id()) OR cohost_id = (SELECT current_cohost_id())
  UNION ALL
  SELECT 'report', id FROM reports JOIN report_targets ON report_id = id
  WHERE (SELECT current_user_id()) IN (reporter_id, reported_user_id)
    OR cohost_id = (SELECT current_cohost_id())
) AS conflict
WHERE (SELECT is_current_user_staff());

GRANT SELECT ON staff_reviews, staff_reports, reported_messages, staff_accounts, staff_conflicts
  TO pinekey_app;
GRANT EXECUTE ON FUNCTION project_public_references TO pinekey_app;
