import type {ForecastEntry} from '../../src/clients/forecastClient.js';
import {computePointAlongLine} from '../../src/modules/geometry/greatCircle.js';
import {listHourStartsMs} from '../../src/modules/weather/hourlyForecast.js';
import {listSamplePoints} from '../../src/modules/weather/samplePoints.js';

/** Returns a line that runs due north from the equator. */
export function createNorthboundLine(distanceM: number, lng = 0) {
  const start = {lat: 0, lng};
  return {
    start,
    end: computePointAlongLine({start, end: {lat: 80, lng}}, distanceM),
  };
}

export function createLineCoordinates(distanceM: number, lng = 0) {
  const {start, end} = createNorthboundLine(distanceM, lng);
  return {
    startLat: start.lat,
    startLng: start.lng,
    endLat: end.lat,
    endLng: end.lng,
  };
}

/** Defaults to a clear sky and still air. */
export function createForecastEntry(
  time: string | number,
  fields: Partial<ForecastEntry> = {},
): ForecastEntry {
  return {
    timeMs: new Date(time).getTime(),
    tempC: 15,
    windMs: 0,
    windFromDeg: 0,
    symbol: 'clearsky_day',
    ...fields,
  };
}

/**
 * Covers the 24 hours of 20 March 2026 on a northbound line at longitude 0,
 * where the sun is up from about 06:05 to 18:10 UTC.
 */
export function createLineForecast(
  distanceM: number,
  getHourFields: (hour: number) => Partial<ForecastEntry> = () => ({}),
) {
  const fetchedAt = '2026-03-20T00:00:00.000Z';
  const line = createNorthboundLine(distanceM);
  const entries = listHourStartsMs(Date.parse(fetchedAt), 24).map(
    (timeMs, hour) => createForecastEntry(timeMs, getHourFields(hour)),
  );
  return {
    line,
    bearingDeg: 0,
    points: listSamplePoints(line).map(point => ({...point, entries})),
    fetchedAt,
  };
}
