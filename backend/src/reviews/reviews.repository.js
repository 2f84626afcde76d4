import { Dependencies, Injectable } from '@nestjs/common';
import { decodeCursor } from '../common/pagination';
import { DatabaseService } from '../database/database.service';

@Injectable()
@Dependencies(DatabaseService)
export class ReviewsRepository {
  constructor(database) {
    this.database = database;
  }

  submitReview({ conversationId, rating, text, relationship }) {
    return this.database.queryRow('SELECT submit_review($1, $2, $3, $4) AS cohost_id', [
      conversationId,
      rating,
      text,
      relationship,
    ]);
  }

  findEligibility(cohostId) {
    return this.database.queryRow(
      `SELECT error_code IS NULL AS can_review, reason, conversation_id, author_name,
         (SELECT json_build_object(
            'id', id, 'cohostId', cohost_id, 'authorName', review.author_name, 'rating', rating,
            'text', text, 'relationship', relationship, 'status', status,
            'rejectReason', reject_reason, 'authorId', author_id,
            'conversationId', review.conversation_id
          ) FROM own_reviews AS review WHERE cohost_id = $1) AS own_review
       FROM get_review_eligibility($1)`,
      [cohostId],
    );
  }

  findListedCohost(cohostId) {
    return this.database.queryRow('SELECT id FROM cohost_directory WHERE id = $1', [cohostId]);
  }

  listReviews(cohostId, { cursor, limit }) {
    return this.database.queryRows(
      `SELECT id, author_name, rating, text, relationship, month
       FROM cohost_reviews
       WHERE cohost_id = $1 AND ($2::text IS NULL OR (month, id) < ($2, $3::uuid))
       ORDER BY month DESC, id DESC
       LIMIT $4`,
      [cohostId, ...decodeCursor(cursor, 2), limit + 1],
    );
  }

  countReviewsByRating(cohostId) {
    return this.database.queryRows(
      `SELECT scale.rating, count(review.id) AS count
       FROM generate_series(1, 5) AS scale (rating)
       LEFT JOIN cohost_reviews AS review ON review.cohost_id = $1 AND review.rating = scale.rating
       GROUP BY scale.rating
       ORDER BY scale.rating DESC`,
      [cohostId],
    );
  }
}
