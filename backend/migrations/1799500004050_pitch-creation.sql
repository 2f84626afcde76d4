-- The lock on the profile serializes a submission with a suspension. The lock on the property
-- serializes it with other submissions, hiding and closing.
CREATE FUNCTION create_pitch(
  property_id uuid, body text, services text[], fee_model text, fee_value numeric,
  available_from date, setup_fee numeric, notice_days integer,
  is_cleaning_billed_separately boolean, estimated_monthly_hours numeric
) RETURNS pitches
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  recipient_id uuid;
  refusal record;
  pitch pitches;
BEGIN
  PERFORM FROM cohost_profiles WHERE user_id = current_user_id() FOR SHARE;
  SELECT owner_id INTO recipient_id FROM properties WHERE id = property_id FOR NO KEY UPDATE;

  SELECT * INTO refusal FROM get_pitch_refusal(property_id);
  IF refusal.code = 'ACCESS_DENIED' THEN
    PERFORM raise_property_access_denied();
  ELSIF refusal.code IS NOT NULL THEN
    PERFORM raise_api_error(
      CASE WHEN refusal.code = 'COHOST_NOT_APPROVED' THEN 403 ELSE 422 END, refusal.code,
      format('The caller cannot pitch propertyId=%s', property_id), refusal.reason
    );
  END IF;

  INSERT INTO pitches (
    property_id, cohost_id, conversation_id, body, services, fee_model, fee_value, available_from,
    setup_fee, notice_days, is_cleaning_billed_separately, estimated_monthly_hours
  ) VALUES (
    property_id, current_cohost_id(), find_or_create_conversation(property_id, current_cohost_id()),
    body, services, fee_model, fee_value, available_from,
    setup_fee, notice_days, is_cleaning_billed_separately,
    CASE WHEN fee_model = 'hourly' THEN estimated_monthly_hours END
  ) RETURNING * INTO pitch;

  PERFORM append_message(pitch.conversation_id, 'pitch', pitch_id => pitch.id);
  PERFORM set_lead_stage(property_id, pitch.cohost_id, 'pitched');
  PERFORM enqueue_notification(
    recipient_id, 'pitch', 'New pitch', 'A co-host would like to look after your property.',
    format('/properties/%s/pitches', property_id), property_id
  );
  RETURN pitch;
END
$$;
GRANT EXECUTE ON FUNCTION create_pitch TO pinekey_app;
