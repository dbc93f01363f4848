import {useQuery} from '@tanstack/react-query';
import {listMyFollows} from '../../services/api/generated';
import {listMyFollowsQueryKey} from '../../services/api/generated/@tanstack/react-query.gen';
import {fetchAllPages} from '../../services/api/paging';
import {ESSENTIAL_QUERY_META} from '../../services/queryCachePersistence';
import type {FollowTarget} from '../../store/actions/followActions';
import {useIsSignedIn} from '../account/useUserId';
import {useDispatchAction} from '../actionQueue/useDispatchAction';
import {usePendingActions} from '../actionQueue/useQueuedActions';
import {usePushRegistration} from '../notifications/usePushRegistration';

export function useFollow(target: FollowTarget): {
  isFollowing: boolean;
  toggleFollow: () => void;
} {
  const dispatchAction = useDispatchAction();
  const {data: isStored = false} = useQuery({
    queryKey: listMyFollowsQueryKey(),
    queryFn: ({signal}) =>
      fetchAllPages(query => listMyFollows({query, signal})),
    select: ({items}) =>
      items.some(follow => follow.targetId === target.targetId),
    enabled: useIsSignedIn(),
    meta: ESSENTIAL_QUERY_META,
  });
  const lastAction = usePendingActions('saveFollow', 'deleteFollow')
    .filter(action => action.payload.targetId === target.targetId)
    .at(-1);
  const isFollowing = lastAction ? lastAction.type === 'saveFollow' : isStored;
  usePushRegistration(isFollowing && target.targetType === 'race');

  return {
    isFollowing,
    toggleFollow: () =>
      dispatchAction({
        type: isFollowing ? 'deleteFollow' : 'saveFollow',
        payload: target,
      }),
  };
}
