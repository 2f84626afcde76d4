/** @import { CreateReviewDto, OwnReviewDto } from '../generated/api-types' */
import { apiClient } from './client';

/**
 * Replaces the author's rejected review of the same co-host, if there is one.
 *
 * @param {CreateReviewDto} body
 * @returns {Promise<OwnReviewDto>}
 */
export const createReview = (body, requestConfig) =>
  apiClient.post('/reviews', body, requestConfig);
