/** @import { OwnProfileDto, PhotoDto, UpdateProfileDto } from '../generated/api-types' */
import { apiClient, uploadFile } from './client';

/** @returns {Promise<OwnProfileDto | null>} Null until the first write creates the profile. */
export const getOwnProfile = () =>
  apiClient
    .get('/me/cohost-profile')
    .catch((error) => (error.statusCode === 404 ? null : Promise.reject(error)));

/**
 * @param {UpdateProfileDto} changes
 * @returns {Promise<OwnProfileDto>}
 */
export const updateOwnProfile = (changes, requestConfig) =>
  apiClient.patch('/me/cohost-profile', changes, requestConfig);

/** @returns {Promise<OwnProfileDto>} */
export const submitOwnProfile = (requestConfig) =>
  apiClient.post('/me/cohost-profile/submit', undefined, requestConfig);

/** @returns {Promise<PhotoDto>} */
export const uploadProfilePhoto = ({ photoId, filePart }, requestConfig) =>
  uploadFile('/me/cohost-profile/photos', filePart, { ...requestConfig, params: { id: photoId } });

/** @returns {Promise<PhotoDto>} */
export const getProfilePhoto = (photoId) => apiClient.get(`/me/cohost-profile/photos/${photoId}`);
