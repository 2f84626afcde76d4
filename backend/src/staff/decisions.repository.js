import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { selectAccountSummary } from './staff-subqueries';

@Injectable()
@Dependencies(DatabaseService)
export class DecisionsRepository {
  constructor(database) {
    this.database = database;
  }

  async decideProfile(id, { status, reason, version, isInsuranceVerified, verified }) {
    const parameters = [id, status, reason, version, isInsuranceVerified, verified];
    await this.database.queryRows('SELECT decide_profile($1, $2, $3, $4, $5, $6)', parameters);
  }

  async decideClaim(id, { status, reason, version }) {
    const parameters = [id, status, reason, version];
    await this.database.queryRows('SELECT decide_claim($1, $2, $3, $4)', parameters);
  }

  async decideReview(id, { status, reason, version }) {
    const parameters = [id, status, reason, version];
    await this.database.queryRows('SELECT decide_review($1, $2, $3, $4)', parameters);
  }

  async decideReport(id, { status, reason, version, action }) {
    const parameters = [id, status, reason, version, action];
    await this.database.queryRows('SELECT decide_report($1, $2, $3, $4, $5)', parameters);
  }

  listDecisions({ accountId, cursor, limit }) {
    return this.database.queryRows(
      `SELECT id, subject_type, subject_id, action, reason, created_at,
              ${selectAccountSummary('actor_id')} AS actor,
              ${selectAccountSummary('subject_user_id')} AS subject_account,
              CASE subject_type
                WHEN 'profile' THEN (SELECT business_name FROM cohost_profiles WHERE id = subject_id)
                WHEN 'review' THEN (
                  SELECT live_business_name FROM cohost_profiles
                  WHERE id = (SELECT cohost_id FROM staff_reviews WHERE id = subject_id)
                )
                WHEN 'claim' THEN (
                  SELECT coalesce(property.address_line, claim.erased_listing_label)
                  FROM claims AS claim
                  LEFT JOIN properties AS property ON property.id = claim.property_id
                  WHERE claim.id = subject_id
                )
              END AS subject_name
       FROM staff_decisions
       WHERE ($1::uuid IS NULL OR subject_user_id = $1)
         AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
       ORDER BY created_at DESC, id DESC
       LIMIT $4`,
      [accountId, ...decodeCursor(cursor, 2), limit + 1],
    );
  }
}
