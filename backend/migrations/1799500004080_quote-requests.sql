CREATE FUNCTION create_quote_request(target_property_id uuid, target_cohost_id uuid, note text)
RETURNS quote_requests
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  conversation_id uuid := open_owner_conversation(target_property_id, target_cohost_id);
  request quote_requests;
BEGIN
  -- The answer to a quote request is a pitch, and only a seeking property takes pitches.
  IF NOT EXISTS (SELECT FROM properties WHERE id = target_property_id AND status = 'seeking') THEN
    PERFORM raise_api_error(
      422, 'PROPERTY_NOT_SEEKING', format('propertyId=%s is not seeking', target_property_id),
      'Publish this property or restart its search first, so the co-host can send you a quote.'
    );
  END IF;

  INSERT INTO quote_requests (property_id, cohost_id, conversation_id, note)
  VALUES (target_property_id, target_cohost_id, conversation_id, note)
  RETURNING * INTO request;
  PERFORM append_message(conversation_id, 'quote_request', quote_request_id => request.id);

  INSERT INTO leads (property_id, cohost_id) VALUES (target_property_id, target_cohost_id)
  ON CONFLICT (cohost_id, property_id) DO UPDATE SET stage = 'new'
  WHERE leads.stage IN ('won', 'lost');

  PERFORM notify_conversation_cohost(
    conversation_id, 'quote_request', 'New quote request', 'An owner would like a quote from you.'
  );
  RETURN request;
END
$$;
GRANT EXECUTE ON FUNCTION create_quote_request TO pinekey_app;
