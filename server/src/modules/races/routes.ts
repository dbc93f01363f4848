import {z} from 'zod';
import {createPageSchema} from '../../http/pagination.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {deleteDraft, postponeRace, transitionRace} from './lifecycle.js';
import {getVisibleRace, listRaces} from './queries.js';
import {changeOwnRace} from './raceChanges.js';
import {computeRaceDefaults} from './raceDefaults.js';
import {editRace} from './raceEdit.js';
import {resolveRaceFields} from './raceFields.js';
import {runRaceTransaction} from './raceTransaction.js';
import {
  postponementSchema,
  raceDefaultsQuerySchema,
  raceDefaultsSchema,
  raceInputSchema,
  raceListQuerySchema,
  raceSchema,
  statusInputSchema,
  timeZoneListQuerySchema,
  timeZoneSchema,
} from './schemas.js';
import {listTimeZones} from './timeZones.js';
import {insertRace} from './writeQueries.js';

const NOT_FOUND_DESCRIPTION =
  "The race does not exist or is another organizer's draft.";

const listRacesRoute = defineRoute({
  method: 'get',
  path: '/races',
  operationId: 'listRaces',
  summary: 'List races; a draft is listed only for its organizer',
  access: 'optional',
  query: raceListQuerySchema,
  response: createPageSchema(raceSchema),
  handler: ({caller, query}, {database}) =>
    listRaces(database, caller?.organizerId, query),
});

const getRaceRoute = defineRoute({
  method: 'get',
  path: '/races/:id',
  operationId: 'getRace',
  summary: 'Get a race',
  access: 'optional',
  params: idParamsSchema,
  response: raceSchema,
  problems: {404: NOT_FOUND_DESCRIPTION},
  handler: ({caller, params}, {database}) =>
    getVisibleRace(database, params.id, caller?.organizerId),
});

const createRaceRoute = defineRoute({
  method: 'post',
  path: '/races',
  operationId: 'createRace',
  summary: 'Create a draft race',
  access: 'organizer',
  body: raceInputSchema,
  response: raceSchema,
  status: 201,
  async handler({caller, body}, {database}) {
    const fields = await resolveRaceFields(database, body);
    const raceId = await insertRace(database, caller.organizerId, fields);
    return getVisibleRace(database, raceId, caller.organizerId);
  },
});

const updateRaceRoute = defineRoute({
  method: 'put',
  path: '/races/:id',
  operationId: 'updateRace',
  summary: "Replace a race's fields and recompute its speeds",
  access: 'organizer',
  params: idParamsSchema,
  body: raceInputSchema,
  response: raceSchema,
  problems: {404: NOT_FOUND_DESCRIPTION, 409: 'The race is cancelled.'},
  handler: ({caller, params, body}, context) =>
    changeOwnRace(context, params.id, caller.organizerId, (transaction, race) =>
      editRace(transaction, race, body),
    ),
});

const setRaceStatusRoute = defineRoute({
  method: 'put',
  path: '/races/:id/status',
  operationId: 'setRaceStatus',
  summary:
    'Publish, finish or cancel a race; publishing after the release time makes it live',
  access: 'organizer',
  params: idParamsSchema,
  body: statusInputSchema,
  response: raceSchema,
  problems: {
    404: NOT_FOUND_DESCRIPTION,
    409: 'The current status does not allow the transition.',
  },
  handler: ({caller, params, body}, context) =>
    changeOwnRace(context, params.id, caller.organizerId, (transaction, race) =>
      transitionRace(transaction, race, body.status),
    ),
});

const postponeRaceRoute = defineRoute({
  method: 'post',
  path: '/races/:id/postponement',
  operationId: 'postponeRace',
  summary: 'Postpone the release and the closing time',
  access: 'organizer',
  params: idParamsSchema,
  body: postponementSchema,
  response: raceSchema,
  problems: {
    404: NOT_FOUND_DESCRIPTION,
    409: 'The race has results, or is neither upcoming nor live.',
  },
  handler: ({caller, params, body}, context) =>
    changeOwnRace(context, params.id, caller.organizerId, (transaction, race) =>
      postponeRace(transaction, race, body.releaseAt),
    ),
});

const deleteRaceRoute = defineRoute({
  method: 'delete',
  path: '/races/:id',
  operationId: 'deleteRace',
  summary: 'Delete a draft',
  access: 'organizer',
  params: idParamsSchema,
  problems: {404: NOT_FOUND_DESCRIPTION, 409: 'The race is published.'},
  handler: ({caller, params}, {database}) =>
    runRaceTransaction(
      database,
      {raceId: params.id, organizerId: caller.organizerId},
      deleteDraft,
    ),
});

const getRaceDefaultsRoute = defineRoute({
  method: 'get',
  path: '/race-defaults',
  operationId: 'getRaceDefaults',
  summary:
    'Propose the time zone, UTC offset and neutralization for a loft and a wall-clock release time',
  access: 'organizer',
  query: raceDefaultsQuerySchema,
  response: raceDefaultsSchema,
  handler: ({query}) => computeRaceDefaults(query),
});

const listTimeZonesRoute = defineRoute({
  method: 'get',
  path: '/time-zones',
  operationId: 'listTimeZones',
  summary: 'List the time zones that the race form offers',
  access: 'organizer',
  query: timeZoneListQuerySchema,
  response: z.array(timeZoneSchema),
  handler: ({query}, {database}) => listTimeZones(database, query.language),
});

export const raceRoutes = [
  listRacesRoute,
  getRaceRoute,
  createRaceRoute,
  updateRaceRoute,
  setRaceStatusRoute,
  postponeRaceRoute,
  deleteRaceRoute,
  getRaceDefaultsRoute,
  listTimeZonesRoute,
];
