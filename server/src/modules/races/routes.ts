import {createPageSchema} from '../../http/pagination.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {getVisibleRace, listRaces} from './queries.js';
import {raceListQuerySchema, raceSchema} from './schemas.js';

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
  problems: {404: "The race does not exist or is another organizer's draft."},
  handler: ({caller, params}, {database}) =>
    getVisibleRace(database, params.id, caller?.organizerId),
});

export const raceRoutes = [listRacesRoute, getRaceRoute];
