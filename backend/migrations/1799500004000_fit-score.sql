-- Internal: the one definition of the fit points, for each card that the current co-host can see.
-- It uses the location that the card discloses, so the score of a county-only property says
-- nothing about its town. The barrier computes each column once, not once per reference.
CREATE VIEW card_points WITH (security_barrier) AS
SELECT
  card.property_id, card.is_seeking, card.published_at,
  shared_service_count, town_points, service_points, capacity_points, insurance_points
FROM (
  SELECT
    town_ids, counties, build_service_mask(services) AS service_mask,
    CASE WHEN has_capacity THEN 10 ELSE 0 END AS capacity_points,
    CASE WHEN get_insurance_status(profile) = 'verified' THEN 10 ELSE 0 END AS insurance_points
  FROM cohost_profiles AS profile
  WHERE id = (SELECT current_cohost_id())
  LIMIT 1 -- keeps the planner from evaluating these columns once per card
) AS cohost
CROSS JOIN visible_properties
CROSS JOIN LATERAL project_property_card(property, NULL) AS card
CROSS JOIN LATERAL (
  SELECT
    bit_count(((property).service_mask & cohost.service_mask)::bit(32)) AS shared_service_count,
    bit_count((property).service_mask::bit(32)) AS needed_service_count
) AS service_counts
CROSS JOIN LATERAL (
  SELECT
    round(40 * shared_service_count::float / greatest(needed_service_count, 1))::integer
      AS service_points,
    40 * is_town_match(card.town_id, card.county, cohost.town_ids, cohost.counties)::integer
      AS town_points
) AS points;

-- Internal.
CREATE VIEW card_fits AS
SELECT
  card_points.*, fit_score,
  fit_score >= 20 AND (town_points > 0 OR shared_service_count > 0) AS is_match
FROM card_points
CROSS JOIN LATERAL (
  SELECT town_points + service_points + capacity_points + insurance_points AS fit_score
) AS total;
