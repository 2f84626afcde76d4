/** @import { CreateQuoteRequestDto, QuoteRequestDto } from '../generated/api-types' */
import { apiClient } from './client';

/**
 * @param {CreateQuoteRequestDto} body
 * @returns {Promise<QuoteRequestDto>}
 */
export const createQuoteRequest = (body, requestConfig) =>
  apiClient.post('/quote-requests', body, requestConfig);
