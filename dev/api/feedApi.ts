import type {HttpHandler} from 'msw';
import {v4 as createUuid} from 'uuid';
import type * as Api from '../../src/services/api/generated';
import {removeById, upsertById} from '../../src/utils/collections';
import {createUser} from './accountApi';
import {createPage, createProblemResponse, handleOperation} from './handler';

interface FeedRecords {
  posts: Api.Post[];
  comments: Api.Comment[];
  profiles: Api.PublicProfile[];
  blockedUsers: Api.UserSummary[];
  reports: (Api.SaveReportData['path'] & Api.SaveReportData['body'])[];
}

/** The default author of posts and comments, who is not the signed-in user. */
export const OTHER_FANCIER: Api.PublicProfile = {
  id: '00000000-0000-4000-8000-000000000011',
  displayName: 'Wang Xiulan',
  avatarUrl: null,
  postCount: 1,
  likeCount: 0,
  followerCount: 0,
  createdAt: '2024-03-01T08:00:00.000Z',
};

export function createPost({
  author = OTHER_FANCIER,
  ...fields
}: Partial<Api.Post> = {}): Api.Post {
  return {
    id: createUuid(),
    authorUserId: author.id,
    author,
    organizerId: null,
    organizer: null,
    text: 'Our first club cup in eleven years.',
    photoUrls: [],
    pigeonId: null,
    pigeon: null,
    likeCount: 0,
    commentCount: 0,
    isLiked: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function createComment(
  postId: string,
  {author = OTHER_FANCIER, ...fields}: Partial<Api.Comment> = {},
): Api.Comment {
  return {
    id: createUuid(),
    postId,
    authorUserId: author.id,
    author,
    text: 'Well flown!',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

function findRecord<Item extends {id: string}>(
  items: Item[],
  id: string,
): Item | Response {
  return (
    items.find(item => item.id === id) ?? createProblemResponse(404, 'notFound')
  );
}

function createPostHandlers(records: FeedRecords): HttpHandler[] {
  function setLike(postId: string, isLiked: boolean): Api.Post | Response {
    const post = records.posts.find(({id}) => id === postId);
    if (post) {
      post.likeCount += Number(isLiked) - Number(post.isLiked);
      post.isLiked = isLiked;
    }
    return findRecord(records.posts, postId);
  }

  return [
    handleOperation<Api.ListPostsData, Api.ListPostsResponse>(
      'get',
      '/posts',
      ({query}) => createPage(records.posts, query),
    ),
    handleOperation<Api.GetPostData, Api.Post>('get', '/posts/{id}', ({path}) =>
      findRecord(records.posts, path.id),
    ),
    handleOperation<Api.SavePostData, Api.Post>(
      'put',
      '/posts/{id}',
      ({path, body}) => {
        const post = createPost({...body, id: path.id, author: createUser()});
        records.posts = upsertById(records.posts, post);
        return post;
      },
    ),
    handleOperation<Api.DeletePostData>('delete', '/posts/{id}', ({path}) => {
      records.posts = removeById(records.posts, path.id);
    }),
    handleOperation<Api.LikePostData, Api.Post>(
      'put',
      '/posts/{id}/like',
      ({path}) => setLike(path.id, true),
    ),
    handleOperation<Api.UnlikePostData, Api.Post>(
      'delete',
      '/posts/{id}/like',
      ({path}) => setLike(path.id, false),
    ),
  ];
}

function createCommentHandlers(records: FeedRecords): HttpHandler[] {
  return [
    handleOperation<Api.ListCommentsData, Api.ListCommentsResponse>(
      'get',
      '/posts/{id}/comments',
      ({query}) => createPage(records.comments, query),
    ),
    handleOperation<Api.SaveCommentData, Api.SaveCommentResponse>(
      'put',
      '/posts/{id}/comments/{commentId}',
      ({path, body}) => {
        const comment = createComment(path.id, {
          ...body,
          id: path.commentId,
          author: createUser(),
        });
        records.comments = upsertById(records.comments, comment);
        return {comment, commentCount: records.comments.length};
      },
    ),
    handleOperation<Api.DeleteCommentData, Api.DeleteCommentResponse>(
      'delete',
      '/posts/{id}/comments/{commentId}',
      ({path}) => {
        records.comments = removeById(records.comments, path.commentId);
        return {commentCount: records.comments.length};
      },
    ),
  ];
}

function createUserHandlers(records: FeedRecords): HttpHandler[] {
  return [
    handleOperation<Api.GetUserProfileData, Api.PublicProfile>(
      'get',
      '/users/{id}',
      ({path}) => findRecord(records.profiles, path.id),
    ),
    handleOperation<Api.ListBlockedUsersData, Api.ListBlockedUsersResponse>(
      'get',
      '/me/blocks',
      ({query}) => createPage(records.blockedUsers, query),
    ),
    handleOperation<Api.BlockUserData>('put', '/me/blocks/{id}', ({path}) => {
      records.blockedUsers.push(
        ...records.profiles.filter(({id}) => id === path.id),
      );
    }),
    handleOperation<Api.UnblockUserData>(
      'delete',
      '/me/blocks/{id}',
      ({path}) => {
        records.blockedUsers = removeById(records.blockedUsers, path.id);
      },
    ),
    handleOperation<Api.SaveReportData>(
      'put',
      '/me/reports/{targetType}/{targetId}',
      ({path, body}) => {
        records.reports.push({...path, ...body});
      },
    ),
    handleOperation<Api.GetOperatorData, Api.Operator>(
      'get',
      '/operator',
      () => ({contactEmail: 'operator@example.com'}),
    ),
  ];
}

export function createFeedApi(): {
  records: FeedRecords;
  handlers: HttpHandler[];
} {
  const records: FeedRecords = {
    posts: [],
    comments: [],
    profiles: [OTHER_FANCIER],
    blockedUsers: [],
    reports: [],
  };
  const handlers = [
    ...createPostHandlers(records),
    ...createCommentHandlers(records),
    ...createUserHandlers(records),
  ];
  return {records, handlers};
}
