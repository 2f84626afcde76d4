-- Internal: what each report is about. In a conversation, the reported user is the other party.
CREATE VIEW report_targets AS
SELECT
  report.id AS report_id,
  CASE
    WHEN report.target_type = 'review' THEN review.author_id
    WHEN report.target_type = 'profile' OR report.reporter_id = conversation.owner_id
      THEN cohost.user_id
    ELSE property.owner_id
  END AS reported_user_id,
  cohost.id AS cohost_id,
  cohost.live_business_name AS business_name,
  review.rating AS review_rating,
  CASE report.target_type
    WHEN 'profile' THEN cohost.live_about
    WHEN 'card' THEN property.brief
    WHEN 'review' THEN review.text
  END AS target_text,
  property.id AS property_id,
  property.title AS property_title,
  property.owner_id,
  coalesce(property.is_private, false) AS is_private_search,
  -- What upholding the report can do. The first element is the default.
  CASE
    WHEN review.status = 'approved' THEN ARRAY['remove_review']
    WHEN report.target_type = 'card' AND property.status = 'seeking'
      THEN ARRAY['pause_search', 'warn']
    WHEN cohost.status = 'approved'
      AND (report.target_type = 'profile' OR report.reporter_id = conversation.owner_id)
      THEN ARRAY['warn', 'suspend_cohost']
    ELSE ARRAY['warn']
  END AS available_actions
FROM reports AS report
LEFT JOIN reviews AS review ON report.target_type = 'review' AND review.id = report.target_id
LEFT JOIN conversations AS conversation
  ON report.target_type = 'conversation' AND conversation.id = report.target_id
LEFT JOIN cohost_profiles AS cohost ON cohost.id = CASE
  WHEN report.target_type = 'profile' THEN report.target_id
  ELSE coalesce(review.cohost_id, conversation.cohost_id)
END
LEFT JOIN properties AS property ON property.id = CASE
  WHEN report.target_type = 'card' THEN report.target_id
  ELSE conversation.property_id
END;

CREATE FUNCTION create_report(target_type text, target_id uuid, category text, note text)
RETURNS reports
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  report reports;
  is_visible boolean := current_user_id() IS NOT NULL AND CASE target_type
    WHEN 'profile' THEN EXISTS (SELECT FROM cohost_directory WHERE id = target_id)
    WHEN 'card' THEN EXISTS (SELECT FROM property_cards WHERE property_id = target_id)
    WHEN 'review' THEN EXISTS (SELECT FROM cohost_reviews WHERE id = target_id)
    ELSE EXISTS (SELECT FROM own_conversations WHERE id = target_id)
  END;
BEGIN
  IF NOT is_visible AND target_type = 'card' THEN
    PERFORM raise_property_access_denied();
  ELSIF NOT is_visible THEN
    PERFORM raise_record_not_found('targetId');
  END IF;

  INSERT INTO reports (reporter_id, target_type, target_id, category, note)
  VALUES (current_user_id(), target_type, target_id, category, note)
  RETURNING * INTO report;

  PERFORM FROM report_targets WHERE report_id = report.id AND reported_user_id = current_user_id();
  IF FOUND THEN
    PERFORM raise_api_error(
      422, 'SELF_ACTION', format('targetId=%s belongs to the caller', target_id),
      'You can’t report something of your own.'
    );
  END IF;
  RETURN report;
END
$$;
GRANT EXECUTE ON FUNCTION create_report TO pinekey_app;
