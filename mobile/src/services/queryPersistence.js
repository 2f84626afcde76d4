import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { buildAccountStorageKey } from '../stores/accountStores';
import { queryClient } from './queryClient';

// Increment when a response shape changes incompatibly: the stored cache is then refetched.
const CACHE_VERSION = '1';
const MAX_STORED_PAGE_COUNT = 3;
// Android cannot read an AsyncStorage value above 2 MB.
const MAX_STORED_CHARACTER_COUNT = 900_000;

// A query whose last refetch failed still has data worth keeping, unless the server refused it.
const shouldDehydrateQuery = (query) =>
  query.state.data !== undefined && !query.meta?.isMemoryOnly && !query.state.error?.isRefusal;

function toStoredQuery(query) {
  const { pages, pageParams } = query.state.data ?? {};
  const data = pages
    ? {
        pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
        pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
      }
    : query.state.data;
  const state = { ...query.state, data, status: 'success', error: null, fetchFailureReason: null };
  return { ...query, state };
}

/** Keeps the most recently updated queries that fit. */
function serializeCache(persistedClient) {
  let characterCount = 0;
  const queries = persistedClient.clientState.queries
    .map(toStoredQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      const queryLength = JSON.stringify(query).length;
      const doesFit = characterCount + queryLength <= MAX_STORED_CHARACTER_COUNT;
      characterCount += doesFit ? queryLength : 0;
      return doesFit;
    });
  return JSON.stringify({ ...persistedClient, clientState: { queries, mutations: [] } });
}

/** Loads an account's cached queries, and stores every later change until `stop` is called. */
export async function startQueryPersistence(userId) {
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: buildAccountStorageKey(userId, 'queries'),
    serialize: serializeCache,
  });
  const options = {
    queryClient,
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
  // The library removes an unreadable cache and rethrows; the server has all of its data.
  await persistQueryClientRestore(options).catch(() => {});
  return { stop: persistQueryClientSubscribe(options), erase: persister.removeClient };
}
