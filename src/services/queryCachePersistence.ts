import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {DehydratedState, InfiniteData} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import {getPlatform} from '../platform/appPlatform';
import type {Unsubscribe} from '../platform/device';
import {CACHE_LIFETIME_MS, queryClient} from './queryClient';

type DehydratedQuery = DehydratedState['queries'][number];

export const QUERY_CACHE_KEY = 'queryCache';
/** Change this when a response shape changes incompatibly; the stored cache is then discarded. */
const CACHE_FORMAT_VERSION = 1;
/** At three UTF-8 bytes a character, this stays under Android's 2 MB limit for one row. */
const MAX_CHARACTER_COUNT = 600_000;
const MAX_PAGE_COUNT = 2;

/** Query `meta` for the user's own records, which browsing must not evict from the stored cache. */
export const ESSENTIAL_QUERY_META = {isEssential: true};

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages, and the last successful data of a query whose refetch failed. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const {data} = query.state;
  const trimmedData = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, MAX_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function compareByPriority(
  first: DehydratedQuery,
  second: DehydratedQuery,
): number {
  const getPriority = (query: DehydratedQuery): number =>
    query.meta?.isEssential ? 1 : 0;
  return (
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function serializeWithinLimit(client: PersistedClient): string {
  const queries: DehydratedQuery[] = [];
  let characterCount = 0;
  for (const query of client.clientState.queries
    .map(trimQuery)
    .sort(compareByPriority)) {
    const queryLength = JSON.stringify(query).length;
    if (characterCount + queryLength <= MAX_CHARACTER_COUNT) {
      queries.push(query);
      characterCount += queryLength;
    }
  }
  return JSON.stringify({...client, clientState: {mutations: [], queries}});
}

function createPersistOptions(
  userId: string | undefined,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({
      storage: getPlatform().keyValueStorage,
      key: QUERY_CACHE_KEY,
      serialize: serializeWithinLimit,
    }),
    // A cache that another account stored is never restored.
    buster: `${CACHE_FORMAT_VERSION}:${userId ?? 'visitor'}`,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: query => query.state.data !== undefined,
    },
  };
}

/** A corrupt cache is reported and discarded. */
export async function restoreQueryCache(
  userId: string | undefined,
): Promise<void> {
  try {
    await persistQueryClientRestore(createPersistOptions(userId));
  } catch (error) {
    getPlatform().crashReporter.reportError(error);
  }
}

export function startQueryCachePersistence(
  userId: string | undefined,
): Unsubscribe {
  return persistQueryClientSubscribe(createPersistOptions(userId));
}
