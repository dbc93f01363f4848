import type {InfiniteData, QueryKey} from '@tanstack/react-query';
import {removeById} from '../utils/collections';
import type {Comment, ListPostsData, Post} from './api/generated';
import {
  getPostOptions,
  listCommentsInfiniteQueryKey,
  listPostsInfiniteQueryKey,
} from './api/generated/@tanstack/react-query.gen';
import {selectItems, type Page} from './api/paging';
import {createOperationKey, queryClient} from './queryClient';

export type PostFilter = Pick<
  NonNullable<ListPostsData['query']>,
  'feed' | 'organizerId' | 'authorUserId'
>;

type PagedList<Item> = InfiniteData<Page<Item>>;

const POST_LISTS_KEY = createOperationKey('listPosts');

function getCommentListKey(postId: string): QueryKey {
  return listCommentsInfiniteQueryKey({path: {id: postId}});
}

function updatePages<Item>(
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  queryClient.setQueriesData<PagedList<Item>>(
    {queryKey},
    list =>
      list && {
        ...list,
        pages: list.pages.map((page, pageIndex) => ({
          ...page,
          items: updateItems(page.items, pageIndex),
        })),
      },
  );
}

function prependItem(queryKey: QueryKey, item: {id: string}): void {
  updatePages<{id: string}>(queryKey, (items, pageIndex) => {
    const otherItems = removeById(items, item.id);
    return pageIndex === 0 ? [item, ...otherItems] : otherItems;
  });
}

export function findCachedPost(postId: string): Post | undefined {
  return queryClient
    .getQueriesData<PagedList<Post>>({queryKey: POST_LISTS_KEY})
    .flatMap(([, list]) => (list ? selectItems(list) : []))
    .find(post => post.id === postId);
}

export function insertCachedPost(post: Post): void {
  const {organizerId, authorUserId} = post;
  const filters: PostFilter[] = [
    {feed: 'all'},
    organizerId ? {organizerId} : {authorUserId},
  ];
  for (const query of filters) {
    prependItem(listPostsInfiniteQueryKey({query}), post);
  }
}

/**
 * Changes a post in place, since refetching every loaded page after a like would be slow and move the list.
 * Only a list whose request is in flight is fetched again, because its response can predate the change.
 */
export function updateCachedPost(postId: string, fields: Partial<Post>): void {
  updatePages<Post>(POST_LISTS_KEY, posts =>
    posts.map(post => (post.id === postId ? {...post, ...fields} : post)),
  );
  queryClient.setQueryData(
    getPostOptions({path: {id: postId}}).queryKey,
    post => post && {...post, ...fields},
  );
  void queryClient.refetchQueries({
    queryKey: POST_LISTS_KEY,
    fetchStatus: 'fetching',
  });
}

export function removeCachedPost(postId: string): void {
  updatePages<Post>(POST_LISTS_KEY, posts => removeById(posts, postId));
  void queryClient.resetQueries({
    queryKey: getPostOptions({path: {id: postId}}).queryKey,
  });
}

export function insertCachedComment(comment: Comment): void {
  prependItem(getCommentListKey(comment.postId), comment);
}

export function removeCachedComment(postId: string, commentId: string): void {
  updatePages<Comment>(getCommentListKey(postId), comments =>
    removeById(comments, commentId),
  );
}
