/**
 * @import { ClaimablePropertyPageDto, ClaimDto, ClaimPageDto, CreateClaimDto
 * } from '../generated/api-types'
 */
import { apiClient } from './client';

/** @returns {Promise<ClaimablePropertyPageDto>} */
export const searchUnclaimedProperties = (params) =>
  apiClient.get('/unclaimed-properties', { params });

/**
 * @param {CreateClaimDto} body
 * @returns {Promise<ClaimDto>}
 */
export const createClaim = (body, requestConfig) => apiClient.post('/claims', body, requestConfig);

/** @returns {Promise<ClaimPageDto>} Newest first. */
export const listOwnClaims = (params) => apiClient.get('/claims', { params });
