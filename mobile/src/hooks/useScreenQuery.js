// Queries for screens. They draw from the cache at once, refetch when their screen gains focus,
// and stay idle while it is covered.
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

export function useScreenQuery(options) {
  return useQuery({ subscribed: useIsFocused(), ...options });
}

/**
 * A query for a `{ items, nextCursor }` list. Adds `items`, from all loaded pages, and
 * `firstPage`, which carries a list's counts.
 *
 * @param {{ queryKey: any[], fetchPage: (cursor?: string) => Promise<object> }} options
 */
export function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    subscribed: useIsFocused(),
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    notifyOnChangeProps: 'all',
    ...options,
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return { ...query, items, firstPage: pages?.[0] };
}
