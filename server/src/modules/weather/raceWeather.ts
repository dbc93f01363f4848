import {millisecondsInDay, millisecondsInHour} from 'date-fns/constants';
import type {Database} from '../../database/pool.js';
import {ProblemError} from '../../http/problem.js';
import type {Race} from '../races/schemas.js';
import {estimateArrival} from './arrivalEstimate.js';
import type {ForecastCache} from './forecastCache.js';
import {
  isHourCovered,
  loadLineForecast,
  type LineForecast,
} from './lineForecast.js';
import {computeLineWeather} from './lineWeather.js';
import {
  findRaceForecast,
  upsertRaceForecast,
  type RaceRelease,
} from './queries.js';
import type {RaceWeather} from './schemas.js';

/** The source reaches almost nine days ahead; the remainder covers the flight. */
const FORECAST_RANGE_MS = 8 * millisecondsInDay;
const HOUR_COUNT = 24;
/** The hours before an upcoming release let its organizer compare earlier ones. */
const LEAD_TIME_MS = 6 * millisecondsInHour;
const EMPTY_FIELDS = {weather: null, arrivalEstimate: null, availableAt: null};

interface WeatherSources {
  database: Database;
  forecastCache: ForecastCache;
}

/** No client's quota applies: every caller shares a race's points, and only organizers create them. */
function loadRaceForecast(
  forecastCache: ForecastCache,
  race: RaceRelease,
): Promise<LineForecast> {
  return loadLineForecast(forecastCache, {
    start: {lat: race.releaseLat, lng: race.releaseLng},
    end: {lat: race.endLat, lng: race.endLng},
  });
}

/** Stores nothing when the forecast does not cover the hour of the release. */
export async function storeRaceForecast(
  {database, forecastCache}: WeatherSources,
  race: RaceRelease,
): Promise<void> {
  const releaseAtMs = Date.parse(race.releaseAt);
  const forecast = await loadRaceForecast(forecastCache, race);
  if (isHourCovered(forecast, releaseAtMs)) {
    await upsertRaceForecast(database, race, {
      weather: computeLineWeather(forecast, releaseAtMs, HOUR_COUNT),
      arrivalEstimate: estimateArrival(forecast, releaseAtMs),
    });
  }
}

async function getUpcomingWeather(
  {forecastCache}: WeatherSources,
  race: Race,
): Promise<RaceWeather> {
  const releaseAtMs = Date.parse(race.releaseAt);
  const availableAtMs = releaseAtMs - FORECAST_RANGE_MS;
  if (availableAtMs > Date.now()) {
    return {
      ...EMPTY_FIELDS,
      status: 'beyondForecast',
      availableAt: new Date(availableAtMs).toISOString(),
    };
  }
  const forecast = await loadRaceForecast(forecastCache, race);
  return {
    ...EMPTY_FIELDS,
    status: 'current',
    weather: computeLineWeather(
      forecast,
      Math.max(Date.now(), releaseAtMs - LEAD_TIME_MS),
      HOUR_COUNT,
    ),
    arrivalEstimate: isHourCovered(forecast, releaseAtMs)
      ? estimateArrival(forecast, releaseAtMs)
      : null,
  };
}

async function getLiveWeather(
  {database, forecastCache}: WeatherSources,
  race: Race,
): Promise<RaceWeather> {
  const stored = await findRaceForecast(database, race);
  const storedWeather: RaceWeather = {
    ...EMPTY_FIELDS,
    ...stored,
    status: 'current',
  };
  try {
    const forecast = await loadRaceForecast(forecastCache, race);
    return {
      ...storedWeather,
      weather: computeLineWeather(forecast, Date.now(), HOUR_COUNT),
    };
  } catch (error) {
    if (stored && error instanceof ProblemError) {
      return storedWeather;
    }
    throw error;
  }
}

async function getStoredWeather(
  {database}: WeatherSources,
  race: Race,
): Promise<RaceWeather> {
  const stored = await findRaceForecast(database, race);
  return {...EMPTY_FIELDS, ...stored, status: stored ? 'stored' : 'notStored'};
}

export function getRaceWeather(
  sources: WeatherSources,
  race: Race,
): Promise<RaceWeather> {
  switch (race.status) {
    case 'draft':
    case 'upcoming':
      return getUpcomingWeather(sources, race);
    case 'live':
      return getLiveWeather(sources, race);
    case 'finished':
    case 'cancelled':
      return getStoredWeather(sources, race);
  }
}
