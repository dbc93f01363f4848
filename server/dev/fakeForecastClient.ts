import {bearingToAzimuth, round} from '@turf/helpers';
import {millisecondsInDay} from 'date-fns/constants';
import {getPosition as getSunPosition} from 'suncalc';
import type {
  ForecastClient,
  ForecastEntry,
} from '../src/clients/forecastClient.js';
import type {GeoPoint} from '../src/modules/geometry/greatCircle.js';
import {listHourStartsMs} from '../src/modules/weather/hourlyForecast.js';

const LIFETIME_MS = 30 * 60_000;
// Like MET Norway's, the series is hourly at first and then six-hourly.
const HOUR_COUNT = 217;
const LAST_HOURLY_INDEX = 54;
const SYSTEM_PERIOD_DAYS = 3.3;

export interface FakeForecastClient extends ForecastClient {
  /** While false, every request fails. */
  isAvailable: boolean;
}

/** Returns a value from -1 to 1 that peaks at each whole `cycleCount`. */
function computeWave(cycleCount: number): number {
  return Math.cos(2 * Math.PI * cycleCount);
}

function selectSymbol(cloudFraction: number, isDaylight: boolean): string {
  const suffix = isDaylight ? 'day' : 'night';
  const thresholds: [number, string][] = [
    [0.97, 'rain'],
    [0.9, 'lightrain'],
    [0.7, 'cloudy'],
    [0.5, `partlycloudy_${suffix}`],
    [0.3, `fair_${suffix}`],
  ];
  return (
    thresholds.find(([minFraction]) => cloudFraction >= minFraction)?.[1] ??
    `clearsky_${suffix}`
  );
}

/** Models a mild south-westerly flow, with a cloudy front that turns the wind north every few days. */
function createForecastEntry(
  {lat, lng}: GeoPoint,
  timeMs: number,
): ForecastEntry {
  const solarDays = timeMs / millisecondsInDay + lng / 360;
  const afternoonWave = computeWave(solarDays - 14 / 24);
  const localWave = computeWave(lat / 2.3 + lng / 3.1 + solarDays * 1.3);
  const frontFraction =
    (1 + computeWave(solarDays / SYSTEM_PERIOD_DAYS + lat / 11 - lng / 60)) / 2;
  return {
    timeMs,
    tempC: round(
      30 - 0.013 * lat ** 2 + 5 * afternoonWave - 3 * frontFraction,
      1,
    ),
    windMs: round(
      4.4 - 2 * frontFraction + 0.8 * localWave + 0.4 * afternoonWave,
      1,
    ),
    windFromDeg: round(
      bearingToAzimuth(195 + 145 * frontFraction ** 2 + 14 * localWave),
    ),
    symbol: selectSymbol(
      0.88 * frontFraction + 0.12 * localWave,
      getSunPosition(new Date(timeMs), lat, lng).altitude > 0,
    ),
  };
}

/** Returns a forecast that starts at `fromMs`. A position and an hour always give the same values. */
export function createFakeEntries(
  point: GeoPoint,
  fromMs: number,
): ForecastEntry[] {
  return listHourStartsMs(fromMs, HOUR_COUNT)
    .filter((_, index) => index <= LAST_HOURLY_INDEX || index % 6 === 0)
    .map(timeMs => createForecastEntry(point, timeMs));
}

export function createFakeForecastClient(): FakeForecastClient {
  return {
    isAvailable: true,
    fetchForecast(point) {
      if (!this.isAvailable) {
        return Promise.reject(
          new Error('fake forecast source is switched off'),
        );
      }
      return Promise.resolve({
        entries: createFakeEntries(point, Date.now()),
        lastModified: null,
        expiresAt: new Date(Date.now() + LIFETIME_MS).toISOString(),
        isDeprecated: false,
      });
    },
  };
}
