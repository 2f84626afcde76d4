/** @import { UpdateUserDto, UserDto } from '../generated/api-types' */
import { apiClient } from './client';

/** @returns {Promise<UserDto>} */
export const getCurrentUser = () => apiClient.get('/me');

/**
 * @param {UpdateUserDto} changes
 * @returns {Promise<UserDto>}
 */
export const updateCurrentUser = (changes, requestConfig) =>
  apiClient.patch('/me', changes, requestConfig);

export const deleteCurrentUser = () => apiClient.delete('/me');
