-- Internal. The co-host is not notified: the time of a review could identify a private owner.
CREATE FUNCTION approve_review(review reviews) RETURNS void
LANGUAGE sql AS $$
  UPDATE reviews SET status = 'approved' WHERE id = review.id;

  SELECT enqueue_notification(
    review.author_id, 'decision', 'Your review is published',
    'Thank you for helping other owners choose.', '/cohosts/' || review.cohost_id
  );
$$;

-- Internal.
CREATE FUNCTION reject_review(review reviews, reason text) RETURNS void
LANGUAGE sql AS $$
  UPDATE reviews SET status = 'rejected', reject_reason = reason WHERE id = review.id;

  SELECT enqueue_notification(
    review.author_id, 'decision',
    CASE review.status
      WHEN 'approved' THEN 'Your review was taken down'
      ELSE 'Your review needs changes'
    END,
    reason, '/cohosts/' || review.cohost_id
  );
$$;

CREATE FUNCTION decide_review(review_id uuid, new_status text, reason text, expected_version integer)
RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  review reviews;
BEGIN
  PERFORM assert_staff_decider('review', review_id);
  SELECT * INTO review FROM reviews WHERE id = review_id FOR NO KEY UPDATE;
  PERFORM assert_item_decidable(review.status = 'pending', review.version, expected_version);

  CASE new_status
    WHEN 'approved' THEN PERFORM approve_review(review);
    WHEN 'rejected' THEN PERFORM reject_review(review, reason);
  END CASE;
  PERFORM log_decision('review', review_id, review.author_id, new_status, reason);
END
$$;
GRANT EXECUTE ON FUNCTION decide_review TO pinekey_app;
