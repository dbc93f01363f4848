import type {Post} from '../../services/api/generated';
import type {Photo} from '../../services/photos';
import type {QueuedAction} from '../../store/actions/queuedAction';

export const POST_CHANGE_TYPES = [
  'setLike',
  'saveComment',
  'deleteComment',
  'deletePost',
] as const;

type PostChange = QueuedAction<(typeof POST_CHANGE_TYPES)[number]>;

export interface FeedPost extends Post {
  /** Set while the post is in the action queue; its `photoUrls` is then empty. */
  queuedAction?: {id: string; photos: Photo[]};
}

function applyPostChange(post: Post, change: PostChange): Post | undefined {
  switch (change.type) {
    case 'setLike': {
      const {isLiked} = change.payload;
      const likeCount = post.likeCount + Number(isLiked) - Number(post.isLiked);
      return {...post, isLiked, likeCount};
    }
    case 'saveComment':
      return {...post, commentCount: post.commentCount + 1};
    case 'deleteComment':
      return {...post, commentCount: Math.max(0, post.commentCount - 1)};
    case 'deletePost':
      return undefined;
  }
}

/** Returns `storedPost` as it will be once `changes` are sent, or undefined when one deletes it. */
export function applyPostChanges(
  storedPost: Post,
  changes: PostChange[],
): Post | undefined {
  return changes
    .filter(change => change.payload.postId === storedPost.id)
    .reduce<Post | undefined>(
      (post, change) => post && applyPostChange(post, change),
      storedPost,
    );
}

export function convertQueuedPost(
  {id, payload, photos, createdAt}: QueuedAction<'savePost'>,
  author: Post['author'],
): FeedPost {
  return {
    ...payload,
    author,
    authorUserId: author.id,
    organizerId: payload.organizer?.id ?? null,
    pigeonId: payload.pigeon?.id ?? null,
    photoUrls: [],
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    createdAt,
    queuedAction: {id, photos},
  };
}

/** The publisher is the organizer of an organizer's post, and otherwise the author. */
export function getPublisherId(post: Post): string {
  return post.organizerId ?? post.authorUserId;
}

export function getPublisherName(post: Post): string {
  return post.organizer?.name ?? post.author.displayName;
}
