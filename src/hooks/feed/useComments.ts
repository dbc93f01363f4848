import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Comment, UserSummary} from '../../services/api/generated';
import {listCommentsInfiniteOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {CURSOR_PAGING, selectItems} from '../../services/api/paging';
import type {QueuedAction} from '../../store/actions/queuedAction';
import {useSessionStore} from '../../store/sessionStore';
import {removeById, upsertById} from '../../utils/collections';
import {usePendingActions} from '../actionQueue/useQueuedActions';
import {useBlockedUsers} from '../moderation/useBlockedUsers';

export interface FeedComment extends Comment {
  isQueued?: boolean;
}

function applyAction(
  comments: FeedComment[],
  {type, payload, createdAt}: QueuedAction<'saveComment' | 'deleteComment'>,
  author: UserSummary,
): FeedComment[] {
  return type === 'saveComment'
    ? upsertById(comments, {
        ...payload,
        author,
        authorUserId: author.id,
        createdAt,
        isQueued: true,
      })
    : removeById(comments, payload.id);
}

function useStoredComments(postId: string): UseInfiniteQueryResult<Comment[]> {
  return useInfiniteQuery({
    ...listCommentsInfiniteOptions({path: {id: postId}}),
    ...CURSOR_PAGING,
    select: selectItems,
  });
}

/** Returns a post's comments, newest first, with the queued actions applied. */
export function useComments(postId: string): {
  comments: FeedComment[];
  query: UseInfiniteQueryResult<Comment[]>;
} {
  const query = useStoredComments(postId);
  const user = useSessionStore(state => state.user);
  const actions = usePendingActions('saveComment', 'deleteComment');
  const {blockedUserIds} = useBlockedUsers();
  const comments = useMemo(() => {
    const storedComments = query.data ?? [];
    if (!user) {
      return storedComments;
    }
    return actions
      .filter(action => action.payload.postId === postId)
      .reduce((list, action) => applyAction(list, action, user), storedComments)
      .filter(comment => !blockedUserIds.has(comment.authorUserId));
  }, [query.data, user, actions, postId, blockedUserIds]);
  return {comments, query};
}
