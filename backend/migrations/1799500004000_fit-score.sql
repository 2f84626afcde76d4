-- Internal: the one definition of the fit score, for each card that the current co-host can see.
-- It uses the location that the card discloses, so the score of a county-only property says
-- nothing about its town.
CREATE VIEW card_fits AS
SELECT
  card.property_id, card.is_seeking, card.published_at,
  shared_service_count, town_points, service_points, capacity_points, insurance_points, fit_score,
  fit_score >= 20 AND (town_points > 0 OR shared_service_count > 0) AS is_match
FROM (
  SELECT
    town_ids, counties, services,
    CASE WHEN capacity_current < capacity_max THEN 10 ELSE 0 END AS capacity_points,
    CASE WHEN get_insurance_status(profile) = 'verified' THEN 10 ELSE 0 END AS insurance_points
  FROM cohost_profiles AS profile
  WHERE id = (SELECT current_cohost_id())
  LIMIT 1 -- keeps the planner from evaluating these columns once per card
) AS cohost
CROSS JOIN property_cards AS card
CROSS JOIN LATERAL (
  SELECT
    count(*) AS shared_service_count,
    round(40 * count(*)::float / greatest(cardinality(card.services_needed), 1))::integer
      AS service_points,
    40 * is_town_match(card.town_id, card.county, cohost.town_ids, cohost.counties)::integer
      AS town_points
  FROM (SELECT unnest(card.services_needed) AS service) AS needed
  WHERE service = ANY (cohost.services)
) AS points
CROSS JOIN LATERAL (
  SELECT town_points + service_points + capacity_points + insurance_points AS fit_score
) AS total;
