ALTER TABLE cohost_profiles
  ADD COLUMN reply_time_measured_at timestamptz(3) NOT NULL DEFAULT '-infinity';

-- Internal: the median time from the first message of an owner's turn to the co-host's next
-- message, or NULL below five replies. It samples the last 30 messages of the last 30
-- conversations, so its cost does not grow with the messages table.
CREATE FUNCTION calculate_median_reply_minutes(target_cohost_id uuid) RETURNS integer
LANGUAGE sql STABLE AS $$
  WITH recent_conversations AS (
    SELECT id FROM conversations
    WHERE cohost_id = target_cohost_id AND last_sequence > 1
    ORDER BY last_message_at DESC
    LIMIT 30
  ), recent_messages AS (
    SELECT conversation.id AS conversation_id, message.*,
      lag(sender_role) OVER (PARTITION BY conversation.id ORDER BY sequence) AS previous_role
    FROM recent_conversations AS conversation
    CROSS JOIN LATERAL (
      SELECT sequence, sender_role, sent_at FROM messages
      WHERE conversation_id = conversation.id
      ORDER BY sequence DESC
      LIMIT 30
    ) AS message
  ), turns AS (
    SELECT sender_role,
      sent_at - lag(sent_at) OVER (PARTITION BY conversation_id ORDER BY sequence) AS delay
    FROM recent_messages
    WHERE sender_role IS DISTINCT FROM previous_role
  )
  SELECT ceil(extract(epoch FROM percentile_cont(0.5) WITHIN GROUP (ORDER BY delay)) / 60)
  FROM turns
  WHERE sender_role = 'cohost'
  HAVING count(delay) >= 5
$$;

-- Internal: measures up to batch_size co-hosts who have a message since their last measurement,
-- and returns their number. Concurrent callers take different co-hosts.
CREATE FUNCTION refresh_reply_times(batch_size integer) RETURNS bigint
LANGUAGE sql AS $$
  WITH stale_profiles AS (
    SELECT id FROM cohost_profiles AS profile
    WHERE status = 'approved'
      AND EXISTS (
        SELECT FROM conversations
        WHERE cohost_id = profile.id
          AND last_message_at BETWEEN profile.reply_time_measured_at AND now()
      )
    LIMIT batch_size
    FOR NO KEY UPDATE SKIP LOCKED
  ), measured_profiles AS (
    UPDATE cohost_profiles
    SET median_reply_minutes = calculate_median_reply_minutes(id), reply_time_measured_at = now()
    WHERE id IN (SELECT id FROM stale_profiles)
    RETURNING id
  )
  SELECT count(*) FROM measured_profiles
$$;
