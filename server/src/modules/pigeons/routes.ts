import {z} from 'zod';
import {deleteOwnedRow} from '../../database/ownedRows.js';
import {runTransaction} from '../../database/transaction.js';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.js';
import {createNotFoundError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {createTextSchema, idParamsSchema} from '../../http/schemas.js';
import {MAX_OWNER_NAME_LENGTH} from '../entries/ownerName.js';
import {getVisibleRace} from '../races/queries.js';
import {assertOwnUploads} from '../uploads/queries.js';
import {recordExistingMatches} from './matches.js';
import {insertOwnerPigeons, listPigeons, upsertPigeon} from './queries.js';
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
    return runTransaction(database, async transaction => {
      const pigeon = await upsertPigeon(
        transaction,
        caller.id,
        params.id,
        body,
      );
      if (!pigeon) {
        throw createNotFoundError('pigeon', params.id);
      }
      await recordExistingMatches(transaction, [pigeon.id]);
      return pigeon;
    });
  },
});

const addOwnerPigeonsRoute = defineRoute({
  method: 'put',
  path: '/me/races/:id/pigeons',
  operationId: 'addOwnerPigeons',
  summary:
    "Add the rings of one owner name in a basketing list to the caller's pigeons",
  access: 'user',
  params: idParamsSchema,
  body: z.object({ownerName: createTextSchema(1, MAX_OWNER_NAME_LENGTH)}),
  response: z.object({addedPigeons: z.array(pigeonSchema)}),
  problems: {404: 'The race does not exist or is a draft.'},
  handler: ({caller, params, body}, {database}) =>
    runTransaction(database, async transaction => {
      const race = await getVisibleRace(transaction, params.id);
      const addedPigeons = await insertOwnerPigeons(
        transaction,
        caller.id,
        race.id,
        body.ownerName,
      );
      await recordExistingMatches(
        transaction,
        addedPigeons.map(pigeon => pigeon.id),
      );
      return {addedPigeons};
    }),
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
  addOwnerPigeonsRoute,
  deletePigeonRoute,
];
