import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {ListRacesData, Race} from '../../services/api/generated';
import {listRacesInfiniteOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';

/** A race moves from upcoming to live by the clock, without an action in this app. */
const POLL_INTERVAL_MS = 60_000;

/** A stale list is refetched when its screen regains focus. */
export function useRaces(
  query: ListRacesData['query'],
): UseInfiniteQueryResult<Race[]> {
  return useInfiniteQuery({
    ...listRacesInfiniteOptions({query}),
    ...CURSOR_PAGING,
    select: selectItems,
    enabled: useIsFocused(),
    refetchInterval:
      (query?.status === 'upcoming' || query?.status === 'live') &&
      POLL_INTERVAL_MS,
  });
}
