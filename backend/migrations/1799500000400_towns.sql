CREATE DOMAIN county_name AS text CHECK (VALUE IN ('Monroe', 'Carbon', 'Pike', 'Wayne'));

-- Market statistics stay NULL until staff enter them with a source and a date.
CREATE TABLE towns (
  id text PRIMARY KEY,
  name text NOT NULL,
  county county_name NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  listing_count integer CHECK (listing_count >= 0),
  avg_daily_rate numeric(8, 2) CHECK (avg_daily_rate >= 0),
  occupancy_pct numeric(5, 2) CHECK (occupancy_pct BETWEEN 0 AND 100),
  stats_source text,
  stats_as_of date,
  CHECK (num_nulls(listing_count, avg_daily_rate, occupancy_pct, stats_source, stats_as_of) IN (0, 5))
);

ALTER TABLE towns ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (listing_count, avg_daily_rate, occupancy_pct, stats_source, stats_as_of)
  ON towns TO pinekey_app;
CREATE POLICY select_all ON towns FOR SELECT USING (true);
CREATE POLICY update_as_staff ON towns FOR UPDATE USING ((SELECT is_current_user_staff()));
