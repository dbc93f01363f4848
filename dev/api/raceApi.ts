import type {HttpHandler} from 'msw';
import {v4 as createUuid} from 'uuid';
import type * as Api from '../../src/services/api/generated';
import {createPage, createProblemResponse, handleOperation} from './handler';

export const FAKE_ORGANIZER_ID = '00000000-0000-4000-8000-000000000101';

export interface RaceRecords {
  races: Api.Race[];
  results: Api.ResultEntry[];
}

export function createRace(fields: Partial<Api.Race> = {}): Api.Race {
  return {
    id: createUuid(),
    organizerId: FAKE_ORGANIZER_ID,
    organizerName: 'Jingyun One-Loft',
    organizerProvince: 'Beijing',
    organizerCity: 'Tongzhou',
    name: 'Jingyun Autumn Final',
    kind: 'race',
    status: 'live',
    releaseSiteName: 'Hebi',
    releaseLat: 35.75,
    releaseLng: 114.3,
    endLat: 39.8,
    endLng: 116.8,
    releaseAt: '2026-11-13T22:00:00.000Z',
    basketingAt: null,
    closingAt: null,
    timeZone: 'Asia/Shanghai',
    utcOffset: '+08:00',
    offsetChange: null,
    distanceM: 500_000,
    officialDistanceM: 500_000,
    neutralization: null,
    speedDecimalCount: 3,
    prizeCount: null,
    entryCount: 0,
    hasEntryList: false,
    arrivalCount: 0,
    firstArrivalAt: null,
    resultsVersion: 0,
    ...fields,
  };
}

export function createResult(
  fields: Partial<Api.ResultEntry> = {},
): Api.ResultEntry {
  return {
    id: createUuid(),
    raceId: createUuid(),
    rank: 1,
    isProvisional: false,
    ringNumber: '2024-10-0123456',
    ownerName: 'Li Wei',
    arrivalAt: '2026-11-14T06:20:00.000Z',
    speedMpm: 1000,
    distanceM: null,
    isSpeedPublished: false,
    ...fields,
  };
}

export function createRaceApi(): {
  records: RaceRecords;
  handlers: HttpHandler[];
} {
  const records: RaceRecords = {races: [], results: []};
  const getResultsVersion = (raceId: string): number =>
    records.races.find(race => race.id === raceId)?.resultsVersion ?? 0;
  const handlers = [
    handleOperation<Api.ListRacesData, Api.ListRacesResponse>(
      'get',
      '/races',
      ({query}) =>
        createPage(
          records.races.filter(
            race => race.status === (query.get('status') ?? race.status),
          ),
          query,
        ),
    ),
    handleOperation<Api.GetRaceData, Api.Race>(
      'get',
      '/races/{id}',
      ({path}) =>
        records.races.find(race => race.id === path.id) ??
        createProblemResponse(404, 'notFound'),
    ),
    handleOperation<Api.ListResultsData, Api.ResultPage>(
      'get',
      '/races/{id}/results',
      ({path, query}) => {
        const results = records.results.filter(
          ({raceId, ringNumber, ownerName}) =>
            raceId === path.id &&
            `${ringNumber} ${ownerName}`.includes(query.get('search') ?? ''),
        );
        return {
          ...createPage(results, query),
          resultsVersion: getResultsVersion(path.id),
        };
      },
    ),
    handleOperation<Api.GetArrivalCurveData, Api.ArrivalCurve>(
      'get',
      '/races/{id}/arrival-curve',
      ({path}) => ({
        points: records.results
          .filter(result => result.raceId === path.id)
          .map((result, index) => ({
            time: result.arrivalAt,
            arrivalCount: index + 1,
          })),
        resultsVersion: getResultsVersion(path.id),
      }),
    ),
  ];
  return {records, handlers};
}
