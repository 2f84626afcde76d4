import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { COHOST_SUMMARY_COLUMNS } from './cohost-summary.mapper';

const FILTER_CONDITION = `
  ($1::text IS NULL OR $1 = ANY (cohost.town_ids))
  AND ($2::text IS NULL OR $2 = ANY (cohost.counties))
  AND cohost.services @> $3::text[]
  AND ($4::text IS NULL OR cohost.fee_model = $4)
  AND ($5::boolean IS NOT TRUE OR cohost.insurance_status = 'verified')
  AND ($6::boolean IS NOT TRUE OR cohost.verified)
  AND ($7::boolean IS NOT TRUE OR cohost.has_capacity)
  AND ($8::text IS NULL OR strpos(cohost.search_name, normalize_business_name($8)) > 0)`;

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

  listCohosts({ cursor, limit, ...filter }) {
    return this.database.queryRows(
      `SELECT ${COHOST_SUMMARY_COLUMNS}, has_capacity, weighted_rating
       FROM cohost_directory AS cohost
       WHERE ${FILTER_CONDITION}
         AND ($9::boolean IS NULL
              OR (has_capacity, weighted_rating, cohost.id) < ($9, $10::numeric, $11::uuid))
       ORDER BY has_capacity DESC, weighted_rating DESC, cohost.id DESC
       LIMIT $12`,
      [...listFilterParameters(filter), ...decodeCursor(cursor, 3), limit + 1],
    );
  }

  countCohostsAndOwners(filter) {
    return this.database.queryRow(
      `SELECT count(*) AS total_count, count_owners($1, $2) AS owner_count
       FROM cohost_directory AS cohost
       WHERE ${FILTER_CONDITION}`,
      listFilterParameters(filter),
    );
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
