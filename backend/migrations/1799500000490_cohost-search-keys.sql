-- A Bayesian average: every co-host starts with five notional 4-star reviews, so that one
-- 5-star review does not outrank thirty at 4.9. Rounded, because it is part of a cursor.
CREATE FUNCTION calculate_weighted_rating(rating_avg numeric, rating_count integer) RETURNS numeric
LANGUAGE sql IMMUTABLE AS $$
  SELECT round((coalesce(rating_avg, 0) * rating_count + 4 * 5) / (rating_count + 5), 4)
$$;

-- Makes "Bell’s Bed & Board" equal to "bells bed and board". NFKD separates accents from letters.
CREATE FUNCTION normalize_business_name(business_name text) RETURNS text
LANGUAGE sql IMMUTABLE AS $$
  SELECT regexp_replace(
    replace(lower(normalize(business_name, NFKD)), '&', 'and'), '[^[:alnum:]]', '', 'g'
  )
$$;

GRANT EXECUTE ON FUNCTION calculate_weighted_rating, normalize_business_name TO pinekey_app;
