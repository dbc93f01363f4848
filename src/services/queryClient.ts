import {QueryClient, type DataTag, type QueryKey} from '@tanstack/react-query';
import type * as operations from './api/generated/sdk.gen';
import type {Page} from './api/paging';
import {getProblem} from './api/problem';

export type OperationId = keyof typeof operations;

export const CACHE_LIFETIME_MS = 14 * 24 * 3_600_000;
const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 15_000,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT &&
        (getProblem(error)?.status ?? 500) >= 500,
    },
    // A mutation fails offline instead of pausing; writes that can wait use the action queue.
    mutations: {networkMode: 'always'},
  },
});

/** Returns a partial key that matches every query of the operation, finite or infinite. */
export function createOperationKey(operationId: OperationId): QueryKey {
  return [{_id: operationId}];
}

export async function invalidateOperations(
  operationIds: OperationId[],
): Promise<void> {
  await Promise.all(
    operationIds.map(id =>
      queryClient.invalidateQueries({queryKey: createOperationKey(id)}),
    ),
  );
}

export async function cancelOperations(
  operationIds: OperationId[],
): Promise<void> {
  await Promise.all(
    operationIds.map(id =>
      queryClient.cancelQueries({queryKey: createOperationKey(id)}),
    ),
  );
}

/** Updates the items of a cached single-page list, and does nothing when the list is not cached. */
export function updateCachedItems<Item>(
  queryKey: DataTag<QueryKey, Page<Item>, unknown>,
  updateItems: (items: Item[]) => Item[],
): void {
  queryClient.setQueryData<Page<Item>>(
    queryKey,
    page => page && {...page, items: updateItems(page.items)},
  );
}

/** Returns when the newest cached data was received, or 0 when nothing is cached. */
export function getLastUpdateTimeMs(): number {
  return Math.max(
    0,
    ...queryClient
      .getQueryCache()
      .getAll()
      .map(query => query.state.dataUpdatedAt),
  );
}

/** Runs `refetch` and rejects with the error of a query that failed meanwhile, which a refetch does not do. */
export async function refetchOrThrow(
  refetch: () => Promise<unknown>,
): Promise<void> {
  const startTimeMs = Date.now();
  await refetch();
  const error = queryClient
    .getQueryCache()
    .getAll()
    .find(({state}) => state.errorUpdatedAt >= startTimeMs)?.state.error;
  if (error) {
    throw error;
  }
}
