/** @import { BlockDto, BlockPageDto, CreateBlockDto } from '../generated/api-types' */
import { apiClient } from './client';

/** @returns {Promise<BlockPageDto>} */
export const listBlocks = (params) => apiClient.get('/blocks', { params });

/**
 * @param {CreateBlockDto} target
 * @returns {Promise<BlockDto>}
 */
export const createBlock = (target) => apiClient.post('/blocks', target);

export const deleteBlock = (blockId) => apiClient.delete(`/blocks/${blockId}`);
