import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import sortBy from 'lodash/sortBy';

// A JSON character takes at most 3 bytes in UTF-8, so the stored cache stays under 1 MB.
const MAX_CHARACTER_COUNT = 320_000;

// Increment when a cached response changes shape. The cache is then refetched; drafts stay.
const CACHE_FORMAT_VERSION = '1';

export function keepFirstPage({ pages, pageParams }) {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Drops later pages, and the error of a failed refetch, whose earlier data is still usable. */
function compactQuery(query) {
  const { data } = query.state;
  const state = {
    ...query.state,
    data: data?.pages ? keepFirstPage(data) : data,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  return { ...query, state };
}

function sortByPriority(queries) {
  return sortBy(queries, [
    ({ meta }) => (meta?.isRequiredOffline ? 0 : 1),
    ({ state }) => -state.dataUpdatedAt,
  ]);
}

/** Serialises the queries that offline work requires, then the newest others that fit. */
function serializeCache(persistedClient) {
  const queries = [];
  let characterCount = 0;
  for (const query of sortByPriority(persistedClient.clientState.queries).map(compactQuery)) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength > MAX_CHARACTER_COUNT) continue;
    characterCount += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

export function createCachePersister() {
  return createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'query-cache',
    serialize: serializeCache,
  });
}

export const persistOptions = {
  persister: createCachePersister(),
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.isTemporary,
  },
};
