import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {ManagedResult} from '../../services/api/generated';
import {
  getManagedResultOptions,
  listManagedResultsInfiniteOptions,
} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';
import {useLiveRefetch} from '../races/useLiveRefetch';

export function useManagedResults(
  raceId: string,
  search: string,
): UseInfiniteQueryResult<ManagedResult[]> {
  const options = listManagedResultsInfiniteOptions({
    path: {id: raceId},
    query: {search},
  });
  useLiveRefetch([raceId], options.queryKey);
  return useInfiniteQuery({...options, ...CURSOR_PAGING, select: selectItems});
}

/** Never cached, because a form that started from an old copy would undo a later correction. */
export function useManagedResult(
  resultId: string,
): UseQueryResult<ManagedResult> {
  return useQuery({
    ...getManagedResultOptions({path: {id: resultId}}),
    gcTime: 0,
  });
}
