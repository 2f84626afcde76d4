-- Internal: locks the property, checks that the current user may write to the co-host about it,
-- and returns the id of their conversation.
CREATE FUNCTION open_owner_conversation(property_id uuid, cohost_id uuid) RETURNS uuid
LANGUAGE plpgsql AS $$
#variable_conflict use_variable
BEGIN
  PERFORM lock_property_as_owner(property_id);

  IF cohost_id = current_cohost_id() THEN
    PERFORM raise_api_error(
      422, 'SELF_ACTION', format('cohostId=%s is the profile of the caller', cohost_id),
      'You can’t contact your own business.'
    );
  END IF;

  IF NOT EXISTS (SELECT FROM cohost_directory WHERE id = cohost_id) THEN
    PERFORM raise_record_not_found('cohostId');
  END IF;

  IF EXISTS (
    SELECT FROM property_exclusions AS exclusion
    WHERE exclusion.property_id = property_id AND exclusion.cohost_id = cohost_id
  ) THEN
    PERFORM raise_api_error(
      422, 'COHOST_HIDDEN',
      format('propertyId=%s is hidden from cohostId=%s', property_id, cohost_id),
      'This property is hidden from this co-host, so you can’t contact them about it.'
    );
  END IF;

  -- A block leaves the co-host's other conversations with this owner as they are. A change in one
  -- would tell the co-host that two private properties have the same owner.
  IF EXISTS (
    SELECT FROM blocks AS block
    WHERE block.blocker_role = 'cohost'
      AND block.cohost_id = cohost_id
      AND block.owner_id = current_user_id()
      AND (
        block.property_id = property_id
        OR NOT EXISTS (
          SELECT FROM conversations AS conversation
          WHERE conversation.property_id = property_id
            AND conversation.cohost_id = cohost_id
            AND conversation.last_sequence > 0
        )
      )
  ) THEN
    PERFORM raise_api_error(
      422, 'COHOST_UNAVAILABLE', format('cohostId=%s does not accept this request', cohost_id),
      'This co-host isn’t taking new requests.'
    );
  END IF;

  RETURN find_or_create_conversation(property_id, cohost_id);
END
$$;
