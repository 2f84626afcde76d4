import { queryKeys } from '../constants/queryKeys';
import {
  applyUpdateToLead,
  applyUpdateToPages,
  applyUpdateToReminders,
} from '../utils/leadUpdates';
import { queryClient, refreshQueries } from './queryClient';

export const buildLeadKey = (propertyId) => [...queryKeys.card, propertyId, 'lead'];

/**
 * Writes a sent update into every cached copy of its lead. The refetch is not awaited: the update
 * would still be queued when the new stage counts arrive, and would be counted twice.
 *
 * @param {import('../utils/leadUpdates').LeadUpdate} update
 */
export function cacheLeadUpdate(update) {
  for (const [queryKey, data] of queryClient.getQueriesData({ queryKey: queryKeys.leads })) {
    const { stage } = queryKey.at(-1);
    queryClient.setQueryData(
      queryKey,
      data && { ...data, pages: applyUpdateToPages(data.pages, update, stage) },
    );
  }
  queryClient.setQueryData(
    buildLeadKey(update.lead.propertyId),
    (lead) => lead && applyUpdateToLead(lead, update),
  );
  queryClient.setQueryData(
    queryKeys.reminders,
    (leads) => leads && applyUpdateToReminders(leads, update),
  );
  refreshQueries();
}
