import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {ListRacesData, Race} from '../../services/api/generated';
import {listRacesInfiniteOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';

export function useRaces(
  query: ListRacesData['query'],
): UseInfiniteQueryResult<Race[]> {
  return useInfiniteQuery({
    ...listRacesInfiniteOptions({query}),
    ...CURSOR_PAGING,
    select: selectItems,
  });
}
