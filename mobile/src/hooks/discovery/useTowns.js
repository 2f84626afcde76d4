import { listCohosts } from '../../api/cohosts';
import { getTownPage, listTowns } from '../../api/towns';
import { queryKeys } from '../../constants/queryKeys';
import { usePagedQuery, useScreenQuery } from '../useScreenQuery';

export const useTownDirectory = (queryOptions) =>
  useScreenQuery({ queryKey: queryKeys.towns, queryFn: listTowns, ...queryOptions });

async function fetchFirstPage(townId) {
  const { cohosts, ...town } = await getTownPage(townId);
  return { ...cohosts, town };
}

/** A town's co-hosts as a paged query, plus `town`, which arrives with the first page. */
export function useTownPage(townId) {
  const query = usePagedQuery({
    queryKey: [...queryKeys.town, townId],
    fetchPage: (cursor) => (cursor ? listCohosts({ townId, cursor }) : fetchFirstPage(townId)),
  });
  return { ...query, town: query.firstPage?.town };
}
