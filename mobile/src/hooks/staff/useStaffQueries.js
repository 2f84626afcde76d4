import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import {
  getStaffCohost,
  listDecisions,
  listQueueItems,
  listReportedMessages,
  listStaffTowns,
  searchStaffCohosts,
} from '../../api/staff';
import { queryKeys } from '../../constants/queryKeys';
import { QueueName } from '../../constants/staffLabels';
import { MEMORY_ONLY, PHOTO_URL_REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { searchTowns } from '../../utils/region/regionData';
import { groupRivalClaims } from '../../utils/staff/staffQueue';
import { usePagedQuery, useScreenQuery } from '../useScreenQuery';

const REPORTED_MESSAGE_PAGE_SIZE = 100;

const buildStaffQuery = (...keySegments) => ({
  queryKey: [...queryKeys.staff, ...keySegments],
  ...MEMORY_ONLY,
});

/** Adds the `counts` of all queues, which keep their last value while another queue loads. */
export function useStaffQueue(queueName) {
  const query = usePagedQuery({
    ...buildStaffQuery('queue', queueName),
    fetchPage: (cursor) => listQueueItems(queueName, { cursor }),
    refetchInterval: PHOTO_URL_REFETCH_INTERVAL_MS,
  });
  const [counts, setCounts] = useState(null);
  if (query.firstPage && query.firstPage.counts !== counts) {
    setCounts(query.firstPage.counts);
  }
  const items = queueName === QueueName.CLAIMS ? groupRivalClaims(query.items) : query.items;
  return { ...query, items, counts };
}

/** `items` is oldest first, and the next page holds earlier messages. */
export function useReportedMessages(reportId) {
  const query = usePagedQuery({
    ...buildStaffQuery('messages', reportId),
    fetchPage: (cursor) =>
      listReportedMessages(reportId, { cursor, limit: REPORTED_MESSAGE_PAGE_SIZE }),
  });
  return { ...query, items: [...query.items].reverse() };
}

export const useDecisionLog = (accountId) =>
  usePagedQuery({
    ...buildStaffQuery('decisions', accountId),
    fetchPage: (cursor) => listDecisions({ accountId, cursor }),
  });

export const useStaffCohosts = (filters) =>
  usePagedQuery({
    ...buildStaffQuery('cohosts', filters),
    fetchPage: (cursor) => searchStaffCohosts({ ...filters, cursor }),
    placeholderData: keepPreviousData,
  });

export const useStaffCohost = (cohostId) =>
  useScreenQuery({
    ...buildStaffQuery('cohost', cohostId),
    queryFn: () => getStaffCohost(cohostId),
    refetchInterval: PHOTO_URL_REFETCH_INTERVAL_MS,
  });

export function useStaffTowns(searchText = '') {
  const query = usePagedQuery({ ...buildStaffQuery('towns'), fetchPage: listStaffTowns });
  const matchingIds = new Set(searchTowns(searchText).map((town) => town.id));
  return { ...query, items: query.items.filter((town) => matchingIds.has(town.id)) };
}
