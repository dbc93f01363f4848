import {round} from '@turf/helpers';
import {millisecondsInHour} from 'date-fns/constants';
import type {ForecastEntry} from '../../clients/forecastClient.js';
import type {GeoPoint} from '../geometry/greatCircle.js';
import type {WeatherSample} from './schemas.js';
import {interpolateWind} from './wind.js';

/** Truncates in UTC, because the source's hours do not follow the process's time zone. */
function truncateToHourMs(timeMs: number): number {
  return Math.floor(timeMs / millisecondsInHour) * millisecondsInHour;
}

/** Returns the starts of `hourCount` hours, beginning with the one that contains `fromMs`. */
export function listHourStartsMs(fromMs: number, hourCount: number): number[] {
  return Array.from(
    {length: hourCount},
    (_, index) => truncateToHourMs(fromMs) + index * millisecondsInHour,
  );
}

/**
 * Returns the forecast for the hour that contains `timeMs`, interpolated where `entries` are further apart,
 * or undefined for an hour outside them.
 */
export function findHourlyEntry(
  entries: ForecastEntry[],
  timeMs: number,
): ForecastEntry | undefined {
  const hourStartMs = truncateToHourMs(timeMs);
  const nextIndex = entries.findIndex(entry => entry.timeMs >= hourStartMs);
  const previous = entries[nextIndex - 1];
  const next = entries[nextIndex];
  if (next?.timeMs === hourStartMs) {
    return next;
  }
  if (!previous || !next) {
    return undefined;
  }
  const fraction =
    (hourStartMs - previous.timeMs) / (next.timeMs - previous.timeMs);
  return {
    timeMs: hourStartMs,
    tempC: previous.tempC + (next.tempC - previous.tempC) * fraction,
    ...interpolateWind(previous, next, fraction),
    // A symbol describes the whole period up to the next entry.
    symbol: previous.symbol,
  };
}

/** Omits the hours that `entries` do not cover. */
export function listHourlyEntries(
  entries: ForecastEntry[],
  hourStartsMs: number[],
): ForecastEntry[] {
  return hourStartsMs.flatMap(timeMs => findHourlyEntry(entries, timeMs) ?? []);
}

export function convertToSample(
  {lat, lng}: GeoPoint,
  entry: ForecastEntry,
): Omit<WeatherSample, 'fetchedAt'> {
  return {
    lat: round(lat, 4),
    lng: round(lng, 4),
    time: new Date(entry.timeMs).toISOString(),
    tempC: round(entry.tempC, 1),
    windMs: round(entry.windMs, 1),
    windFromDeg: round(entry.windFromDeg, 1) % 360,
    symbol: entry.symbol,
  };
}
