import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { STAFF_PROFILE_COLUMNS } from './staff-profile.mapper';
import { selectAccountSummary } from './staff-subqueries';

const toLikePatterns = (search) =>
  search
    .replace(/[\\%_]/g, '\\$&')
    .split(/\s+/)
    .map((word) => `%${word}%`);

@Injectable()
@Dependencies(DatabaseService)
export class StaffCohostsRepository {
  constructor(database) {
    this.database = database;
  }

  /** Requires every word of `search`. */
  searchCohosts({ search, status, cursor, limit }) {
    return this.database.queryRows(
      `WITH page AS (
         SELECT profile.id
         FROM cohost_profiles AS profile
         JOIN users ON users.id = profile.user_id
         WHERE profile.deleted_at IS NULL
           AND profile.staff_search_text || ' ' || users.staff_search_text
             LIKE ALL (ARRAY(SELECT normalize_search_text(unnest($1::text[]))))
           AND ($2::text IS NULL OR profile.status = $2)
           AND ($3::timestamptz IS NULL OR (profile.created_at, profile.id) < ($3, $4::uuid))
         ORDER BY profile.created_at DESC, profile.id DESC
         LIMIT $5
       )
       SELECT id, business_name, status, verified, created_at,
              get_insurance_status(profile) AS insurance_status,
              ${selectAccountSummary('profile.user_id')} AS account
       FROM cohost_profiles AS profile
       WHERE id = ANY (ARRAY(SELECT id FROM page))
       ORDER BY created_at DESC, id DESC`,
      [toLikePatterns(search), status, ...decodeCursor(cursor, 2), limit + 1],
    );
  }

  findProfile(cohostId) {
    return this.database.queryRow(
      `SELECT ${STAFF_PROFILE_COLUMNS}
       FROM cohost_profiles AS profile WHERE profile.id = $1 AND profile.deleted_at IS NULL`,
      [cohostId],
    );
  }

  async setVerification(cohostId, { version, isInsuranceVerified, verified }) {
    const parameters = [cohostId, version, isInsuranceVerified, verified];
    await this.database.queryRows('SELECT set_cohost_verification($1, $2, $3, $4)', parameters);
  }

  async suspendCohost(cohostId, reason) {
    await this.database.queryRows('SELECT suspend_cohost($1, $2)', [cohostId, reason]);
  }

  async reinstateCohost(cohostId, reason) {
    await this.database.queryRows('SELECT reinstate_cohost($1, $2)', [cohostId, reason]);
  }
}
