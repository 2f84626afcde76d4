import { apiClient } from './client';

/** @returns {Promise<import('../generated/api-types').HealthDto>} */
export const getHealth = () => apiClient.get('/health');
