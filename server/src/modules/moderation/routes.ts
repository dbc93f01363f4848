import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.js';
import {createFieldError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {getPublicProfile} from '../users/queries.js';
import {userSummarySchema} from '../users/schemas.js';
import {deleteBlock, insertBlock, listBlockedUsers} from './blocks.js';
import {upsertReport} from './reports.js';
import {reportReasonSchema, reportTargetSchema} from './schemas.js';

const saveReportRoute = defineRoute({
  method: 'put',
  path: '/me/reports/:targetType/:targetId',
  operationId: 'saveReport',
  summary: 'Report a post, a comment or a user to the administrators',
  access: 'user',
  params: reportTargetSchema,
  body: z.object({reason: reportReasonSchema}),
  problems: {404: 'The target does not exist or is deleted.'},
  async handler({caller, params, body}, {database, consumeRateLimit}) {
    await consumeRateLimit('report', caller.id);
    await upsertReport(database, caller.id, params, body.reason);
  },
});

const listBlockedUsersRoute = defineRoute({
  method: 'get',
  path: '/me/blocks',
  operationId: 'listBlockedUsers',
  summary: 'List the users whom the caller blocks',
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(userSummarySchema),
  handler: ({caller, query}, {database}) =>
    listBlockedUsers(database, caller.id, query),
});

const blockUserRoute = defineRoute({
  method: 'put',
  path: '/me/blocks/:id',
  operationId: 'blockUser',
  summary: 'Block a user',
  access: 'account',
  params: idParamsSchema,
  problems: {404: 'The user does not exist.'},
  async handler({caller, params}, {database}) {
    if (params.id === caller.id) {
      throw createFieldError({
        field: 'id',
        code: 'invalid',
        detail: "id must not be the caller's id",
      });
    }
    const blockedUser = await getPublicProfile(database, params.id);
    await insertBlock(database, caller.id, blockedUser.id);
  },
});

const unblockUserRoute = defineRoute({
  method: 'delete',
  path: '/me/blocks/:id',
  operationId: 'unblockUser',
  summary: 'Unblock a user',
  access: 'account',
  params: idParamsSchema,
  handler: ({caller, params}, {database}) =>
    deleteBlock(database, caller.id, params.id),
});

const getOperatorRoute = defineRoute({
  method: 'get',
  path: '/operator',
  operationId: 'getOperator',
  summary: "Get the public contact of this server's operator",
  access: 'public',
  response: z.object({contactEmail: z.string()}).meta({id: 'Operator'}),
  handler: (_input, {operatorContact}) => ({contactEmail: operatorContact}),
});

export const moderationRoutes = [
  saveReportRoute,
  listBlockedUsersRoute,
  blockUserRoute,
  unblockUserRoute,
  getOperatorRoute,
];
