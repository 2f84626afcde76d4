import { useMemo } from 'react';
import { getLead, listLeads } from '../../api/leads';
import { queryKeys } from '../../constants/queryKeys';
import { buildInitialDataOptions, buildLeadKey } from '../../services/leadCache';
import { applyUpdateToLead, applyUpdateToPages } from '../../utils/lead/leadUpdates';
import { usePagedQuery, useScreenQuery } from '../useScreenQuery';
import { useQueuedLeadUpdates } from './useLeadUpdates';

/**
 * A paged query whose `items` and `stageCounts` include queued changes.
 *
 * @param {{ stage?: string, canPitch?: boolean }} filters
 */
function useLeadPages(filters) {
  const updates = useQueuedLeadUpdates();
  const query = usePagedQuery({
    queryKey: [...queryKeys.leads, filters],
    fetchPage: (cursor) => listLeads({ ...filters, cursor }),
  });
  const loadedPages = query.data?.pages;
  const { stage } = filters;

  const list = useMemo(() => {
    const pages = updates.reduce(
      (result, update) => applyUpdateToPages(result, update, stage),
      loadedPages ?? [],
    );
    return { items: pages.flatMap((page) => page.items), stageCounts: pages[0]?.stageCounts };
  }, [loadedPages, stage, updates]);
  return { ...query, ...list };
}

/**
 * Until a filtered list has loaded, which it cannot offline, its items come from the full list.
 *
 * @param {{ stage?: string, canPitch?: boolean }} filters
 */
export function useLeads({ stage, canPitch }) {
  const allLeadsQuery = useLeadPages({});
  const query = useLeadPages({ stage, canPitch });
  const items = (query.data ? query : allLeadsQuery).items.filter(
    (lead) => (!stage || lead.stage === stage) && (!canPitch || lead.canPitch),
  );
  return { ...query, items, stageCounts: allLeadsQuery.stageCounts };
}

/** One lead, with queued changes applied. The server refuses a property that is not a lead. */
export function useLead(propertyId) {
  const updates = useQueuedLeadUpdates();
  return useScreenQuery({
    queryKey: buildLeadKey(propertyId),
    queryFn: () => getLead(propertyId),
    select: (lead) => updates.reduce(applyUpdateToLead, lead),
    ...buildInitialDataOptions(propertyId, [
      { queryKey: queryKeys.leads },
      { queryKey: queryKeys.reminders },
    ]),
  });
}
