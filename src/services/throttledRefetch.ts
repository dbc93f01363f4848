import type {Query, QueryKey} from '@tanstack/react-query';
import {createThrottledTask} from '../utils/throttledTask';
import {queryClient} from './queryClient';

export const MIN_REFETCH_INTERVAL_MS = 1000;

const refetchersByQuery = new WeakMap<Query, () => void>();

async function refetchQuery({queryKey}: Query): Promise<void> {
  // A running request can predate the change, so it is awaited and then repeated.
  await queryClient.refetchQueries(
    {queryKey, exact: true, fetchStatus: 'fetching'},
    {cancelRefetch: false},
  );
  await queryClient.invalidateQueries({queryKey, exact: true});
}

/** Refetches each query that matches `queryKey` at most once a second, however many screens request it. */
export function scheduleRefetch(queryKey: QueryKey): void {
  for (const query of queryClient.getQueryCache().findAll({queryKey})) {
    const requestRefetch =
      refetchersByQuery.get(query) ??
      createThrottledTask(() => refetchQuery(query), MIN_REFETCH_INTERVAL_MS);
    refetchersByQuery.set(query, requestRefetch);
    requestRefetch();
  }
}
