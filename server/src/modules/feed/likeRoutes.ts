import {runTransaction} from '../../database/transaction.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {assertNotBlocked} from '../moderation/blocks.js';
import {deleteLike, insertLike} from './likeQueries.js';
import {getPost} from './postReads.js';
import {lockPost} from './postWrites.js';
import {postSchema} from './schemas.js';

const likePostRoute = defineRoute({
  method: 'put',
  path: '/posts/:id/like',
  operationId: 'likePost',
  summary: 'Like a post',
  access: 'user',
  params: idParamsSchema,
  response: postSchema,
  problems: {
    403: "The caller is suspended, or blocked by the post's author.",
    404: 'The post does not exist or is deleted.',
  },
  handler: ({caller, params}, {database}) =>
    runTransaction(database, async transaction => {
      const {authorUserId} = await lockPost(transaction, params.id);
      await assertNotBlocked(transaction, authorUserId, caller.id);
      await insertLike(transaction, params.id, caller.id);
      return getPost(transaction, caller.id, params.id);
    }),
});

const unlikePostRoute = defineRoute({
  method: 'delete',
  path: '/posts/:id/like',
  operationId: 'unlikePost',
  summary: "Remove the caller's like",
  access: 'user',
  params: idParamsSchema,
  response: postSchema,
  problems: {404: 'The post does not exist or is deleted.'},
  handler: ({caller, params}, {database}) =>
    runTransaction(database, async transaction => {
      await lockPost(transaction, params.id);
      await deleteLike(transaction, params.id, caller.id);
      return getPost(transaction, caller.id, params.id);
    }),
});

export const likeRoutes = [likePostRoute, unlikePostRoute];
