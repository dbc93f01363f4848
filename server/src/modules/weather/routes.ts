import type {Request} from 'express';
import type {AppContext} from '../../context.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {convertToGeoLine} from '../geometry/greatCircle.js';
import {getVisibleRace} from '../races/queries.js';
import type {ConsumeQuota} from './forecastCache.js';
import {
  convertToSample,
  listHourlyEntries,
  listHourStartsMs,
} from './hourlyForecast.js';
import {loadLineForecast} from './lineForecast.js';
import {computeLineWeather} from './lineWeather.js';
import {getRaceWeather} from './raceWeather.js';
import {
  lineWeatherQuerySchema,
  lineWeatherSchema,
  pointWeatherQuerySchema,
  raceWeatherSchema,
  weatherSampleSchema,
} from './schemas.js';

const SOURCE_PROBLEM = {503: 'The source failed and no forecast is stored.'};
const QUOTA_PROBLEM = {
  429: 'The client has asked for too many uncached positions.',
};

function createClientQuota(
  request: Request,
  {consumeRateLimit}: AppContext,
): ConsumeQuota {
  return () => consumeRateLimit('forecastPointByClient', request.ip ?? '');
}

function parseFromMs(from: string | undefined): number {
  return from === undefined ? Date.now() : Date.parse(from);
}

const getPointWeatherRoute = defineRoute({
  method: 'get',
  path: '/weather',
  operationId: 'getPointWeather',
  summary:
    'Get the hourly forecast at a point; hours outside the forecast are omitted',
  access: 'public',
  query: pointWeatherQuerySchema,
  response: weatherSampleSchema.array(),
  problems: {...QUOTA_PROBLEM, ...SOURCE_PROBLEM},
  async handler({query: {from, hours, ...point}, request}, context) {
    const {entries, fetchedAt} = await context.forecastCache.getForecast(
      point,
      createClientQuota(request, context),
    );
    const hourStartsMs = listHourStartsMs(parseFromMs(from), hours);
    return listHourlyEntries(entries, hourStartsMs).map(entry => ({
      ...convertToSample(point, entry),
      fetchedAt,
    }));
  },
});

const getLineWeatherRoute = defineRoute({
  method: 'get',
  path: '/weather/line',
  operationId: 'getLineWeather',
  summary:
    'Get the hourly forecast along a line, and an arrival estimate for each hour',
  access: 'public',
  query: lineWeatherQuerySchema,
  response: lineWeatherSchema,
  problems: {...QUOTA_PROBLEM, ...SOURCE_PROBLEM},
  async handler({query, request}, context) {
    const forecast = await loadLineForecast(
      context.forecastCache,
      convertToGeoLine(query),
      createClientQuota(request, context),
    );
    return computeLineWeather(forecast, parseFromMs(query.from), query.hours);
  },
});

const getRaceWeatherRoute = defineRoute({
  method: 'get',
  path: '/weather/races/:id',
  operationId: 'getRaceWeather',
  summary:
    "Get the forecast along a race's line, and its estimated first arrivals",
  access: 'optional',
  params: idParamsSchema,
  response: raceWeatherSchema,
  problems: {
    404: "The race does not exist or is another organizer's draft.",
    ...SOURCE_PROBLEM,
  },
  async handler({caller, params}, context) {
    const race = await getVisibleRace(
      context.database,
      params.id,
      caller?.organizerId,
    );
    return getRaceWeather(context, race);
  },
});

export const weatherRoutes = [
  getPointWeatherRoute,
  getLineWeatherRoute,
  getRaceWeatherRoute,
];
