import {deleteOwnedRow} from '../../database/ownedRows.js';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.js';
import {
  createFieldError,
  createNotFoundError,
  ProblemError,
} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {
  findDefaultLoft,
  listTrainingReleases,
  upsertTrainingRelease,
} from './queries.js';
import {
  trainingReleaseInputSchema,
  trainingReleaseSchema,
  type TrainingReleaseInput,
} from './schemas.js';

function assertArrivalAfterRelease({
  releasedAt,
  firstArrivalAt,
}: TrainingReleaseInput): void {
  if (firstArrivalAt && Date.parse(firstArrivalAt) <= Date.parse(releasedAt)) {
    throw createFieldError({
      field: 'firstArrivalAt',
      code: 'firstArrivalBeforeRelease',
      detail: `firstArrivalAt must be after releasedAt ${releasedAt}, received ${firstArrivalAt}`,
    });
  }
}

const listMyTrainingReleasesRoute = defineRoute({
  method: 'get',
  path: '/me/training-releases',
  operationId: 'listMyTrainingReleases',
  summary: "List the caller's training releases",
  access: 'user',
  query: pageQuerySchema,
  response: createPageSchema(trainingReleaseSchema),
  handler: ({caller, query}, {database}) =>
    listTrainingReleases(database, caller.id, query),
});

const saveTrainingReleaseRoute = defineRoute({
  method: 'put',
  path: '/me/training-releases/:id',
  operationId: 'saveTrainingRelease',
  summary: 'Create or replace a training release',
  access: 'user',
  params: idParamsSchema,
  body: trainingReleaseInputSchema,
  response: trainingReleaseSchema,
  problems: {
    404: 'The id belongs to another user.',
    422: 'A field is invalid, the arrival is not after the release, or no loft is known.',
  },
  async handler({caller, params: {id}, body}, {database}) {
    assertArrivalAfterRelease(body);
    const key = {id, userId: caller.id};
    const loft =
      body.loftLat === undefined || body.loftLng === undefined
        ? await findDefaultLoft(database, key)
        : {lat: body.loftLat, lng: body.loftLng};
    if (!loft) {
      throw new ProblemError(
        422,
        'loftRequired',
        'loftLat and loftLng are required while the profile has no loft',
      );
    }
    const release = await upsertTrainingRelease(database, key, body, loft);
    if (!release) {
      throw createNotFoundError('training release', id);
    }
    return release;
  },
});

const deleteTrainingReleaseRoute = defineRoute({
  method: 'delete',
  path: '/me/training-releases/:id',
  operationId: 'deleteTrainingRelease',
  summary: 'Delete a training release',
  access: 'user',
  params: idParamsSchema,
  problems: {404: 'The id belongs to another user.'},
  handler: ({caller, params}, {database}) =>
    deleteOwnedRow(database, 'training_releases', caller.id, params.id),
});

export const trainingReleaseRoutes = [
  listMyTrainingReleasesRoute,
  saveTrainingReleaseRoute,
  deleteTrainingReleaseRoute,
];
