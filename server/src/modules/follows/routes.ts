import {createPageSchema, pageQuerySchema} from '../../http/pagination.js';
import {createFieldError, createNotFoundError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {assertNotBlocked} from '../moderation/blocks.js';
import {
  deleteFollow,
  isTargetVisible,
  listFollows,
  upsertFollow,
} from './queries.js';
import {followSchema, followTargetSchema} from './schemas.js';

const listMyFollowsRoute = defineRoute({
  method: 'get',
  path: '/me/follows',
  operationId: 'listMyFollows',
  summary: "List the caller's follows",
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(followSchema),
  handler: ({caller, query}, {database}) =>
    listFollows(database, caller.id, query),
});

const saveFollowRoute = defineRoute({
  method: 'put',
  path: '/me/follows/:targetType/:targetId',
  operationId: 'saveFollow',
  summary: 'Follow a race, an organizer or a user',
  access: 'user',
  params: followTargetSchema,
  response: followSchema,
  problems: {
    403: 'The caller is suspended, or blocked by the target.',
    404: 'The target does not exist or is not published.',
  },
  async handler({caller, params}, {database}) {
    if (params.targetId === caller.id) {
      throw createFieldError({
        field: 'targetId',
        code: 'invalid',
        detail: "targetId must not be the caller's id",
      });
    }
    if (!(await isTargetVisible(database, params))) {
      throw createNotFoundError(params.targetType, params.targetId);
    }
    if (params.targetType === 'user') {
      await assertNotBlocked(database, params.targetId, caller.id);
    }
    return upsertFollow(database, caller.id, params);
  },
});

const deleteFollowRoute = defineRoute({
  method: 'delete',
  path: '/me/follows/:targetType/:targetId',
  operationId: 'deleteFollow',
  summary: 'Unfollow a race, an organizer or a user',
  access: 'user',
  params: followTargetSchema,
  handler: ({caller, params}, {database}) =>
    deleteFollow(database, caller.id, params),
});

export const followRoutes = [
  listMyFollowsRoute,
  saveFollowRoute,
  deleteFollowRoute,
];
