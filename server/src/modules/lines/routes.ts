import {deleteOwnedRow} from '../../database/ownedRows.js';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.js';
import {createNotFoundError, ProblemError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {
  computeBearingDeg,
  computeDistanceM,
  convertToGeoLine,
} from '../geometry/greatCircle.js';
import {listLines, upsertLine} from './queries.js';
import {savedLineInputSchema, savedLineSchema} from './schemas.js';

const MIN_LINE_DISTANCE_M = 1000;

const listMyLinesRoute = defineRoute({
  method: 'get',
  path: '/me/lines',
  operationId: 'listMyLines',
  summary: "List the caller's saved lines",
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(savedLineSchema),
  handler: ({caller, query}, {database}) =>
    listLines(database, caller.id, query),
});

const saveLineRoute = defineRoute({
  method: 'put',
  path: '/me/lines/:id',
  operationId: 'saveLine',
  summary: 'Create or replace a saved line',
  access: 'user',
  params: idParamsSchema,
  body: savedLineInputSchema,
  response: savedLineSchema,
  problems: {
    404: 'The id belongs to another user.',
    422: 'A field is invalid, or the points are less than 1 km apart.',
  },
  async handler({caller, params: {id}, body}, {database}) {
    const {start, end} = convertToGeoLine(body);
    const distanceM = computeDistanceM(start, end);
    if (distanceM < MIN_LINE_DISTANCE_M) {
      throw new ProblemError(
        422,
        'lineTooShort',
        `distanceM must be at least ${MIN_LINE_DISTANCE_M}, received ${distanceM}`,
      );
    }
    const line = await upsertLine(database, {
      ...body,
      id,
      userId: caller.id,
      distanceM,
      bearingDeg: computeBearingDeg(start, end),
    });
    if (!line) {
      throw createNotFoundError('line', id);
    }
    return line;
  },
});

const deleteLineRoute = defineRoute({
  method: 'delete',
  path: '/me/lines/:id',
  operationId: 'deleteLine',
  summary: 'Delete a saved line',
  access: 'user',
  params: idParamsSchema,
  problems: {404: 'The id belongs to another user.'},
  handler: ({caller, params}, {database}) =>
    deleteOwnedRow(database, 'saved_lines', caller.id, params.id),
});

export const lineRoutes = [listMyLinesRoute, saveLineRoute, deleteLineRoute];
