import {z} from 'zod';
import {createPageSchema} from '../../http/pagination.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {searchPageQuerySchema} from '../entries/schemas.js';
import {getOwnRace} from '../races/queries.js';
import {formatResultsCsv} from './csvExport.js';
import {MAX_PLAUSIBLE_SPEED_MPM} from './limits.js';
import {addManualResults, deleteResult, editResult} from './manualResults.js';
import {predictProvisionalRank} from './provisionalRanks.js';
import {
  getManagedResult,
  listManagedResults,
  listResultEntries,
} from './queries.js';
import {assertPossibleFlight} from './resultInput.js';
import {
  arrivalPreviewQuerySchema,
  arrivalPreviewSchema,
  exportQuerySchema,
  managedResultSchema,
  manualResultsSchema,
  resultInputSchema,
  savedResultsSchema,
} from './schemas.js';
import {createFlightCalculator} from './speed.js';

const RACE_NOT_FOUND =
  "The race does not exist or is another organizer's draft.";
const RESULT_NOT_FOUND = 'The result does not exist.';

const addResultsRoute = defineRoute({
  method: 'post',
  path: '/races/:id/results',
  operationId: 'addResults',
  summary: 'Add or update results by ring number',
  access: 'organizer',
  params: idParamsSchema,
  body: manualResultsSchema,
  response: savedResultsSchema,
  problems: {
    404: RACE_NOT_FOUND,
    409: 'The race is neither live nor finished, or onConflict refuses a ring.',
  },
  handler: ({caller, params, body}, context) =>
    addManualResults(
      context,
      {raceId: params.id, organizerId: caller.organizerId},
      body,
    ),
});

const updateResultRoute = defineRoute({
  method: 'put',
  path: '/results/:id',
  operationId: 'updateResult',
  summary: 'Correct a result; another ring number releases its claim',
  access: 'organizer',
  params: idParamsSchema,
  body: resultInputSchema,
  response: managedResultSchema,
  problems: {
    404: RESULT_NOT_FOUND,
    409: 'The race is cancelled, or another of its results has the ring.',
  },
  handler: ({caller, params, body}, context) =>
    editResult(context, params.id, caller.organizerId, body),
});

const deleteResultRoute = defineRoute({
  method: 'delete',
  path: '/results/:id',
  operationId: 'deleteResult',
  summary: 'Delete a result',
  access: 'organizer',
  params: idParamsSchema,
  problems: {404: RESULT_NOT_FOUND, 409: 'The race is cancelled.'},
  handler: ({caller, params}, context) =>
    deleteResult(context, params.id, caller.organizerId),
});

const listManagedResultsRoute = defineRoute({
  method: 'get',
  path: '/races/:id/results/managed',
  operationId: 'listManagedResults',
  summary: "List the results of the caller's race and whether each is claimed",
  access: 'organizer',
  params: idParamsSchema,
  query: searchPageQuerySchema,
  response: createPageSchema(managedResultSchema),
  problems: {404: RACE_NOT_FOUND},
  async handler({caller, params, query}, {database}) {
    await getOwnRace(database, params.id, caller.organizerId);
    return listManagedResults(database, params.id, query);
  },
});

const getManagedResultRoute = defineRoute({
  method: 'get',
  path: '/results/:id',
  operationId: 'getManagedResult',
  summary: "Get a result of the caller's race and whether it is claimed",
  access: 'organizer',
  params: idParamsSchema,
  response: managedResultSchema,
  problems: {404: RESULT_NOT_FOUND},
  async handler({caller, params}, {database}) {
    const result = await getManagedResult(database, params.id);
    await getOwnRace(database, result.raceId, caller.organizerId);
    return result;
  },
});

const previewArrivalRoute = defineRoute({
  method: 'get',
  path: '/races/:id/results/preview',
  operationId: 'previewArrival',
  summary: 'Get the speed and provisional rank that a new arrival would have',
  access: 'organizer',
  params: idParamsSchema,
  query: arrivalPreviewQuerySchema,
  response: arrivalPreviewSchema,
  problems: {404: RACE_NOT_FOUND},
  async handler({caller, params, query}, {database}) {
    const race = await getOwnRace(database, params.id, caller.organizerId);
    assertPossibleFlight(race, query);
    const {speedMpm} = createFlightCalculator(race)(
      Date.parse(query.arrivalAt),
      query.distanceM,
    );
    return {
      speedMpm,
      isSpeedTooHigh: speedMpm > MAX_PLAUSIBLE_SPEED_MPM,
      rank: await predictProvisionalRank(database, race.id, speedMpm),
    };
  },
});

const exportResultsRoute = defineRoute({
  method: 'get',
  path: '/races/:id/results/export',
  operationId: 'exportResults',
  summary: "Download the results of the caller's race as CSV",
  access: 'organizer',
  params: idParamsSchema,
  query: exportQuerySchema,
  response: z.string(),
  contentType: 'text/csv',
  problems: {404: RACE_NOT_FOUND},
  async handler({caller, params, query, response}, {database}) {
    const race = await getOwnRace(database, params.id, caller.organizerId);
    const entries = await listResultEntries(database, race.id);
    response.attachment(`${race.name.replace(/[^\p{L}\p{N}]+/gu, '-')}.csv`);
    return formatResultsCsv(race, entries, query.language);
  },
});

export const arrivalRoutes = [
  addResultsRoute,
  updateResultRoute,
  deleteResultRoute,
  listManagedResultsRoute,
  getManagedResultRoute,
  previewArrivalRoute,
  exportResultsRoute,
];
