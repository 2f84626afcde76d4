/** @import { LeadDto, LeadPageDto, UpdateLeadDto } from '../generated/api-types' */
import { apiClient } from './client';

/** @returns {Promise<LeadPageDto>} */
export const listLeads = (params) => apiClient.get('/leads', { params });

/** @returns {Promise<LeadDto[]>} From every page, because the device schedules each reminder. */
export async function listLeadsWithReminders() {
  const leads = [];
  let cursor;
  do {
    const page = await apiClient.get('/leads/reminders', { params: { cursor } });
    leads.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return leads;
}

/** @returns {Promise<LeadDto>} */
export const getLead = (propertyId) => apiClient.get(`/leads/${propertyId}`);

/**
 * @param {UpdateLeadDto} changes
 * @returns {Promise<LeadDto>}
 */
export const updateLead = (propertyId, changes, requestConfig) =>
  apiClient.patch(`/leads/${propertyId}`, changes, requestConfig);
