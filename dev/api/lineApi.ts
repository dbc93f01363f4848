import type {HttpHandler} from 'msw';
import {v4 as createUuid} from 'uuid';
import type * as Api from '../../src/services/api/generated';
import {removeById, upsertById} from '../../src/utils/collections';
import {FAKE_USER_ID} from './accountApi';
import {createPage, handleOperation} from './handler';

interface LineRecords {
  savedLines: Api.SavedLine[];
  trainingReleases: Api.TrainingRelease[];
}

export function createSavedLine(
  fields: Partial<Api.SavedLine> = {},
): Api.SavedLine {
  return {
    id: createUuid(),
    userId: FAKE_USER_ID,
    name: 'Julu long toss',
    startLat: 37.22,
    startLng: 115.04,
    endLat: 39.68,
    endLng: 116.4,
    distanceM: 298_066,
    bearingDeg: 23,
    createdAt: '2026-10-01T08:00:00.000Z',
    ...fields,
  };
}

export function createTrainingRelease(
  fields: Partial<Api.TrainingRelease> = {},
): Api.TrainingRelease {
  return {
    id: createUuid(),
    userId: FAKE_USER_ID,
    releaseLat: 39,
    releaseLng: 116,
    loftLat: 40,
    loftLng: 116,
    releasedAt: '2026-11-14T00:00:00.000Z',
    birdCount: 40,
    firstArrivalAt: null,
    distanceM: 111_195,
    speedMpm: null,
    note: null,
    ...fields,
  };
}

export function createLineApi(): {
  records: LineRecords;
  handlers: HttpHandler[];
} {
  const records: LineRecords = {savedLines: [], trainingReleases: []};
  const handlers = [
    handleOperation<Api.ListMyLinesData, Api.ListMyLinesResponse>(
      'get',
      '/me/lines',
      ({query}) => createPage(records.savedLines, query),
    ),
    handleOperation<Api.SaveLineData, Api.SavedLine>(
      'put',
      '/me/lines/{id}',
      ({path, body}) => {
        const line = createSavedLine({...body, id: path.id});
        records.savedLines = upsertById(records.savedLines, line);
        return line;
      },
    ),
    handleOperation<Api.DeleteLineData>(
      'delete',
      '/me/lines/{id}',
      ({path}) => {
        records.savedLines = removeById(records.savedLines, path.id);
      },
    ),
    handleOperation<
      Api.ListMyTrainingReleasesData,
      Api.ListMyTrainingReleasesResponse
    >('get', '/me/training-releases', ({query}) =>
      createPage(records.trainingReleases, query),
    ),
    handleOperation<Api.SaveTrainingReleaseData, Api.TrainingRelease>(
      'put',
      '/me/training-releases/{id}',
      ({path, body}) => {
        const release = createTrainingRelease({...body, id: path.id});
        records.trainingReleases = upsertById(
          records.trainingReleases,
          release,
        );
        return release;
      },
    ),
    handleOperation<Api.DeleteTrainingReleaseData>(
      'delete',
      '/me/training-releases/{id}',
      ({path}) => {
        records.trainingReleases = removeById(
          records.trainingReleases,
          path.id,
        );
      },
    ),
  ];
  return {records, handlers};
}
