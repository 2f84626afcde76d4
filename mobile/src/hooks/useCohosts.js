import { getCohost, listCohostReviews, listCohosts } from '../api/cohosts';
import { queryKeys } from '../constants/queryKeys';
import { queryClient } from '../services/queryClient';
import { useCurrentUser } from './useCurrentUser';
import { usePagedQuery, useScreenQuery } from './useScreenQuery';

/** @param {object} filters The query parameters of `GET /cohosts`. */
export const useCohosts = (filters, queryOptions) =>
  usePagedQuery({
    queryKey: [...queryKeys.cohosts, filters],
    fetchPage: (cursor) => listCohosts({ ...filters, cursor }),
    ...queryOptions,
  });

const findCachedSummary = (cohostId) =>
  [queryKeys.cohosts, queryKeys.town]
    .flatMap((queryKey) => queryClient.getQueriesData({ queryKey }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((summary) => summary.id === cohostId);

/** While `isPlaceholderData`, the data is a list's CohostSummaryDto plus `isOwn`. */
export function useCohost(cohostId) {
  const user = useCurrentUser();
  return useScreenQuery({
    queryKey: [...queryKeys.cohost, cohostId],
    queryFn: () => getCohost(cohostId),
    placeholderData: () => {
      const summary = findCachedSummary(cohostId);
      return summary && { ...summary, isOwn: user?.cohostId === cohostId };
    },
  });
}

export const useCohostReviews = (cohostId) =>
  usePagedQuery({
    queryKey: [...queryKeys.reviews, cohostId],
    fetchPage: (cursor) => listCohostReviews(cohostId, { cursor }),
  });
