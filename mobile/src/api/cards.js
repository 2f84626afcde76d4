/** @import { PropertyCardDetailDto, PropertyCardPageDto } from '../generated/api-types' */
import { apiClient } from './client';

/** @returns {Promise<PropertyCardPageDto>} */
export const listCards = (params) => apiClient.get('/property-cards', { params });

/** @returns {Promise<PropertyCardDetailDto>} */
export const getCard = (propertyId) => apiClient.get(`/property-cards/${propertyId}`);
