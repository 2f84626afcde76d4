import { getCohost, listCohostReviews, listCohosts } from '../../api/cohosts';
import { queryKeys } from '../../constants/queryKeys';
import { queryClient } from '../../services/queryClient';
import { useCurrentUser } from '../account/useCurrentUser';
import { usePagedQuery, useScreenQuery } from '../useScreenQuery';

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

/**
 * While `isPlaceholderData`, the data is a list's CohostSummaryDto plus `isOwn`. Unlike the
 * `placeholderData` option, it outlasts a failed request, so a listed co-host opens offline.
 */
export function useCohost(cohostId) {
  const isOwn = useCurrentUser()?.cohostId === cohostId;
  const query = useScreenQuery({
    queryKey: [...queryKeys.cohost, cohostId],
    queryFn: () => getCohost(cohostId),
  });
  const summary = !query.data && findCachedSummary(cohostId);
  return summary ? { ...query, data: { ...summary, isOwn }, isPlaceholderData: true } : query;
}

export const useCohostReviews = (cohostId) =>
  usePagedQuery({
    queryKey: [...queryKeys.reviews, cohostId],
    fetchPage: (cursor) => listCohostReviews(cohostId, { cursor }),
  });
