import {millisecondsInHour} from 'date-fns/constants';
import type {HttpHandler} from 'msw';
import type * as Api from '../../src/services/api/generated';
import {createProblemResponse, handleOperation} from './handler';

interface WeatherRecords {
  /** The answer for every line; undefined answers 503. */
  lineWeather: Api.LineWeather | undefined;
  /** The answer for every race; undefined answers 503. */
  raceWeather: Api.RaceWeather | undefined;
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

export function createWeatherApi(): {
  records: WeatherRecords;
  handlers: HttpHandler[];
} {
  const records: WeatherRecords = {
    lineWeather: undefined,
    raceWeather: createRaceWeather(),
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
  ];
  return {records, handlers};
}
