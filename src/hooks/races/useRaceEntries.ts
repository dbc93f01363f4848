import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {RaceEntry} from '../../services/api/generated';
import {listRaceEntriesInfiniteOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';
import {useLiveRefetch} from './useLiveRefetch';

/** Returns the race's basketing list. A single arrival refetches it only when its ring is in a loaded page. */
export function useRaceEntries(
  raceId: string,
  search: string,
): UseInfiniteQueryResult<RaceEntry[]> {
  const options = listRaceEntriesInfiniteOptions({
    path: {id: raceId},
    query: {search},
  });
  const query = useInfiniteQuery({
    ...options,
    ...CURSOR_PAGING,
    select: selectItems,
  });
  useLiveRefetch(
    [raceId],
    options.queryKey,
    event =>
      event.type === 'resultAdded' &&
      !query.data?.some(
        ({ringNumber}) => ringNumber === event.entry.ringNumber,
      ),
  );
  return query;
}
