-- Internal.
CREATE FUNCTION set_lead_stage(target_property_id uuid, target_cohost_id uuid, new_stage text)
RETURNS void
LANGUAGE sql AS $$
  INSERT INTO leads (property_id, cohost_id, stage)
  VALUES (target_property_id, target_cohost_id, new_stage)
  ON CONFLICT (cohost_id, property_id) DO UPDATE
  SET stage = new_stage,
      remind_at = CASE WHEN new_stage NOT IN ('won', 'lost') THEN leads.remind_at END
$$;

-- An owner's message is a reply only after the co-host has pitched or written.
CREATE FUNCTION advance_lead_on_reply() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO leads (property_id, cohost_id, stage)
  SELECT property_id, cohost_id, 'in_talks' FROM conversations
  WHERE id = NEW.conversation_id
    AND EXISTS (
      SELECT FROM messages WHERE conversation_id = NEW.conversation_id AND sender_role = 'cohost'
    )
  ON CONFLICT (cohost_id, property_id) DO UPDATE SET stage = 'in_talks'
  WHERE leads.stage IN ('new', 'pitched');
  RETURN NULL;
END
$$;
CREATE TRIGGER advance_lead AFTER INSERT ON messages
  FOR EACH ROW WHEN (NEW.kind = 'text' AND NEW.sender_role = 'owner')
  EXECUTE FUNCTION advance_lead_on_reply();

-- The lead of a hidden co-host stays lost, as it would for a deleted property.
CREATE FUNCTION reset_lost_leads() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE leads SET stage = 'new'
  WHERE property_id = NEW.id
    AND stage = 'lost'
    AND cohost_id NOT IN (
      SELECT cohost_id FROM property_exclusions WHERE property_id = NEW.id
      UNION ALL
      SELECT cohost_id FROM blocks WHERE property_id = NEW.id
    );
  RETURN NULL;
END
$$;
CREATE TRIGGER reset_leads_on_reopen AFTER UPDATE OF status ON properties
  FOR EACH ROW WHEN (OLD.status IN ('matched', 'closed') AND NEW.status = 'seeking')
  EXECUTE FUNCTION reset_lost_leads();
