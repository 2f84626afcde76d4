/** @import { TownDirectoryDto, TownDto } from '../generated/api-types' */
import { apiClient } from './client';

/** @returns {Promise<TownDirectoryDto>} */
export const listTowns = () => apiClient.get('/towns');

/** @returns {Promise<TownDto>} */
export const getTownPage = (townId) => apiClient.get(`/towns/${townId}`);
