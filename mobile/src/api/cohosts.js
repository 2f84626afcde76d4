/** @import { CohostDto, CohostPageDto, ReviewPageDto } from '../generated/api-types' */
import { apiClient } from './client';

/** @returns {Promise<CohostPageDto>} */
export const listCohosts = (params) => apiClient.get('/cohosts', { params });

/** @returns {Promise<CohostDto>} */
export const getCohost = (cohostId) => apiClient.get(`/cohosts/${cohostId}`);

/** @returns {Promise<ReviewPageDto>} */
export const listCohostReviews = (cohostId, params) =>
  apiClient.get(`/cohosts/${cohostId}/reviews`, { params });
