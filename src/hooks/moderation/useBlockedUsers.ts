import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {listBlockedUsers, type UserSummary} from '../../services/api/generated';
import {listBlockedUsersQueryKey} from '../../services/api/generated/@tanstack/react-query.gen';
import {fetchAllPages} from '../../services/api/paging';
import {ESSENTIAL_QUERY_META} from '../../services/queryCachePersistence';
import type {QueuedAction} from '../../store/actions/queuedAction';
import {removeById, upsertById} from '../../utils/collections';
import {useIsSignedIn} from '../account/useUserId';
import {usePendingActions} from '../actionQueue/useQueuedActions';

function applyAction(
  users: UserSummary[],
  {type, payload}: QueuedAction<'blockUser' | 'unblockUser'>,
): UserSummary[] {
  return type === 'blockUser'
    ? upsertById(users, payload)
    : removeById(users, payload.id);
}

/** Returns the users whom the signed-in user blocks, with queued changes applied. */
export function useBlockedUsers(): {
  blockedUsers: UserSummary[];
  blockedUserIds: Set<string>;
  query: UseQueryResult;
} {
  const query = useQuery({
    queryKey: listBlockedUsersQueryKey(),
    queryFn: ({signal}) =>
      fetchAllPages(pageQuery => listBlockedUsers({query: pageQuery, signal})),
    enabled: useIsSignedIn(),
    meta: ESSENTIAL_QUERY_META,
  });
  const actions = usePendingActions('blockUser', 'unblockUser');
  const blockedUsers = useMemo(
    () => actions.reduce(applyAction, query.data?.items ?? []),
    [query.data, actions],
  );
  const blockedUserIds = useMemo(
    () => new Set(blockedUsers.map(user => user.id)),
    [blockedUsers],
  );
  return {blockedUsers, blockedUserIds, query};
}
