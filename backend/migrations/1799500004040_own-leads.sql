-- The current co-host's leads: every stored lead, and every other card that can be pitched.
-- All that a stored lead says of its property comes through scored_cards, so a hidden property
-- and a deleted one give the same row.
CREATE VIEW own_leads WITH (security_barrier) AS
SELECT
  lead_property_id AS property_id, stage, remind_at,
  property_id IS NOT NULL AS has_card,
  published_at, fit_score, shared_service_count,
  town_points, service_points, capacity_points, insurance_points,
  lead_conversation_id AS conversation_id, open_pitch_id,
  is_quote_requested IS TRUE AS is_quote_requested,
  CASE WHEN property_id IS NULL THEN 'ACCESS_DENIED' ELSE refusal_code END AS refusal_code
FROM (
  SELECT
    lead.property_id AS lead_property_id,
    (SELECT conversation_id FROM pitch_histories WHERE property_id = lead.property_id)
      AS lead_conversation_id,
    lead.stage, lead.remind_at, card.*
  FROM leads AS lead
  -- A join condition cannot enter a security barrier. LIMIT makes this an index lookup per lead.
  LEFT JOIN LATERAL (
    SELECT * FROM scored_cards WHERE property_id = lead.property_id LIMIT 1
  ) AS card ON true
  WHERE lead.cohost_id = (SELECT current_approved_cohost_id())
  UNION ALL
  SELECT card.property_id, card.conversation_id, 'new', NULL, card.*
  FROM scored_cards AS card
  WHERE card.refusal_code IS NULL
    AND card.is_seeking -- implied by refusal_code, which cannot use the partial index
    AND card.property_id NOT IN (
      SELECT property_id FROM leads WHERE cohost_id = (SELECT current_cohost_id())
    )
) AS candidate;
GRANT SELECT ON own_leads TO pinekey_app;

-- A NULL new_stage keeps the stage. new_remind_at applies only when is_reminder_changed.
CREATE FUNCTION update_lead(
  target_property_id uuid, new_stage text, is_reminder_changed boolean, new_remind_at timestamptz
) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  lead own_leads;
BEGIN
  PERFORM FROM properties WHERE id = target_property_id FOR NO KEY UPDATE;
  SELECT * INTO lead FROM own_leads WHERE property_id = target_property_id;
  IF NOT FOUND THEN
    PERFORM raise_property_access_denied();
  END IF;
  new_stage := coalesce(new_stage, lead.stage);

  -- A reactivated lead would be lost again when the owner closes the search, which would show
  -- that the property was hidden and not deleted.
  IF NOT lead.has_card AND (new_stage NOT IN (lead.stage, 'lost') OR new_remind_at IS NOT NULL) THEN
    PERFORM raise_api_error(
      422, 'LEAD_CLOSED', 'A lead without a card accepts only stage=lost or remindAt=null',
      'This search has ended.'
    );
  END IF;

  IF new_stage IN ('won', 'lost') AND new_remind_at IS NOT NULL THEN
    PERFORM raise_api_error(
      422, 'LEAD_CLOSED', format('remindAt must be null for stage=%s', new_stage),
      'Won and lost leads don’t have reminders. Move this one to another stage first.'
    );
  END IF;

  PERFORM set_lead_stage(target_property_id, current_cohost_id(), new_stage);
  UPDATE leads SET remind_at = new_remind_at
  WHERE is_reminder_changed AND cohost_id = current_cohost_id() AND property_id = target_property_id;
END
$$;
GRANT EXECUTE ON FUNCTION update_lead TO pinekey_app;
