/** @import { CreatePitchDto, PitchDto, ReceivedPitchPageDto } from '../generated/api-types' */
import { apiClient } from './client';

/**
 * @param {CreatePitchDto} body
 * @returns {Promise<PitchDto>}
 */
export const createPitch = (body, requestConfig) => apiClient.post('/pitches', body, requestConfig);

/** @returns {Promise<ReceivedPitchPageDto>} Open pitches first, then newest first. */
export const listReceivedPitches = (propertyId, params) =>
  apiClient.get(`/properties/${propertyId}/pitches`, { params });

/** @returns {Promise<PitchDto>} */
export const setPitchStatus = (pitchId, status, requestConfig) =>
  apiClient.put(`/pitches/${pitchId}/status`, { status }, requestConfig);
