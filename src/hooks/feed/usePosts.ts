import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Post} from '../../services/api/generated';
import {listPostsInfiniteOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';
import type {PostFilter} from '../../services/feedCache';
import {useSessionStore} from '../../store/sessionStore';
import {upsertById} from '../../utils/collections';
import {usePendingActions} from '../actionQueue/useQueuedActions';
import {useBlockedUsers} from '../moderation/useBlockedUsers';
import {
  applyPostChanges,
  convertQueuedPost,
  getPublisherId,
  POST_CHANGE_TYPES,
  type FeedPost,
} from './feedPost';

const PAGE_SIZE = 20;

function useStoredPosts(filter: PostFilter): UseInfiniteQueryResult<Post[]> {
  return useInfiniteQuery({
    ...listPostsInfiniteOptions({query: {...filter, limit: PAGE_SIZE}}),
    ...CURSOR_PAGING,
    select: selectItems,
  });
}

/** Returns the user's waiting posts that belong to the list of `filter`, oldest first. */
function useQueuedPosts({
  feed,
  organizerId,
  authorUserId,
}: PostFilter): FeedPost[] {
  const user = useSessionStore(state => state.user);
  const actions = usePendingActions('savePost');
  const publisherId = organizerId ?? authorUserId;
  return useMemo(() => {
    const posts = user
      ? actions.map(action => convertQueuedPost(action, user))
      : [];
    return posts.filter(
      post => feed === 'all' || getPublisherId(post) === publisherId,
    );
  }, [user, actions, feed, publisherId]);
}

/** Returns a list of posts, newest first, with the queued actions applied. Set one field of `filter`. */
export function usePosts(filter: PostFilter): {
  posts: FeedPost[];
  query: UseInfiniteQueryResult<Post[]>;
} {
  const query = useStoredPosts(filter);
  const queuedPosts = useQueuedPosts(filter);
  const changes = usePendingActions(...POST_CHANGE_TYPES);
  const {blockedUserIds} = useBlockedUsers();
  const posts = useMemo(() => {
    const storedPosts = (query.data ?? [])
      .filter(post => !blockedUserIds.has(getPublisherId(post)))
      .flatMap(post => applyPostChanges(post, changes) ?? []);
    return queuedPosts.reduce(upsertById, storedPosts);
  }, [query.data, queuedPosts, changes, blockedUserIds]);
  return {posts, query};
}
