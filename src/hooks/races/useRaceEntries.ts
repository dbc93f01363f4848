import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {RaceEntry} from '../../services/api/generated';
import {listRaceEntriesInfiniteOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';

export function useRaceEntries(
  raceId: string,
  search: string,
): UseInfiniteQueryResult<RaceEntry[]> {
  return useInfiniteQuery({
    ...listRaceEntriesInfiniteOptions({path: {id: raceId}, query: {search}}),
    ...CURSOR_PAGING,
    select: selectItems,
  });
}
