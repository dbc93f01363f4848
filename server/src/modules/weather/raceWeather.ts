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
} from './raceForecastQueries.js';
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
  const forecast = await loadRaceForecast(forecastCache, race);
  if (isHourCovered(forecast, Date.parse(race.releaseAt))) {
    await upsertRaceForecast(database, race, forecast);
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

/** Computed on each read, so the estimate follows a corrected release time. */
async function getStoredWeather(
  {database}: WeatherSources,
  race: Race,
): Promise<RaceWeather> {
  const releaseAtMs = Date.parse(race.releaseAt);
  const forecast = await findRaceForecast(database, race);
  if (!forecast || !isHourCovered(forecast, releaseAtMs)) {
    return {...EMPTY_FIELDS, status: 'notStored'};
  }
  return {
    ...EMPTY_FIELDS,
    status: 'stored',
    weather: computeLineWeather(forecast, releaseAtMs, HOUR_COUNT),
    arrivalEstimate: estimateArrival(forecast, releaseAtMs),
  };
}

async function getLiveWeather(
  sources: WeatherSources,
  race: Race,
): Promise<RaceWeather> {
  const stored = await getStoredWeather(sources, race);
  try {
    const forecast = await loadRaceForecast(sources.forecastCache, race);
    return {
      ...stored,
      status: 'current',
      weather: computeLineWeather(forecast, Date.now(), HOUR_COUNT),
    };
  } catch (error) {
    if (stored.weather && error instanceof ProblemError) {
      return {...stored, status: 'current'};
    }
    throw error;
  }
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
