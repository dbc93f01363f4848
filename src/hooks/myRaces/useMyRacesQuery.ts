import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type {MyRacePage} from '../../services/api/generated';
import {listMyRacesInfiniteOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING} from '../../services/api/paging';
import {ESSENTIAL_QUERY_META} from '../../services/queryCachePersistence';
import {useIsSignedIn} from '../account/useUserId';

export type MyRacesQuery = UseInfiniteQueryResult<MyRacePage[]>;

/** The one request behind My Races, Home's live card and the unread count. It is disabled for a visitor. */
export function useMyRacesQuery(): MyRacesQuery {
  return useInfiniteQuery({
    ...listMyRacesInfiniteOptions(),
    ...CURSOR_PAGING,
    select: ({pages}) => pages,
    enabled: useIsSignedIn(),
    meta: ESSENTIAL_QUERY_META,
  });
}
