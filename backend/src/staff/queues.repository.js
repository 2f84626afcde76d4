import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';
import { STAFF_PROFILE_COLUMNS } from './staff-profile.mapper';
import { selectAccountSummary, selectCanDecide } from './staff-subqueries';

const PROFILE_QUEUE = 'cohost_profiles WHERE submitted_at IS NOT NULL';
const CLAIM_QUEUE = "claims WHERE status = 'pending'";
const REVIEW_QUEUE = "staff_reviews WHERE status = 'pending'";
const REPORT_QUEUE = "reports WHERE status = 'pending'";

// Selects the ids first, so the joins and subqueries run for one page and not for the whole queue.
const buildPageClause = (alias, queue) => `
  WHERE ${alias}.id = ANY (ARRAY(
    SELECT id FROM ${queue}
      AND ($1::timestamptz IS NULL OR (submitted_at, id) > ($1, $2::uuid))
    ORDER BY submitted_at, id
    LIMIT $3
  ))
  ORDER BY ${alias}.submitted_at, ${alias}.id`;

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
         (SELECT count(*) FROM ${PROFILE_QUEUE}) AS profiles,
         (SELECT count(*) FROM ${CLAIM_QUEUE}) AS claims,
         (SELECT count(*) FROM ${REVIEW_QUEUE}) AS reviews,
         (SELECT count(*) FROM ${REPORT_QUEUE}) AS reports`,
    );
  }

  listProfiles(pageQuery) {
    return this.database.queryRows(
      `SELECT ${STAFF_PROFILE_COLUMNS}
       FROM cohost_profiles AS profile
       ${buildPageClause('profile', PROFILE_QUEUE)}`,
      toPageParameters(pageQuery),
    );
  }

  listClaims(pageQuery) {
    return this.database.queryRows(
      `SELECT claim.id, claim.version, claim.submitted_at, claim.note, claim.property_id,
              ${selectCanDecide('claim', 'claim.id')} AS can_decide,
              ${selectAccountSummary('claim.claimant_id')} AS claimant,
              property.title, property.address_line, property.listing_url,
              to_json(ARRAY(
                SELECT json_build_object(
                  'id', rival.id, 'version', rival.version, 'submittedAt', rival.submitted_at,
                  'note', rival.note, 'canDecide', ${selectCanDecide('claim', 'rival.id')},
                  'claimant', ${selectAccountSummary('rival.claimant_id')}
                )
                FROM claims AS rival
                WHERE rival.property_id = claim.property_id AND rival.id <> claim.id
                  AND rival.status = 'pending'
                ORDER BY rival.submitted_at, rival.id
              )) AS rivals
       FROM claims AS claim
       JOIN properties AS property ON property.id = claim.property_id
       ${buildPageClause('claim', CLAIM_QUEUE)}`,
      toPageParameters(pageQuery),
    );
  }

  listReviews(pageQuery) {
    return this.database.queryRows(
      `SELECT review.id, review.version, review.submitted_at, review.cohost_id, review.author_name,
              review.rating, review.text, review.relationship, review.has_accepted_pitch,
              ${selectCanDecide('review', 'review.id')} AS can_decide,
              ${selectAccountSummary('review.author_id')} AS author,
              cohost.live_business_name AS business_name
       FROM staff_reviews AS review
       JOIN cohost_profiles AS cohost ON cohost.id = review.cohost_id
       ${buildPageClause('review', REVIEW_QUEUE)}`,
      toPageParameters(pageQuery),
    );
  }

  listReports(pageQuery) {
    return this.database.queryRows(
      `SELECT report.id, report.version, report.submitted_at, report.target_type, report.target_id,
              report.category, report.note,
              ${selectCanDecide('report', 'report.id')} AS can_decide,
              ${selectAccountSummary('report.reporter_id')} AS reporter,
              ${selectAccountSummary('report.reported_user_id')} AS reported_account,
              report.cohost_id, report.business_name, report.property_id, report.property_title,
              report.target_text, report.review_rating, report.is_private_search,
              report.available_actions,
              (SELECT count(*) - 1 FROM reports WHERE target_id = report.target_id)
                AS other_report_count
       FROM staff_reports AS report
       ${buildPageClause('report', REPORT_QUEUE)}`,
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
