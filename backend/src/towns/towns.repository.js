import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

const MIN_FEE_SAMPLE_SIZE = 5;

const TOWN_COLUMNS = `
  id, name, county, lat, lng, listing_count, avg_daily_rate, occupancy_pct, stats_source,
  stats_as_of`;

@Injectable()
@Dependencies(DatabaseService)
export class TownsRepository {
  constructor(database) {
    this.database = database;
  }

  listTowns() {
    return this.database.queryRows(`SELECT ${TOWN_COLUMNS} FROM towns ORDER BY name`);
  }

  /** `locationId` is a town id, a county name or 'region'. A location with no counts has no row. */
  listLocationCounts() {
    return this.database.queryRows(
      `SELECT location_id,
              coalesce(cohost_count, 0) AS cohost_count, coalesce(owner_count, 0) AS owner_count
       FROM owner_counts FULL JOIN location_counts USING (location_id)`,
    );
  }

  findTown(townId) {
    return this.database.queryRow(`SELECT ${TOWN_COLUMNS} FROM towns WHERE id = $1`, [townId]);
  }

  findTypicalFee(townId) {
    return this.database.queryRow(
      `SELECT round(quartiles[1], 1) AS lower_quartile, round(quartiles[2], 1) AS median,
              round(quartiles[3], 1) AS upper_quartile, cohost_count
       FROM (
         SELECT percentile_cont(ARRAY[0.25, 0.5, 0.75])
                  WITHIN GROUP (ORDER BY fee_value)::numeric[] AS quartiles,
                count(*) AS cohost_count
         FROM cohost_directory
         WHERE $1 = ANY (town_ids) AND fee_model = 'percent'
       ) AS sample
       WHERE cohost_count >= $2`,
      [townId, MIN_FEE_SAMPLE_SIZE],
    );
  }
}
