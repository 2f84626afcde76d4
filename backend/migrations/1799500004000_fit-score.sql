-- The one definition of the fit score. It takes the location that the card discloses, so the
-- score of a county-only property says nothing about its town.
CREATE FUNCTION compute_fit(
  card_town_id text, card_county text, services_needed text[], cohost cohost_profiles
) RETURNS TABLE (
  shared_service_count integer, town_points integer, service_points integer,
  capacity_points integer, insurance_points integer, fit_score integer, is_match boolean
)
LANGUAGE sql STABLE AS $$
  SELECT
    shared.service_count, points.town, points.services, points.capacity, points.insurance,
    total.score,
    total.score >= 20 AND (points.town > 0 OR shared.service_count > 0)
  FROM (
    SELECT count(*)::integer AS service_count
    FROM unnest(services_needed) AS service
    WHERE service = ANY (cohost.services)
  ) AS shared,
  LATERAL (
    SELECT
      40 * is_town_match(card_town_id, card_county, cohost.town_ids, cohost.counties)::integer
        AS town,
      round(40.0 * shared.service_count / greatest(cardinality(services_needed), 1))::integer
        AS services,
      CASE WHEN cohost.capacity_current < cohost.capacity_max THEN 10 ELSE 0 END AS capacity,
      CASE WHEN get_insurance_status(cohost) = 'verified' THEN 10 ELSE 0 END AS insurance
  ) AS points,
  LATERAL (
    SELECT points.town + points.services + points.capacity + points.insurance AS score
  ) AS total
$$;
GRANT EXECUTE ON FUNCTION compute_fit TO pinekey_app;
