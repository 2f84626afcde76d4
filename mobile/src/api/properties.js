/** @import { CreatePrivateCopyDto, CreatePropertyDto, OwnPropertyDto, OwnPropertyPageDto, PhotoDto,
 *   PropertyCardDto, PropertyDto, UpdatePropertyDto, UpdatePropertyPrivacyDto
 * } from '../generated/api-types' */
import { apiClient, uploadFile } from './client';

/** @returns {Promise<OwnPropertyPageDto>} */
export const listProperties = (params) => apiClient.get('/properties', { params });

/** @returns {Promise<PropertyDto>} */
export const getProperty = (propertyId) => apiClient.get(`/properties/${propertyId}`);

/**
 * @param {CreatePropertyDto} body
 * @returns {Promise<OwnPropertyDto>}
 */
export const createProperty = (body, requestConfig) =>
  apiClient.post('/properties', body, requestConfig);

/**
 * @param {UpdatePropertyDto} changes
 * @returns {Promise<OwnPropertyDto>}
 */
export const updateProperty = (propertyId, changes, requestConfig) =>
  apiClient.patch(`/properties/${propertyId}`, changes, requestConfig);

export const deleteProperty = (propertyId) => apiClient.delete(`/properties/${propertyId}`);

/** @returns {Promise<OwnPropertyDto>} */
export const setPropertyStatus = (propertyId, status, requestConfig) =>
  apiClient.put(`/properties/${propertyId}/status`, { status }, requestConfig);

/**
 * @param {UpdatePropertyPrivacyDto} changes
 * @returns {Promise<OwnPropertyDto>}
 */
export const updatePropertyPrivacy = (propertyId, changes) =>
  apiClient.patch(`/properties/${propertyId}/privacy`, changes);

/**
 * @param {CreatePrivateCopyDto} changes
 * @returns {Promise<OwnPropertyDto>}
 */
export const createPrivateCopy = (propertyId, changes, requestConfig) =>
  apiClient.post(`/properties/${propertyId}/private-copy`, changes, requestConfig);

/** @returns {Promise<PropertyCardDto>} */
export const previewCard = (propertyId, params) =>
  apiClient.get(`/properties/${propertyId}/card-preview`, { params });

/** @returns {Promise<PhotoDto>} */
export const addPropertyPhoto = (propertyId, { photoId, filePart }, requestConfig) =>
  uploadFile(`/properties/${propertyId}/photos`, filePart, {
    ...requestConfig,
    params: { id: photoId },
  });

/** @returns {Promise<OwnPropertyDto>} */
export const reorderPropertyPhotos = (propertyId, photoIds, requestConfig) =>
  apiClient.put(`/properties/${propertyId}/photo-order`, { photoIds }, requestConfig);

export const deletePropertyPhoto = (propertyId, photoId) =>
  apiClient.delete(`/properties/${propertyId}/photos/${photoId}`);
