import { apiClient } from './client';

/** @returns {Promise<import('../generated/api-types').ResolvedAddressDto>} */
export const resolveAddress = (addressLine) =>
  apiClient.post('/addresses/resolve', { addressLine });
