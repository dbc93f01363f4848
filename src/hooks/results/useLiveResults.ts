import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useCallback, useEffect, useMemo, useState} from 'react';
import type {ResultEntry, ResultPage} from '../../services/api/generated';
import {CURSOR_PAGING} from '../../services/api/paging';
import {queryClient} from '../../services/queryClient';
import {addRealtimeListener} from '../../services/socket';
import {MIN_REFETCH_INTERVAL_MS} from '../../services/throttledRefetch';
import {createThrottledTask} from '../../utils/throttledTask';
import {useIsOnline} from '../device/useIsOnline';
import {
  applyResultAdded,
  flattenPages,
  type ResultPages,
  type RowRange,
} from './resultPages';
import {
  createResultsKey,
  fetchResultPage,
  keepFirstPage,
  refetchStaleRows,
  type ResultSelection,
} from './resultQueries';
import {useRecentArrivals} from './useRecentArrivals';

/** This many rows beyond each edge of the screen also count as visible. */
const MARGIN_ROW_COUNT = 10;

export interface LiveResults {
  query: UseInfiniteQueryResult<InfiniteData<ResultPage>>;
  entries: ResultEntry[] | undefined;
  /** The ids of the entries that have just arrived. */
  recentIds: string[];
  /** True while the visible rows are out of date because their refetch fails. */
  hasRefetchFailed: boolean;
  /** True when the first rows are well above the screen. */
  isScrolled: boolean;
  /** Pass this to the list; it selects the pages that stay current. */
  onViewableItemsChanged: (change: {
    viewableItems: {index: number | null}[];
  }) => void;
  /** For pull to refresh. */
  refresh: () => Promise<unknown>;
}

/**
 * Returns a race's paged results. `resultsVersion` must come from `useLiveRace`, which joins the race's room.
 * A single arrival is inserted without a request. Any other change refetches the visible pages, at most once a
 * second, and each other page when it scrolls into view.
 */
export function useLiveResults({
  raceId,
  search,
  resultsVersion,
}: ResultSelection): LiveResults {
  const isOnline = useIsOnline();
  const [range, setRange] = useState<RowRange>({
    firstIndex: 0,
    lastIndex: MARGIN_ROW_COUNT,
  });
  const [refetchError, setRefetchError] = useState<unknown>();
  const [recentIds, recordArrivals] = useRecentArrivals();
  const queryKey = useMemo(
    () => createResultsKey(raceId, search),
    [raceId, search],
  );
  const query = useInfiniteQuery({
    ...CURSOR_PAGING,
    queryKey,
    queryFn: ({pageParam, signal}) =>
      fetchResultPage({raceId, search, resultsVersion}, pageParam, signal),
    // Both would refetch every page; the race's version already shows whether anything changed.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
  const pages = query.data?.pages;

  useEffect(() => {
    const removeListener = addRealtimeListener(event => {
      // Only the server can tell whether an entry matches a search.
      if (
        event.type === 'resultAdded' &&
        event.raceId === raceId &&
        search === ''
      ) {
        queryClient.setQueryData<ResultPages>(
          queryKey,
          data => data && {...data, pages: applyResultAdded(data.pages, event)},
        );
        recordArrivals([event.entry]);
      }
    });
    return () => {
      removeListener();
      queryClient.setQueriesData(
        {queryKey, exact: true, type: 'inactive'},
        keepFirstPage,
      );
    };
  }, [raceId, search, queryKey, recordArrivals]);

  const [requestRefetch] = useState(() =>
    createThrottledTask(
      async (selection: ResultSelection, rowRange: RowRange) => {
        try {
          recordArrivals(await refetchStaleRows(selection, rowRange));
          setRefetchError(undefined);
        } catch (error) {
          setRefetchError(error);
        }
      },
      MIN_REFETCH_INTERVAL_MS,
    ),
  );
  const canRefetch = isOnline && !query.isFetching;
  // Each new refetchError runs the effect again, which retries.
  useEffect(() => {
    const pageVersions = pages?.map(page => page.resultsVersion) ?? [];
    const latestVersion = Math.max(resultsVersion, ...pageVersions);
    if (canRefetch && pageVersions.some(version => version < latestVersion)) {
      requestRefetch({raceId, search, resultsVersion: latestVersion}, range);
    }
  }, [
    raceId,
    search,
    resultsVersion,
    pages,
    range,
    canRefetch,
    refetchError,
    requestRefetch,
  ]);

  const onViewableItemsChanged = useCallback<
    LiveResults['onViewableItemsChanged']
  >(({viewableItems}) => {
    const indexes = viewableItems.flatMap(({index}) => index ?? []);
    if (indexes.length > 0) {
      setRange({
        firstIndex: Math.min(...indexes) - MARGIN_ROW_COUNT,
        lastIndex: Math.max(...indexes) + MARGIN_ROW_COUNT,
      });
    }
  }, []);

  return {
    query,
    entries: useMemo(() => pages && flattenPages(pages), [pages]),
    recentIds,
    hasRefetchFailed:
      refetchError !== undefined &&
      pages?.some(page => page.resultsVersion < resultsVersion) === true,
    isScrolled: range.firstIndex > 0,
    onViewableItemsChanged,
    refresh() {
      queryClient.setQueryData(queryKey, keepFirstPage);
      return query.refetch();
    },
  };
}
