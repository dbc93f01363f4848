import type {
  MyResult,
  PendingEntry,
  ResultEntry,
} from '../../services/api/generated';
import {containsSearchText} from '../../utils/pigeonSearch';

export type ResultFilter = 'all' | 'mine';

/** A row of the table. Only the user's own list has pending entries. */
export type ResultItem = ResultEntry | PendingEntry;

export function isResultEntry(
  item: ResultItem | undefined,
): item is ResultEntry {
  return item !== undefined && 'rank' in item;
}

/** Filters on the phone, so the user's own pigeons can be searched offline and by name. */
export function filterMyItems(
  items: (MyResult | PendingEntry)[],
  search: string,
): ResultItem[] {
  return items.filter(item =>
    containsSearchText(
      [
        item.ringNumber,
        item.pigeonName,
        'ownerName' in item ? item.ownerName : null,
      ],
      search,
    ),
  );
}

/** Returns whether `item` is the last prize winner of a list in which `nextItem` follows it. */
export function isLastPrizeWinner(
  item: ResultItem | undefined,
  nextItem: ResultItem | undefined,
  prizeCount: number,
): boolean {
  if (!isResultEntry(item)) {
    return false;
  }
  return isResultEntry(nextItem)
    ? item.rank <= prizeCount && nextItem.rank > prizeCount
    : item.rank === prizeCount;
}
