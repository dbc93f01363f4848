import {createPageSchema} from '../../http/pagination.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {getVisibleRace} from '../races/queries.js';
import {listRaceEntries} from './queries.js';
import {raceEntrySchema, searchPageQuerySchema} from './schemas.js';

const listRaceEntriesRoute = defineRoute({
  method: 'get',
  path: '/races/:id/entries',
  operationId: 'listRaceEntries',
  summary: "List a race's basketing list by ring number",
  access: 'optional',
  params: idParamsSchema,
  query: searchPageQuerySchema,
  response: createPageSchema(raceEntrySchema),
  problems: {404: "The race does not exist or is another organizer's draft."},
  async handler({caller, params, query}, {database}) {
    await getVisibleRace(database, params.id, caller?.organizerId);
    return listRaceEntries(database, params.id, query);
  },
});

export const entryRoutes = [listRaceEntriesRoute];
