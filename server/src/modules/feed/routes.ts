import {runTransaction} from '../../database/transaction.js';
import {createPageSchema} from '../../http/pagination.js';
import {ProblemError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {assertPermittedText} from '../moderation/prohibitedTerms.js';
import {commentRoutes} from './commentRoutes.js';
import {likeRoutes} from './likeRoutes.js';
import {getPost, listPosts} from './postReads.js';
import {deletePost, findPostAuthorId, upsertPost} from './postWrites.js';
import {postInputSchema, postQuerySchema, postSchema} from './schemas.js';

const listPostsRoute = defineRoute({
  method: 'get',
  path: '/posts',
  operationId: 'listPosts',
  summary:
    'List posts, newest first, without those of users whom the caller blocks',
  access: 'optional',
  query: postQuerySchema,
  response: createPageSchema(postSchema),
  handler({caller, query}, {database}) {
    if (query.feed === 'following' && !caller) {
      throw new ProblemError(
        401,
        'unauthorized',
        'feed=following requires a bearer token',
      );
    }
    return listPosts(database, caller?.id, query);
  },
});

const getPostRoute = defineRoute({
  method: 'get',
  path: '/posts/:id',
  operationId: 'getPost',
  summary: 'Get a post',
  access: 'optional',
  params: idParamsSchema,
  response: postSchema,
  problems: {404: 'The post does not exist or is deleted.'},
  handler: ({caller, params}, {database}) =>
    getPost(database, caller?.id, params.id),
});

const savePostRoute = defineRoute({
  method: 'put',
  path: '/posts/:id',
  operationId: 'savePost',
  summary: 'Create or replace a post',
  access: 'user',
  params: idParamsSchema,
  body: postInputSchema,
  response: postSchema,
  problems: {
    403: "The caller is suspended, or organizerId is not the caller's approved organizer.",
    404: 'The id belongs to another user.',
    410: 'The post is deleted.',
  },
  async handler({caller, params, body}, {database, consumeRateLimit}) {
    if (body.organizerId && body.organizerId !== caller.organizerId) {
      throw new ProblemError(
        403,
        'forbidden',
        `organizerId must be the caller's approved organizer, received ${body.organizerId}`,
      );
    }
    await consumeRateLimit('post', caller.id);
    await assertPermittedText(database, 'text', body.text);
    return runTransaction(database, async transaction => {
      await upsertPost(transaction, caller.id, params.id, body);
      return getPost(transaction, caller.id, params.id);
    });
  },
});

const deletePostRoute = defineRoute({
  method: 'delete',
  path: '/posts/:id',
  operationId: 'deletePost',
  summary: 'Delete a post as its author or an administrator',
  access: 'account',
  params: idParamsSchema,
  problems: {403: 'The caller may not delete the post.'},
  async handler({caller, params}, {database, imageStorage}) {
    const authorUserId = await findPostAuthorId(database, params.id);
    if (!authorUserId) {
      return;
    }
    if (authorUserId !== caller.id && caller.role !== 'admin') {
      throw new ProblemError(
        403,
        'forbidden',
        `user ${caller.id} is not the author of post ${params.id}`,
      );
    }
    await deletePost(database, imageStorage, params.id);
  },
});

export const feedRoutes = [
  listPostsRoute,
  getPostRoute,
  savePostRoute,
  deletePostRoute,
  ...likeRoutes,
  ...commentRoutes,
];
