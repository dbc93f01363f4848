import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {RaceEntry} from '../../services/api/generated';
import {
  listRaceEntriesInfiniteOptions,
  listRaceEntriesInfiniteQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';
import {useLiveRefetch} from './useLiveRefetch';

function useRaceEntriesQuery(
  raceId: string,
  search: string,
): UseInfiniteQueryResult<RaceEntry[]> {
  return useInfiniteQuery({
    ...listRaceEntriesInfiniteOptions({path: {id: raceId}, query: {search}}),
    ...CURSOR_PAGING,
    select: selectItems,
  });
}

/** Returns the race's basketing list. A single arrival refetches it only when its ring is in a loaded page. */
export function useRaceEntries(
  raceId: string,
  search: string,
): UseInfiniteQueryResult<RaceEntry[]> {
  const query = useRaceEntriesQuery(raceId, search);
  useLiveRefetch(
    [raceId],
    listRaceEntriesInfiniteQueryKey({path: {id: raceId}, query: {search}}),
    event =>
      event.type === 'resultAdded' &&
      !query.data?.some(
        ({ringNumber}) => ringNumber === event.entry.ringNumber,
      ),
  );
  return query;
}
