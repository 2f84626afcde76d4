-- Internal: 'Dana W.', or an anonymous signature for an owner who has any private property.
CREATE FUNCTION build_review_signature(author_id uuid) RETURNS text
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN CASE
    WHEN EXISTS (SELECT FROM properties WHERE owner_id = author_id AND is_private)
      OR display_name IS NULL
      -- The signature is public, so it cannot be an e-mail address or a phone number.
      OR display_name ~ '[@\d]'
      THEN 'Owner in the Poconos'
    ELSE concat(
      substring(display_name FROM '\S+'),
      ' ' || upper(substring(name_without_suffix FROM '\s(\S)\S*$')) || '.'
    )
  END
  FROM users, regexp_replace(display_name, ',?\s+(jr|sr|ii|iii|iv)\.?$', '', 'i') AS name_without_suffix
  WHERE id = author_id;
END
$$;

-- Whether the current user, or a visitor, may review a co-host. error_code is NULL when they may.
-- A read-only conversation still counts, so that a co-host cannot prevent a review with a block.
CREATE FUNCTION get_review_eligibility(
  target_cohost_id uuid,
  OUT error_code text, OUT reason text, OUT conversation_id uuid, OUT author_name text
)
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  review_status text := (SELECT status FROM own_reviews WHERE cohost_id = target_cohost_id);
BEGIN
  author_name := build_review_signature(current_user_id());

  SELECT conversation.id INTO conversation_id
  FROM conversations AS conversation
  WHERE conversation.owner_id = current_user_id() AND conversation.cohost_id = target_cohost_id
    AND EXISTS (
      SELECT FROM messages
      WHERE messages.conversation_id = conversation.id AND kind = 'text' AND sender_role = 'owner'
    )
    AND EXISTS (
      SELECT FROM messages
      WHERE messages.conversation_id = conversation.id AND kind = 'text' AND sender_role = 'cohost'
    )
  ORDER BY conversation.created_at
  LIMIT 1;

  error_code := 'REVIEW_NOT_ELIGIBLE';
  IF current_user_id() IS NULL THEN
    reason := 'Sign in to review a co-host you’ve spoken with.';
  ELSIF target_cohost_id = current_cohost_id() THEN
    reason := 'You can’t review your own business.';
  ELSIF review_status = 'pending' THEN
    error_code := 'REVIEW_ALREADY_EXISTS';
    reason := 'Your review is with our team. It will appear once it’s approved.';
  ELSIF review_status = 'approved' THEN
    error_code := 'REVIEW_ALREADY_EXISTS';
    reason := 'You’ve already reviewed this co-host.';
  ELSIF NOT EXISTS (SELECT FROM cohost_directory WHERE id = target_cohost_id) THEN
    reason := 'This co-host isn’t on Pinekey right now.';
  ELSIF conversation_id IS NULL THEN
    reason := 'You can leave a review once you and this co-host have each sent a message.';
  ELSE
    error_code := NULL;
  END IF;
END
$$;

-- Creates the current user's review, or replaces their rejected one, and returns the co-host's id.
CREATE FUNCTION submit_review(
  target_conversation_id uuid, new_rating integer, new_text text, new_relationship text
) RETURNS uuid
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  target_cohost_id uuid;
  eligibility record;
BEGIN
  SELECT cohost_id INTO target_cohost_id FROM conversations
  WHERE id = target_conversation_id
    AND (owner_id = current_user_id() OR (cohost_id = current_cohost_id() AND last_sequence > 0));
  IF NOT FOUND THEN
    PERFORM raise_record_not_found('conversationId');
  END IF;

  -- Serializes one author's submissions, so the second one sees the first.
  PERFORM pg_advisory_xact_lock(hashtextextended('submit_review:' || current_user_id(), 0));
  eligibility := get_review_eligibility(target_cohost_id);
  IF eligibility.error_code IS NOT NULL THEN
    PERFORM raise_api_error(
      422, eligibility.error_code,
      format('The caller cannot submit a review for cohostId=%s', target_cohost_id),
      eligibility.reason
    );
  END IF;

  INSERT INTO reviews (cohost_id, author_id, conversation_id, author_name, rating, text, relationship)
  VALUES (
    target_cohost_id, current_user_id(), eligibility.conversation_id, eligibility.author_name,
    new_rating, new_text, new_relationship
  )
  ON CONFLICT (author_id, cohost_id) DO UPDATE SET
    author_name = excluded.author_name, rating = excluded.rating, text = excluded.text,
    relationship = excluded.relationship, status = 'pending', reject_reason = NULL,
    version = reviews.version + 1, submitted_at = now();

  RETURN target_cohost_id;
END
$$;

GRANT EXECUTE ON FUNCTION get_review_eligibility, submit_review TO pinekey_app;
