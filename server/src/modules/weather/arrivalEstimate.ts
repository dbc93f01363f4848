import {round} from '@turf/helpers';
import {roundToNearestMinutes} from 'date-fns';
import {getPosition as getSunPosition} from 'suncalc';
import type {ForecastEntry} from '../../clients/forecastClient.js';
import type {GeoPoint} from '../geometry/greatCircle.js';
import {findHourlyEntry} from './hourlyForecast.js';
import type {LineForecast} from './lineForecast.js';
import type {ArrivalEstimate, FlightHazard} from './schemas.js';
import {computeGroundSpeedMps, computeTailwindMps} from './wind.js';

const FAST_AIRSPEED_MPM = 1230;
const SLOW_AIRSPEED_MPM = 1090;

/** A sample point, when the birds reach it, and the forecast for that hour. */
interface Waypoint {
  point: GeoPoint;
  timeMs: number;
  entry: ForecastEntry;
}

interface Flight {
  status: ArrivalEstimate['status'];
  waypoints: Waypoint[];
  /** The arrival when `status` is estimated; otherwise when the simulation stopped. */
  endTimeMs: number;
}

const HAZARD_PREDICATES: [FlightHazard, (waypoint: Waypoint) => boolean][] = [
  ['thunder', ({entry}) => entry.symbol.includes('thunder')],
  ['precipitation', ({entry}) => /rain|sleet|snow/.test(entry.symbol)],
  ['fog', ({entry}) => entry.symbol === 'fog'],
  [
    'darkness',
    ({point, timeMs}) =>
      getSunPosition(new Date(timeMs), point.lat, point.lng).altitude < 0,
  ],
];

/** Each segment is flown in the wind at its first point, in the hour in which the birds reach that point. */
function simulateFlight(
  {points, bearingDeg}: LineForecast,
  releaseAtMs: number,
  airspeedMpm: number,
): Flight {
  const waypoints: Waypoint[] = [];
  let timeMs = releaseAtMs;
  for (const [index, point] of points.entries()) {
    const entry = findHourlyEntry(point.entries, timeMs);
    if (!entry) {
      return {status: 'beyondForecast', waypoints, endTimeMs: timeMs};
    }
    waypoints.push({point, timeMs, entry});
    const nextPoint = points[index + 1];
    if (nextPoint) {
      const groundSpeedMps = computeGroundSpeedMps(
        entry,
        bearingDeg,
        airspeedMpm / 60,
      );
      if (groundSpeedMps === undefined) {
        return {status: 'windTooStrong', waypoints, endTimeMs: timeMs};
      }
      timeMs +=
        ((nextPoint.distanceM - point.distanceM) / groundSpeedMps) * 1000;
    }
  }
  return {status: 'estimated', waypoints, endTimeMs: timeMs};
}

function computeMeanTailwindMps(
  {points, bearingDeg}: LineForecast,
  timeMs: number,
): number {
  const totalMps = points
    .flatMap(point => findHourlyEntry(point.entries, timeMs) ?? [])
    .reduce((sum, entry) => sum + computeTailwindMps(entry, bearingDeg), 0);
  return round(totalMps / points.length, 2);
}

/** `forecast` must cover the hour of `releaseAtMs`. `isBest` is false; `markBestReleases` sets it. */
export function estimateArrival(
  forecast: LineForecast,
  releaseAtMs: number,
): ArrivalEstimate {
  const fastFlight = simulateFlight(forecast, releaseAtMs, FAST_AIRSPEED_MPM);
  const slowFlight = simulateFlight(forecast, releaseAtMs, SLOW_AIRSPEED_MPM);
  const status =
    slowFlight.status === 'estimated' ? fastFlight.status : slowFlight.status;
  // The slower birds can meet a better wind in a later hour and arrive first.
  const arrivalTimesMs = [fastFlight.endTimeMs, slowFlight.endTimeMs];
  const waypoints = [...fastFlight.waypoints, ...slowFlight.waypoints];
  return {
    releaseAt: new Date(releaseAtMs).toISOString(),
    status,
    window:
      status === 'estimated'
        ? {
            earliestAt: roundToNearestMinutes(
              Math.min(...arrivalTimesMs),
            ).toISOString(),
            latestAt: roundToNearestMinutes(
              Math.max(...arrivalTimesMs),
            ).toISOString(),
          }
        : null,
    hazards: HAZARD_PREDICATES.filter(([, isPresent]) =>
      waypoints.some(isPresent),
    ).map(([hazard]) => hazard),
    meanTailwindMps: computeMeanTailwindMps(forecast, releaseAtMs),
    isBest: false,
  };
}
