import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { STAFF_PROFILE_COLUMNS } from './staff-profile.mapper';

const buildPageClause = (alias) => `
  AND ($1::timestamptz IS NULL OR (${alias}.submitted_at, ${alias}.id) > ($1, $2::uuid))
  ORDER BY ${alias}.submitted_at, ${alias}.id
  LIMIT $3`;

const toPageParameters = ({ cursor, limit }) => [...decodeCursor(cursor, 2), limit + 1];

@Injectable()
@Dependencies(DatabaseService)
export class QueuesRepository {
  constructor(database) {
    this.database = database;
  }

  countPendingItems() {
    return this.database.queryRow(
      `SELECT
         (SELECT count(*) FROM cohost_profiles WHERE submitted_at IS NOT NULL) AS profiles,
         (SELECT count(*) FROM claims WHERE status = 'pending') AS claims,
         (SELECT count(*) FROM staff_reviews WHERE status = 'pending') AS reviews,
         (SELECT count(*) FROM reports WHERE status = 'pending') AS reports`,
    );
  }

  listProfiles(pageQuery) {
    return this.database.queryRows(
      `SELECT ${STAFF_PROFILE_COLUMNS}
       FROM cohost_profiles AS profile
       WHERE profile.submitted_at IS NOT NULL ${buildPageClause('profile')}`,
      toPageParameters(pageQuery),
    );
  }

  listClaims(pageQuery) {
    return this.database.queryRows(
      `SELECT claim.id, claim.version, claim.submitted_at, claim.note, claim.property_id,
              can_decide_subject('claim', claim.id) AS can_decide,
              get_account_summary(claim.claimant_id) AS claimant,
              property.title, property.address_line, property.listing_url,
              to_json(ARRAY(
                SELECT json_build_object(
                  'id', rival.id, 'version', rival.version, 'submittedAt', rival.submitted_at,
                  'note', rival.note, 'canDecide', can_decide_subject('claim', rival.id),
                  'claimant', get_account_summary(rival.claimant_id)
                )
                FROM claims AS rival
                WHERE rival.property_id = claim.property_id AND rival.id <> claim.id
                  AND rival.status = 'pending'
                ORDER BY rival.submitted_at, rival.id
              )) AS rivals
       FROM claims AS claim
       JOIN properties AS property ON property.id = claim.property_id
       WHERE claim.status = 'pending' ${buildPageClause('claim')}`,
      toPageParameters(pageQuery),
    );
  }

  listReviews(pageQuery) {
    return this.database.queryRows(
      `SELECT review.id, review.version, review.submitted_at, review.cohost_id, review.author_name,
              review.rating, review.text, review.relationship, review.has_accepted_pitch,
              can_decide_subject('review', review.id) AS can_decide,
              get_account_summary(review.author_id) AS author,
              cohost.live_business_name AS business_name
       FROM staff_reviews AS review
       JOIN cohost_profiles AS cohost ON cohost.id = review.cohost_id
       WHERE review.status = 'pending' ${buildPageClause('review')}`,
      toPageParameters(pageQuery),
    );
  }

  listReports(pageQuery) {
    return this.database.queryRows(
      `SELECT report.id, report.version, report.submitted_at, report.target_type, report.target_id,
              report.category, report.note,
              can_decide_subject('report', report.id) AS can_decide,
              get_account_summary(report.reporter_id) AS reporter,
              get_account_summary(report.reported_user_id) AS reported_account,
              report.cohost_id, report.business_name, report.property_id, report.property_title,
              report.target_text, report.review_rating, report.is_private_search,
              report.available_actions,
              (SELECT count(*) - 1 FROM reports WHERE target_id = report.target_id)
                AS other_report_count
       FROM staff_reports AS report
       WHERE report.status = 'pending' ${buildPageClause('report')}`,
      toPageParameters(pageQuery),
    );
  }

  findPendingConversationReport(reportId) {
    return this.database.queryRow(
      `SELECT id FROM reports WHERE id = $1 AND target_type = 'conversation' AND status = 'pending'`,
      [reportId],
    );
  }

  listReportedMessages(reportId, { cursor, limit }) {
    return this.database.queryRows(
      `SELECT id, sequence, sender_role, kind, body, sent_at
       FROM reported_messages
       WHERE report_id = $1 AND ($2::integer IS NULL OR sequence < $2)
       ORDER BY sequence DESC
       LIMIT $3`,
      [reportId, ...decodeCursor(cursor, 1), limit + 1],
    );
  }
}
