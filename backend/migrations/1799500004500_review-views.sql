-- The exact time of a review could identify a private owner, so this view has the month only.
-- It is ordered by the random id within a month, because storage order follows submission order.
CREATE VIEW cohost_reviews WITH (security_barrier) AS
SELECT
  review.id, review.cohost_id, review.author_name, review.rating, review.text, review.relationship,
  to_char(review.submitted_at AT TIME ZONE 'America/New_York', 'YYYY-MM') AS month
FROM reviews AS review
JOIN cohost_profiles AS cohost ON cohost.id = review.cohost_id
WHERE review.status = 'approved' AND cohost.status = 'approved'
ORDER BY month DESC, review.id DESC;

CREATE VIEW own_reviews WITH (security_barrier) AS
SELECT
  id, cohost_id, author_id, conversation_id, author_name, rating, text, relationship, status,
  reject_reason
FROM reviews
WHERE author_id = (SELECT current_user_id());

GRANT SELECT ON cohost_reviews, own_reviews TO pinekey_app;
