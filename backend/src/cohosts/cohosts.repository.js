import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { COHOST_SUMMARY_COLUMNS } from './cohost-summary.mapper';

// The subquery normalizes the search text once, not once per row.
const FILTER_CONDITION = `
  ($1::text IS NULL OR $1 = ANY (town_ids))
  AND ($2::text IS NULL OR $2 = ANY (counties))
  AND (cardinality($3::text[]) = 0 OR services @> $3)
  AND ($4::text IS NULL OR fee_model = $4)
  AND ($5::boolean IS NOT TRUE OR insurance_status = 'verified')
  AND ($6::boolean IS NOT TRUE OR verified)
  AND ($7::boolean IS NOT TRUE OR has_capacity)
  AND ($8::text IS NULL OR strpos(search_name, (SELECT normalize_business_name($8))) > 0)`;

const listFilterParameters = (filter) => [
  filter.townId,
  filter.county,
  filter.services,
  filter.feeModel,
  filter.insured,
  filter.verified,
  filter.hasCapacity,
  filter.query,
];

@Injectable()
@Dependencies(DatabaseService)
export class CohostsRepository {
  constructor(database) {
    this.database = database;
  }

  /** The counts share the statement, so an empty page is one row without a co-host. */
  async listCohosts({ cursor, limit, ...filter }) {
    const rows = await this.database.queryRows(
      `WITH matches AS (
         SELECT id, has_capacity, weighted_rating FROM cohost_directory WHERE ${FILTER_CONDITION}
       ), page AS (
         SELECT id FROM matches
         WHERE $9::boolean IS NULL
            OR (has_capacity, weighted_rating, id) < ($9, $10::numeric, $11::uuid)
         ORDER BY has_capacity DESC, weighted_rating DESC, id DESC
         LIMIT $12
       )
       SELECT total_count, owner_count, has_capacity, weighted_rating, ${COHOST_SUMMARY_COLUMNS}
       FROM (SELECT count(*) AS total_count, count_owners($1, $2) AS owner_count FROM matches) AS counts
       LEFT JOIN cohost_directory AS cohost ON cohost.id = ANY (ARRAY(SELECT id FROM page))
       ORDER BY has_capacity DESC, weighted_rating DESC, cohost.id DESC`,
      [...listFilterParameters(filter), ...decodeCursor(cursor, 3), limit + 1],
    );
    const [{ totalCount, ownerCount }] = rows;
    return { rows: rows.filter((row) => row.id), counts: { totalCount, ownerCount } };
  }

  findCohost(cohostId) {
    return this.database.queryRow(
      `SELECT ${COHOST_SUMMARY_COLUMNS}, cohost.about, cohost.portfolio, cohost.client_references,
              cohost.id IS NOT DISTINCT FROM current_cohost_id() AS is_own
       FROM cohost_directory AS cohost
       WHERE cohost.id = $1`,
      [cohostId],
    );
  }
}
