import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Post} from '../../services/api/generated';
import {getPostOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {isNotFoundError} from '../../services/api/problem';
import {findCachedPost} from '../../services/feedCache';
import {usePendingActions} from '../actionQueue/useQueuedActions';
import {useBlockedUsers} from '../moderation/useBlockedUsers';
import {applyPostChanges, getPublisherId, POST_CHANGE_TYPES} from './feedPost';

interface PostState {
  /** Has the queued actions applied. Undefined until it loads, and when `isHidden`. */
  post: Post | undefined;
  /** True when the post is deleted or the user blocks its author. */
  isHidden: boolean;
  query: UseQueryResult<Post>;
}

export function usePost(postId: string): PostState {
  const query = useQuery({
    ...getPostOptions({path: {id: postId}}),
    // A post from a list opens at once, also offline, and counts as stale.
    initialData: () => findCachedPost(postId),
    initialDataUpdatedAt: 0,
  });
  const changes = usePendingActions(...POST_CHANGE_TYPES);
  const {blockedUserIds} = useBlockedUsers();
  const isAbsent = isNotFoundError(query.error);
  if (!query.data) {
    return {post: undefined, isHidden: isAbsent, query};
  }
  const post = applyPostChanges(query.data, changes);
  const isHidden =
    isAbsent || !post || blockedUserIds.has(getPublisherId(post));
  return {post: isHidden ? undefined : post, isHidden, query};
}
