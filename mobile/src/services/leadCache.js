import { queryKeys } from '../constants/queryKeys';
import {
  applyUpdateToLead,
  applyUpdateToPages,
  applyUpdateToReminders,
} from '../utils/lead/leadUpdates';
import { queryClient, refreshQueries } from './queryClient';

export const buildLeadKey = (propertyId) => [...queryKeys.card, propertyId, 'lead'];

/**
 * Query options that start a detail query from the newest copy of its record in cached lists.
 * Unlike placeholder data, initial data outlasts a failed request, so the screen works offline.
 *
 * @param {{ queryKey: any[], toData?: (item: object) => object | undefined }[]} sources
 */
export function buildInitialDataOptions(propertyId, sources) {
  const findNewestCopy = () =>
    sources
      .flatMap(({ queryKey, toData = (item) => item }) =>
        queryClient.getQueriesData({ queryKey }).flatMap(([listKey, list = []]) => {
          const items = list.pages?.flatMap((page) => page.items) ?? list;
          const item = items.find((other) => other.propertyId === propertyId);
          const updatedAt = queryClient.getQueryState(listKey).dataUpdatedAt;
          return item ? [{ data: toData(item), updatedAt }] : [];
        }),
      )
      .sort((first, second) => second.updatedAt - first.updatedAt)[0];

  return {
    initialData: () => findNewestCopy()?.data,
    initialDataUpdatedAt: () => findNewestCopy()?.updatedAt,
  };
}

/**
 * Writes a sent update into every cached copy of its lead. The refetch is not awaited: the update
 * would still be queued when the new stage counts arrive, and would be counted twice.
 *
 * @param {import('../utils/lead/leadUpdates').LeadUpdate} update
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
