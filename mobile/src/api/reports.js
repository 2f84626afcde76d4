/** @import { CreateReportDto, ReportDto } from '../generated/api-types' */
import { apiClient } from './client';

/**
 * @param {CreateReportDto} report
 * @returns {Promise<ReportDto>}
 */
export const createReport = (report, requestConfig) =>
  apiClient.post('/reports', report, requestConfig);
