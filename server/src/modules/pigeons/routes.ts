import {deleteOwnedRow} from '../../database/ownedRows.js';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.js';
import {createNotFoundError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {assertOwnUploads} from '../uploads/queries.js';
import {listPigeons, upsertPigeon} from './queries.js';
import {pigeonInputSchema, pigeonSchema} from './schemas.js';

const listMyPigeonsRoute = defineRoute({
  method: 'get',
  path: '/me/pigeons',
  operationId: 'listMyPigeons',
  summary: "List the caller's pigeons",
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(pigeonSchema),
  handler: ({caller, query}, {database}) =>
    listPigeons(database, caller.id, query),
});

const savePigeonRoute = defineRoute({
  method: 'put',
  path: '/me/pigeons/:id',
  operationId: 'savePigeon',
  summary: 'Create or replace a pigeon',
  access: 'user',
  params: idParamsSchema,
  body: pigeonInputSchema,
  response: pigeonSchema,
  problems: {
    404: 'The id belongs to another user.',
    409: 'The caller has another pigeon with the ring.',
  },
  async handler({caller, params, body}, {database}) {
    await assertOwnUploads(database, caller.id, 'photoUrl', [body.photoUrl]);
    const pigeon = await upsertPigeon(database, caller.id, params.id, body);
    if (!pigeon) {
      throw createNotFoundError('pigeon', params.id);
    }
    return pigeon;
  },
});

const deletePigeonRoute = defineRoute({
  method: 'delete',
  path: '/me/pigeons/:id',
  operationId: 'deletePigeon',
  summary: 'Delete a pigeon',
  access: 'user',
  params: idParamsSchema,
  problems: {404: 'The id belongs to another user.'},
  handler: ({caller, params}, {database}) =>
    deleteOwnedRow(database, 'pigeons', caller.id, params.id),
});

export const pigeonRoutes = [
  listMyPigeonsRoute,
  savePigeonRoute,
  deletePigeonRoute,
];
