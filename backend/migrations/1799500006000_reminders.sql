-- Internal. Marking a lead and enqueueing its notification commit together, so a reminder is
-- enqueued once across restarts and server processes.
CREATE FUNCTION enqueue_due_reminders(batch_size integer) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  reminder record;
BEGIN
  FOR reminder IN
    SELECT lead.cohost_id, lead.property_id, lead.remind_at, cohost.user_id
    FROM leads AS lead
    JOIN cohost_profiles AS cohost ON cohost.id = lead.cohost_id
    JOIN users AS recipient ON recipient.id = cohost.user_id
    JOIN properties AS property ON property.id = lead.property_id
    WHERE lead.remind_at <= now() AND lead.remind_at IS DISTINCT FROM lead.notified_remind_at
      AND cohost.status = 'approved'
    ORDER BY lead.remind_at
    LIMIT batch_size
    -- The notification's foreign keys need these two locks. Waiting for them while holding the
    -- lead would deadlock with a request, which locks the property first.
    FOR KEY SHARE OF recipient, property SKIP LOCKED
    FOR UPDATE OF lead SKIP LOCKED
  LOOP
    UPDATE leads SET notified_remind_at = remind_at
    WHERE cohost_id = reminder.cohost_id AND property_id = reminder.property_id;

    PERFORM enqueue_notification(
      reminder.user_id, 'reminder', 'Time to follow up', 'You asked us to remind you about a lead.',
      '/leads', reminder.property_id, reminder.remind_at
    );
  END LOOP;
END
$$;

-- A device that reconnects must not show a reminder that was since moved or cleared.
CREATE FUNCTION delete_stale_reminder() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM notifications
  WHERE kind = 'reminder' AND property_id = OLD.property_id
    AND user_id = (SELECT user_id FROM cohost_profiles WHERE id = OLD.cohost_id);
  RETURN NULL;
END
$$;
CREATE TRIGGER delete_stale_reminder AFTER UPDATE OF remind_at ON leads
  FOR EACH ROW WHEN (OLD.remind_at IS DISTINCT FROM NEW.remind_at)
  EXECUTE FUNCTION delete_stale_reminder();
