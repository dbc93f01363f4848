import type {QueryKey} from '@tanstack/react-query';
import {
  listResults,
  type ResultEntry,
  type ResultPage,
} from '../../services/api/generated';
import {listResultsInfiniteQueryKey} from '../../services/api/generated/@tanstack/react-query.gen';
import {queryClient} from '../../services/queryClient';
import {
  findPageOfEntry,
  findStalePageIndex,
  flattenPages,
  replacePages,
  type ResultPages,
  type RowRange,
} from './resultPages';

export interface ResultSelection {
  raceId: string;
  /** Empty selects every result. */
  search: string;
  /** The race's current version; no older page is requested. */
  resultsVersion: number;
}

export function createResultsKey(raceId: string, search: string): QueryKey {
  return listResultsInfiniteQueryKey({path: {id: raceId}, query: {search}});
}

export async function fetchResultPage(
  {raceId, search, resultsVersion}: ResultSelection,
  cursor: string,
  signal?: AbortSignal,
): Promise<ResultPage> {
  const {data} = await listResults({
    path: {id: raceId},
    query: {search, cursor, minVersion: resultsVersion},
    signal,
  });
  return data;
}

/** Makes the next refetch of the query one request, however far the list was scrolled. */
export function keepFirstPage(
  data: ResultPages | undefined,
): ResultPages | undefined {
  return (
    data && {
      pages: data.pages.slice(0, 1),
      pageParams: data.pageParams.slice(0, 1),
    }
  );
}

/** Refetches from the first stale page in `range` to the end of `range`, and returns the entries that arrived. */
export async function refetchStaleRows(
  selection: ResultSelection,
  range: RowRange,
): Promise<ResultEntry[]> {
  const queryKey = createResultsKey(selection.raceId, selection.search);
  const {pages = [], pageParams = []} =
    queryClient.getQueryData<ResultPages>(queryKey) ?? {};
  const startIndex = findStalePageIndex(pages, range, selection.resultsVersion);
  const startCursor = pageParams[startIndex];
  if (startCursor === undefined) {
    return [];
  }

  const freshPages: ResultPage[] = [];
  let cursor: string | null = startCursor;
  do {
    const page: ResultPage = await fetchResultPage(selection, cursor);
    freshPages.push(page);
    cursor = page.nextCursor;
  } while (
    cursor !== null &&
    flattenPages([...pages.slice(0, startIndex), ...freshPages]).length <=
      range.lastIndex
  );

  // A running request for the next page would restore the pages that it started from.
  await queryClient.cancelQueries({queryKey, exact: true});
  queryClient.setQueryData<ResultPages>(queryKey, data =>
    data?.pageParams[startIndex] === startCursor
      ? replacePages(data, startIndex, freshPages)
      : data,
  );
  const knownIds = new Set(flattenPages(pages).map(entry => entry.id));
  return flattenPages(freshPages).filter(
    entry => !knownIds.has(entry.id) && findPageOfEntry(pages, entry),
  );
}
