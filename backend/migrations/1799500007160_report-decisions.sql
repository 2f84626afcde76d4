-- Internal. Staff see who a private owner is and could name them in `reason`, so in a private
-- search the co-host gets default_reason and the typed text stays in the log.
CREATE FUNCTION select_disclosed_reason(
  target report_targets, recipient_id uuid, reason text, default_reason text
) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN target.is_private_search AND recipient_id <> target.owner_id THEN default_reason
    ELSE coalesce(reason, default_reason)
  END
$$;

-- Internal.
CREATE FUNCTION describe_violation(category text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT 'Our team found that something you wrote breaks Pinekey’s rules' || CASE category
    WHEN 'spam' THEN ' on spam.'
    WHEN 'scam' THEN ' on scams.'
    WHEN 'harassment' THEN ' on harassment.'
    WHEN 'misleading' THEN ' on misleading information.'
    WHEN 'privacy' THEN ' on other people’s privacy.'
    ELSE '.'
  END
$$;

-- Internal.
CREATE FUNCTION apply_report_action(report reports, target report_targets, action text, reason text)
RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF action <> ALL (target.available_actions) THEN
    PERFORM raise_api_error(
      422, 'INVALID_INPUT',
      format('action=%s is not in availableActions=%s', action, target.available_actions),
      'That action isn’t available for this report. Please look at it again.'
    );
  END IF;
  -- A review is deleted with its author's account.
  IF target.reported_user_id IS NULL THEN
    RETURN;
  END IF;

  CASE action
    WHEN 'suspend_cohost' THEN
      PERFORM suspend_cohost(target.cohost_id, reason);
    WHEN 'remove_review' THEN
      PERFORM reject_review(review, reason) FROM reviews AS review WHERE id = report.target_id;
      PERFORM log_decision('review', report.target_id, target.reported_user_id, 'removed', reason);
    WHEN 'pause_search' THEN
      UPDATE properties SET status = 'paused' WHERE id = target.property_id AND status = 'seeking';
      PERFORM log_decision('report', report.id, target.reported_user_id, 'search_paused', reason);
      PERFORM enqueue_notification(
        target.reported_user_id, 'decision', 'We paused your search', reason,
        '/account', target.property_id
      );
    WHEN 'warn' THEN
      PERFORM log_decision('report', report.id, target.reported_user_id, 'warned', reason);
      PERFORM enqueue_notification(
        target.reported_user_id, 'decision', 'A warning from the Pinekey team', reason, '/account'
      );
  END CASE;
END
$$;

-- new_status 'approved' upholds the report and 'rejected' dismisses it.
CREATE FUNCTION decide_report(
  target_report_id uuid, new_status text, reason text, expected_version integer,
  action text DEFAULT NULL
) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  report reports;
  target report_targets;
  outcome text;
BEGIN
  PERFORM assert_staff_decider('report', target_report_id);
  SELECT * INTO report FROM reports WHERE id = target_report_id FOR NO KEY UPDATE;
  PERFORM assert_item_decidable(report.status = 'pending', report.version, expected_version);
  SELECT * INTO STRICT target FROM report_targets WHERE report_id = report.id;

  CASE new_status
    WHEN 'approved' THEN
      PERFORM apply_report_action(
        report, target, coalesce(action, target.available_actions[1]),
        select_disclosed_reason(
          target, target.reported_user_id, reason, describe_violation(report.category)
        )
      );
      outcome := 'We agreed and took action. Thank you for telling us.';
    WHEN 'rejected' THEN
      outcome := select_disclosed_reason(
        target, report.reporter_id, reason, 'We found nothing that breaks Pinekey’s rules.'
      );
  END CASE;

  UPDATE reports SET status = new_status WHERE id = report.id;
  PERFORM log_decision('report', report.id, report.reporter_id, new_status, reason);
  PERFORM enqueue_notification(
    report.reporter_id, 'decision', 'We looked into your report', outcome, '/account'
  );
END
$$;
GRANT EXECUTE ON FUNCTION decide_report TO pinekey_app;
