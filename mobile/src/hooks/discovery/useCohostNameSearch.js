import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { listCohosts } from '../../api/cohosts';
import { queryKeys } from '../../constants/queryKeys';
import { MEMORY_ONLY } from '../../services/queryClient';
import { useDebouncedValue } from '../useDebouncedValue';

/** The first page of the co-hosts whose business name contains `searchText`. */
export function useCohostNameSearch(searchText) {
  const query = useDebouncedValue(searchText.trim());
  return useQuery({
    queryKey: [...queryKeys.cohosts, 'nameSearch', query],
    queryFn: () => listCohosts({ query: query || undefined }),
    placeholderData: keepPreviousData,
    ...MEMORY_ONLY,
  });
}
