-- A party receives conversation:changed only when something that this party can read differs.
-- Any other event would be a leak: it would tell a hidden co-host that the property still exists.

-- Internal: a hash of everything that conversation:changed covers.
CREATE VIEW current_conversation_digests AS
SELECT
  state.id AS conversation_id,
  state.user_id,
  md5(ROW(
    state,
    (
      SELECT disclosure FROM participant_disclosures AS disclosure
      WHERE id = state.id AND user_id = state.user_id
    ),
    (
      SELECT card
      FROM properties AS property
      JOIN users AS owner ON owner.id = property.owner_id
      CROSS JOIN LATERAL project_property_card(property, owner.display_name) AS card
      WHERE property.id = state.property_id AND NOT state.is_read_only
    ),
    ARRAY(
      SELECT status FROM pitches
      WHERE property_id = state.property_id AND cohost_id = state.cohost_id
      ORDER BY id
    )
  )::text) AS digest
FROM participant_states AS state;

CREATE TABLE published_conversation_digests (
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  user_id uuid NOT NULL,
  digest text NOT NULL,
  PRIMARY KEY (conversation_id, user_id)
);
ALTER TABLE published_conversation_digests ENABLE ROW LEVEL SECURITY;

-- Internal.
CREATE FUNCTION publish_conversation_change(conversation conversations) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE
  recipient_id uuid;
BEGIN
  PERFORM acquire_commit_lock();

  FOR recipient_id IN
    INSERT INTO published_conversation_digests AS published
    SELECT * FROM current_conversation_digests WHERE conversation_id = conversation.id
    ON CONFLICT (conversation_id, user_id) DO UPDATE SET digest = excluded.digest
      WHERE published.digest <> excluded.digest
    RETURNING user_id
  LOOP
    PERFORM publish_conversation_event('conversation:changed', recipient_id, json_build_object(
      'conversationId', conversation.id, 'propertyId', conversation.property_id
    ));
  END LOOP;
END
$$;

-- The trigger's argument names the column that holds a conversation, property or user id.
CREATE FUNCTION publish_related_conversation_changes() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  related_id uuid := coalesce(to_jsonb(NEW), to_jsonb(OLD)) ->> TG_ARGV[0];
BEGIN
  PERFORM publish_conversation_change(conversations)
  FROM conversations
  WHERE related_id IN (id, property_id, owner_id)
    OR cohost_id = (SELECT id FROM cohost_profiles WHERE user_id = related_id);
  RETURN NULL;
END
$$;

-- The triggers are deferred, so they compare a transaction's final state only.
CREATE CONSTRAINT TRIGGER publish_conversation_changes
  AFTER INSERT OR UPDATE OF owner_shares_contact, cohost_shares_contact ON conversations
  INITIALLY DEFERRED FOR EACH ROW
  EXECUTE FUNCTION publish_related_conversation_changes('id');

CREATE CONSTRAINT TRIGGER publish_conversation_changes
  AFTER INSERT ON messages
  INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.sequence = 1)
  EXECUTE FUNCTION publish_related_conversation_changes('conversation_id');

CREATE CONSTRAINT TRIGGER publish_conversation_changes
  AFTER INSERT OR UPDATE OF status ON pitches
  INITIALLY DEFERRED FOR EACH ROW
  EXECUTE FUNCTION publish_related_conversation_changes('conversation_id');

CREATE CONSTRAINT TRIGGER publish_conversation_changes
  AFTER UPDATE ON properties
  INITIALLY DEFERRED FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW)
  EXECUTE FUNCTION publish_related_conversation_changes('id');

CREATE CONSTRAINT TRIGGER publish_conversation_changes
  AFTER INSERT OR DELETE ON property_hidden_cohosts
  INITIALLY DEFERRED FOR EACH ROW
  EXECUTE FUNCTION publish_related_conversation_changes('property_id');

CREATE CONSTRAINT TRIGGER publish_conversation_changes
  AFTER INSERT OR DELETE ON blocks
  INITIALLY DEFERRED FOR EACH ROW
  EXECUTE FUNCTION publish_related_conversation_changes('owner_id');

CREATE CONSTRAINT TRIGGER publish_conversation_changes
  AFTER UPDATE OF status, listed_at, live_business_name ON cohost_profiles
  INITIALLY DEFERRED FOR EACH ROW
  EXECUTE FUNCTION publish_related_conversation_changes('user_id');

CREATE CONSTRAINT TRIGGER publish_conversation_changes
  AFTER UPDATE OF email, phone, display_name, deleted_at ON users
  INITIALLY DEFERRED FOR EACH ROW
  EXECUTE FUNCTION publish_related_conversation_changes('id');
