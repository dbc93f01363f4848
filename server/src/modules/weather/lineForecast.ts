import type {ForecastEntry} from '../../clients/forecastClient.js';
import {computeBearingDeg, type GeoLine} from '../geometry/greatCircle.js';
import type {ConsumeQuota, ForecastCache} from './forecastCache.js';
import {findHourlyEntry} from './hourlyForecast.js';
import {listSamplePoints, type SamplePoint} from './samplePoints.js';

export interface LineForecast {
  line: GeoLine;
  bearingDeg: number;
  points: (SamplePoint & {entries: ForecastEntry[]})[];
  /** That of the oldest point. */
  fetchedAt: string;
}

/** Rejects as `ForecastCache.getForecast` does when any sample point has no forecast. */
export async function loadLineForecast(
  forecastCache: ForecastCache,
  line: GeoLine,
  consumeQuota?: ConsumeQuota,
): Promise<LineForecast> {
  const points = await Promise.all(
    listSamplePoints(line).map(async point => ({
      ...point,
      ...(await forecastCache.getForecast(point, consumeQuota)),
    })),
  );
  const fetchedAtMs = Math.min(
    ...points.map(point => Date.parse(point.fetchedAt)),
  );
  return {
    line,
    bearingDeg: computeBearingDeg(line.start, line.end),
    points,
    fetchedAt: new Date(fetchedAtMs).toISOString(),
  };
}

export function isHourCovered(forecast: LineForecast, timeMs: number): boolean {
  return forecast.points.every(point => findHourlyEntry(point.entries, timeMs));
}
