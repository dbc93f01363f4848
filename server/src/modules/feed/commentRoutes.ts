import {runTransaction} from '../../database/transaction.js';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.js';
import {ProblemError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {assertNotBlocked} from '../moderation/blocks.js';
import {assertPermittedText} from '../moderation/prohibitedTerms.js';
import {
  deleteComment,
  findCommentOwnership,
  getCommentCount,
  listComments,
  upsertComment,
} from './commentQueries.js';
import {getPost} from './postReads.js';
import {lockPost} from './postWrites.js';
import {
  commentCountSchema,
  commentInputSchema,
  commentParamsSchema,
  commentSchema,
} from './schemas.js';

const listCommentsRoute = defineRoute({
  method: 'get',
  path: '/posts/:id/comments',
  operationId: 'listComments',
  summary: "List a post's comments, newest first",
  access: 'optional',
  params: idParamsSchema,
  query: pageQuerySchema,
  response: createPageSchema(commentSchema),
  problems: {404: 'The post does not exist or is deleted.'},
  async handler({caller, params, query}, {database}) {
    const post = await getPost(database, caller?.id, params.id);
    return listComments(database, caller?.id, post.id, query);
  },
});

const saveCommentRoute = defineRoute({
  method: 'put',
  path: '/posts/:id/comments/:commentId',
  operationId: 'saveComment',
  summary: 'Create or replace a comment',
  access: 'user',
  params: commentParamsSchema,
  body: commentInputSchema,
  response: commentCountSchema.extend({comment: commentSchema}),
  problems: {
    403: "The caller is suspended, or blocked by the post's author.",
    404: 'The post does not exist, or the comment id belongs to another user or post.',
    410: 'The comment is deleted.',
  },
  async handler({caller, params, body}, {database, consumeRateLimit}) {
    await consumeRateLimit('comment', caller.id);
    await assertPermittedText(database, 'text', body.text);
    return runTransaction(database, async transaction => {
      const post = await lockPost(transaction, params.id);
      await assertNotBlocked(transaction, post.authorUserId, caller.id);
      const comment = await upsertComment(transaction, {
        id: params.commentId,
        postId: params.id,
        authorUserId: caller.id,
        text: body.text,
      });
      return {
        comment,
        commentCount: await getCommentCount(transaction, params.id),
      };
    });
  },
});

const deleteCommentRoute = defineRoute({
  method: 'delete',
  path: '/posts/:id/comments/:commentId',
  operationId: 'deleteComment',
  summary:
    "Delete a comment as its author, the post's author or an administrator",
  access: 'account',
  params: commentParamsSchema,
  response: commentCountSchema,
  problems: {
    403: 'The caller may not delete the comment.',
    404: 'The post does not exist or is deleted.',
  },
  handler: ({caller, params}, {database}) =>
    runTransaction(database, async transaction => {
      const post = await lockPost(transaction, params.id);
      const comment = await findCommentOwnership(transaction, params.commentId);
      if (comment?.postId === params.id) {
        const authorIds = [comment.authorUserId, post.authorUserId];
        if (caller.role !== 'admin' && !authorIds.includes(caller.id)) {
          throw new ProblemError(
            403,
            'forbidden',
            `user ${caller.id} wrote neither comment ${params.commentId} nor its post`,
          );
        }
        await deleteComment(transaction, params.commentId);
      }
      return {commentCount: await getCommentCount(transaction, params.id)};
    }),
});

export const commentRoutes = [
  listCommentsRoute,
  saveCommentRoute,
  deleteCommentRoute,
];
