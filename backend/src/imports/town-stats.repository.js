import { Dependencies, Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service';

const STATS_COLUMNS = 'listing_count, avg_daily_rate, occupancy_pct, stats_source, stats_as_of';
const TOWN_COLUMNS = `id, name, county, ${STATS_COLUMNS}`;
const INPUT_COLUMNS = '"listingCount", "avgDailyRate", "occupancyPct", "statsSource", "statsAsOf"';
// The types match the table's, so a value is rounded before it is compared.
const INPUT_ROWS = `jsonb_to_recordset($1) AS stats (
  "townId" text, "listingCount" integer, "avgDailyRate" numeric(8, 2),
  "occupancyPct" numeric(5, 2), "statsSource" text, "statsAsOf" date
)`;

@Injectable()
@Dependencies(DatabaseService)
export class TownStatsRepository {
  constructor(database) {
    this.database = database;
  }

  listTowns() {
    return this.database.queryRows(`SELECT ${TOWN_COLUMNS} FROM towns ORDER BY name`);
  }

  /** Locks in id order, so that concurrent imports cannot deadlock. */
  lockTowns() {
    return this.database.queryRows('SELECT id FROM towns ORDER BY id FOR NO KEY UPDATE');
  }

  listChangedTowns(statsRows) {
    return this.database.queryRows(
      `SELECT id, stats_as_of IS NOT NULL AS has_stats
       FROM towns JOIN ${INPUT_ROWS} ON id = "townId"
       WHERE (${STATS_COLUMNS}) IS DISTINCT FROM (${INPUT_COLUMNS})`,
      [JSON.stringify(statsRows)],
    );
  }

  /** A row with only `townId` clears that town's statistics. Returns the updated towns. */
  updateStats(statsRows) {
    return this.database.queryRows(
      `UPDATE towns SET (${STATS_COLUMNS}) = (${INPUT_COLUMNS})
       FROM ${INPUT_ROWS}
       WHERE id = "townId"
       RETURNING ${TOWN_COLUMNS}`,
      [JSON.stringify(statsRows)],
    );
  }
}
