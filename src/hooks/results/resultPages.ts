import type {InfiniteData} from '@tanstack/react-query';
import type {
  ResultAddedEvent,
  ResultEntry,
  ResultPage,
} from '../../services/api/generated';
import {getRingKey} from '../../utils/ringKey';

/** Consecutive pages and their cursors. Each page has its own version, because only visible pages are refetched. */
export type ResultPages = InfiniteData<ResultPage, string>;

/** Inclusive indexes into the result of `flattenPages`. */
export interface RowRange {
  firstIndex: number;
  lastIndex: number;
}

/** Matches the server's order: by rank, then by ring. */
function isOrderedBefore(first: ResultEntry, second: ResultEntry): boolean {
  return first.rank === second.rank
    ? getRingKey(first.ringNumber) < getRingKey(second.ringNumber)
    : first.rank < second.rank;
}

/** An entry whose rank changed can be in two pages; only the newer page keeps it. */
function removeDuplicates(pages: ResultPage[]): ResultPage[] {
  const newestPagesById = new Map<string, ResultPage>();
  for (const page of pages) {
    for (const {id} of page.items) {
      if (
        page.resultsVersion >= (newestPagesById.get(id)?.resultsVersion ?? 0)
      ) {
        newestPagesById.set(id, page);
      }
    }
  }
  return pages.map(page => ({
    ...page,
    items: page.items.filter(({id}) => newestPagesById.get(id) === page),
  }));
}

export function flattenPages(pages: ResultPage[]): ResultEntry[] {
  return removeDuplicates(pages).flatMap(page => page.items);
}

/** Returns the page that `entry` sorts into, or undefined when it belongs to a page that is not loaded. */
export function findPageOfEntry(
  pages: ResultPage[],
  entry: ResultEntry,
): ResultPage | undefined {
  return pages.find(({items, nextCursor}) => {
    const lastEntry = items.at(-1);
    return (
      nextCursor === null ||
      (lastEntry !== undefined && !isOrderedBefore(lastEntry, entry))
    );
  });
}

/** Advances the pages of the preceding version. Any other page is unchanged, so one that missed an event stays stale. */
export function applyResultAdded(
  pages: ResultPage[],
  {entry, resultsVersion}: ResultAddedEvent,
): ResultPage[] {
  const targetPage = findPageOfEntry(pages, entry);
  return pages.map(page => {
    if (page.resultsVersion !== resultsVersion - 1) {
      return page;
    }
    if (page !== targetPage) {
      return {...page, resultsVersion};
    }
    const items = [
      ...page.items.filter(item => isOrderedBefore(item, entry)),
      entry,
      ...page.items.filter(item => isOrderedBefore(entry, item)),
    ];
    return {...page, items, resultsVersion};
  });
}

/** Returns the index of the first page in `range` that is older than `minVersion`, or -1. */
export function findStalePageIndex(
  pages: ResultPage[],
  range: RowRange,
  minVersion: number,
): number {
  let startIndex = 0;
  for (const [pageIndex, page] of removeDuplicates(pages).entries()) {
    const endIndex = startIndex + page.items.length;
    const isInRange =
      startIndex <= range.lastIndex &&
      (endIndex > range.firstIndex || pageIndex === pages.length - 1);
    if (isInRange && page.resultsVersion < minVersion) {
      return pageIndex;
    }
    startIndex = endIndex;
  }
  return -1;
}

/**
 * Replaces the pages from `startIndex` with `freshPages`. Later pages are kept only when one starts at the
 * cursor where the fresh ones end; otherwise rows could be missing between them.
 */
export function replacePages(
  {pages, pageParams}: ResultPages,
  startIndex: number,
  freshPages: ResultPage[],
): ResultPages {
  const endCursor = freshPages.at(-1)?.nextCursor;
  const nextIndex = pageParams.findIndex(cursor => cursor === endCursor);
  const mergedPages = [
    ...pages.slice(0, startIndex),
    ...freshPages,
    ...(nextIndex < 0 ? [] : pages.slice(nextIndex)),
  ];
  return {
    pages: mergedPages,
    pageParams: mergedPages.map(
      (_page, index) => mergedPages[index - 1]?.nextCursor ?? '',
    ),
  };
}
