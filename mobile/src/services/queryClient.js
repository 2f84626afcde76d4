import { QueryClient } from '@tanstack/react-query';

// With networkMode 'always', a request made offline fails instead of pausing, so the screen can
// say so. services/connectivity.js refetches when the connection returns.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/**
 * Query options for revealed details, shared contacts and staff data: never written to the
 * device, and dropped from memory as soon as no screen shows them.
 */
export const MEMORY_ONLY = { gcTime: 0, meta: { isMemoryOnly: true } };

/** For a query whose photos are not cached: a signed photo URL expires after five minutes. */
export const PHOTO_URL_REFETCH_INTERVAL_MS = 4 * 60_000;

const isFirstLoad = (query) => query.state.data === undefined && !query.isStatic();

/** Refetches what is on screen. Other screens refetch when they regain focus. */
export function refreshQueries() {
  // Invalidation does not restart a first load, whose answer may predate the change.
  queryClient.cancelQueries({ type: 'active', predicate: isFirstLoad });
  return queryClient.invalidateQueries();
}
