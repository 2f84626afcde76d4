/**
 * @import { ClaimQueuePageDto, CreateUnclaimedPropertyDto, DecisionDto, DecisionLogPageDto,
 *   ImportResultDto, ProfileDecisionDto, ProfileQueuePageDto, ReinstatementDto, ReportDecisionDto,
 *   ReportedMessagePageDto, ReportQueuePageDto, ReviewQueuePageDto, StaffCohostPageDto,
 *   StaffProfileDto, StaffPropertyDto, StaffTownDto, StaffTownPageDto, SuspensionDto,
 *   UpdateTownStatsDto, VerificationDto
 * } from '../generated/api-types'
 */
import { apiClient, uploadFile } from './client';

/** @returns {Promise<ProfileQueuePageDto|ClaimQueuePageDto|ReviewQueuePageDto|ReportQueuePageDto>} */
export const listQueueItems = (queueName, params) =>
  apiClient.get(`/staff/${queueName}`, { params });

/** @param {DecisionDto|ProfileDecisionDto|ReportDecisionDto} body */
export const decideQueueItem = (queueName, itemId, body) =>
  apiClient.post(`/staff/${queueName}/${itemId}/decision`, body);

/** @returns {Promise<ReportedMessagePageDto>} Newest first. */
export const listReportedMessages = (reportId, params) =>
  apiClient.get(`/staff/reports/${reportId}/messages`, { params });

/** @returns {Promise<DecisionLogPageDto>} Newest first. */
export const listDecisions = (params) => apiClient.get('/staff/decisions', { params });

/** @returns {Promise<StaffCohostPageDto>} */
export const searchStaffCohosts = (params) => apiClient.get('/staff/cohosts', { params });

/** @returns {Promise<StaffProfileDto>} */
export const getStaffCohost = (cohostId) => apiClient.get(`/staff/cohosts/${cohostId}`);

/** @param {VerificationDto} body */
export const setCohostVerification = (cohostId, body) =>
  apiClient.patch(`/staff/cohosts/${cohostId}/verification`, body);

/** @param {SuspensionDto} body */
export const suspendCohost = (cohostId, body) =>
  apiClient.post(`/staff/cohosts/${cohostId}/suspension`, body);

/** @param {ReinstatementDto} body */
export const reinstateCohost = (cohostId, body) =>
  apiClient.post(`/staff/cohosts/${cohostId}/reinstatement`, body);

/** @returns {Promise<StaffTownPageDto>} Every town, in one page. */
export const listStaffTowns = () => apiClient.get('/staff/towns');

/**
 * @param {UpdateTownStatsDto} body
 * @returns {Promise<StaffTownDto>}
 */
export const updateTownStats = (townId, body) =>
  apiClient.put(`/staff/towns/${townId}/stats`, body);

export const clearTownStats = (townId) => apiClient.delete(`/staff/towns/${townId}/stats`);

/**
 * @param {CreateUnclaimedPropertyDto} body
 * @returns {Promise<StaffPropertyDto>}
 */
export const createUnclaimedProperty = (body) => apiClient.post('/staff/properties', body);

/** @returns {Promise<ImportResultDto>} */
export const importCsvFile = (importType, filePart, params) =>
  uploadFile(`/staff/imports/${importType}`, filePart, { params });
