-- One page of Browse, newest first. ORDER BY and LIMIT cannot cross the barrier of property_cards,
-- so the same query on that view would build every card before it returns the first.
-- A county-only card has no town_id, and appears under every town of its county.
CREATE FUNCTION list_seeking_cards(
  filter_town_id text,
  filter_county text,
  filter_services text[],
  cursor_published_at timestamptz,
  cursor_property_id uuid,
  row_limit integer
) RETURNS SETOF property_cards
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  town_ids text[] := ARRAY[filter_town_id];
  town_counties text[] := ARRAY(SELECT county FROM towns WHERE id = filter_town_id);
  filter_service_mask integer := build_service_mask(filter_services);
BEGIN
  RETURN QUERY
  WITH page AS (
    SELECT card.property_id
    FROM visible_properties, project_property_card(property, NULL) AS card
    WHERE card.is_seeking
      AND (
        filter_town_id IS NULL OR is_town_match(card.town_id, card.county, town_ids, town_counties)
      )
      AND (filter_county IS NULL OR card.county = filter_county)
      AND (filter_service_mask = 0 OR (property).service_mask & filter_service_mask <> 0)
      -- Unlike `cursor IS NULL OR ...`, this form is an index condition in a generic plan.
      AND ((property).published_at, (property).id)
        < (coalesce(cursor_published_at, 'infinity'), cursor_property_id)
    ORDER BY (property).published_at DESC, (property).id DESC
    LIMIT row_limit
  )
  SELECT card.*
  FROM properties AS property
  JOIN users AS owner ON owner.id = property.owner_id
  CROSS JOIN LATERAL project_property_card(property, owner.display_name) AS card
  WHERE property.id = ANY (ARRAY(SELECT property_id FROM page))
  ORDER BY property.published_at DESC, property.id DESC;
END
$$;
GRANT EXECUTE ON FUNCTION list_seeking_cards TO pinekey_app;
