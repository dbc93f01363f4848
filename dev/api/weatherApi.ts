import {millisecondsInHour} from 'date-fns/constants';
import type {HttpHandler} from 'msw';
import {v4 as createUuid} from 'uuid';
import type * as Api from '../../src/services/api/generated';
import {removeById, upsertById} from '../../src/utils/collections';
import {FAKE_USER_ID} from './accountApi';
import {createPage, createProblemResponse, handleOperation} from './handler';

interface WeatherRecords {
  /** The answer for every line; undefined answers 503. */
  lineWeather: Api.LineWeather | undefined;
  /** The answer for every race; undefined answers 503. */
  raceWeather: Api.RaceWeather | undefined;
  lines: Api.SavedLine[];
  trainingReleases: Api.TrainingRelease[];
}

/** Lies on the line of `createRace`. */
const SAMPLE_POINTS = [
  {distanceM: 0, lat: 35.75, lng: 114.3},
  {distanceM: 125_000, lat: 36.77, lng: 114.9},
  {distanceM: 375_000, lat: 38.79, lng: 116.15},
  {distanceM: 500_000, lat: 39.8, lng: 116.8},
];

export function createArrivalEstimate(
  releaseAt: string,
  fields: Partial<Api.ArrivalEstimate> = {},
): Api.ArrivalEstimate {
  const addHours = (hourCount: number): string =>
    new Date(
      Date.parse(releaseAt) + hourCount * millisecondsInHour,
    ).toISOString();
  return {
    releaseAt,
    status: 'estimated',
    window: {earliestAt: addHours(6), latestAt: addHours(6.5)},
    hazards: [],
    meanTailwindMps: 3.1,
    isBest: false,
    ...fields,
  };
}

/** Each estimate's hour gets one sample at every point, with the estimate's mean tailwind. */
export function createLineWeather(
  fetchedAt: string,
  arrivalEstimates: Api.ArrivalEstimate[],
): Api.LineWeather {
  const points = SAMPLE_POINTS.map(point => ({
    ...point,
    samples: arrivalEstimates.map(estimate => ({
      lat: point.lat,
      lng: point.lng,
      time: estimate.releaseAt,
      tempC: 14,
      windMs: 4.4,
      windFromDeg: 200,
      symbol: 'clearsky_day',
      tailwindMps: estimate.meanTailwindMps,
    })),
  }));
  return {points, arrivalEstimates, fetchedAt};
}

export function createRaceWeather(
  fields: Partial<Api.RaceWeather> = {},
): Api.RaceWeather {
  return {
    status: 'notStored',
    weather: null,
    arrivalEstimate: null,
    availableAt: null,
    ...fields,
  };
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

export function createWeatherApi(): {
  records: WeatherRecords;
  handlers: HttpHandler[];
} {
  const records: WeatherRecords = {
    lineWeather: undefined,
    raceWeather: createRaceWeather(),
    lines: [],
    trainingReleases: [],
  };
  const handlers = [
    handleOperation<Api.GetLineWeatherData, Api.LineWeather>(
      'get',
      '/weather/line',
      () =>
        records.lineWeather ?? createProblemResponse(503, 'weatherUnavailable'),
    ),
    handleOperation<Api.GetRaceWeatherData, Api.RaceWeather>(
      'get',
      '/weather/races/{id}',
      () =>
        records.raceWeather ?? createProblemResponse(503, 'weatherUnavailable'),
    ),
    handleOperation<Api.ListMyLinesData, Api.ListMyLinesResponse>(
      'get',
      '/me/lines',
      ({query}) => createPage(records.lines, query),
    ),
    handleOperation<Api.SaveLineData, Api.SavedLine>(
      'put',
      '/me/lines/{id}',
      ({path, body}) => {
        const line = createSavedLine({...body, id: path.id});
        records.lines = upsertById(records.lines, line);
        return line;
      },
    ),
    handleOperation<Api.DeleteLineData>(
      'delete',
      '/me/lines/{id}',
      ({path}) => {
        records.lines = removeById(records.lines, path.id);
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
