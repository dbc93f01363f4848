import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import type {Race} from '../races/schemas.js';
import {createZonedClock} from './zonedClock.js';

export type RaceTiming = Pick<
  Race,
  'releaseAt' | 'timeZone' | 'neutralization' | 'distanceM'
>;

export interface Flight {
  distanceM: number;
  /** The time from release to arrival, less `neutralizedMs`. */
  flightTimeMs: number;
  neutralizedMs: number;
  speedMpm: number;
}

/** `arrivalMs` must be after the release. `loftDistanceM`, when given, replaces the race's distance. */
export type ComputeFlight = (
  arrivalMs: number,
  loftDistanceM?: number | null,
) => Flight;

function computeSpeedMpm(distanceM: number, flightTimeMs: number): number {
  return distanceM / (flightTimeMs / millisecondsInMinute);
}

function parseTimeOfDayMs(time: string): number {
  return Date.parse(`1970-01-01T${time}Z`);
}

/** Create one calculator for all rows of a race: it caches the time zone's offsets. */
export function createFlightCalculator(race: RaceTiming): ComputeFlight {
  const releaseMs = Date.parse(race.releaseAt);
  const clock = createZonedClock(race.timeZone);
  const window = race.neutralization && {
    startMs: parseTimeOfDayMs(race.neutralization.startTime),
    endMs: parseTimeOfDayMs(race.neutralization.endTime),
  };

  function computeNeutralizedMs(arrivalMs: number): number {
    if (!window) {
      return 0;
    }
    const endMs =
      window.endMs < window.startMs
        ? window.endMs + millisecondsInDay
        : window.endMs;
    const firstDayMs = clock.getLocalDayMs(releaseMs) - millisecondsInDay;
    const lastDayMs = clock.getLocalDayMs(arrivalMs);
    let totalMs = 0;
    for (
      let dayMs = firstDayMs;
      dayMs <= lastDayMs;
      dayMs += millisecondsInDay
    ) {
      const fromMs = Math.max(
        releaseMs,
        clock.convertToInstantMs(dayMs + window.startMs),
      );
      const toMs = Math.min(arrivalMs, clock.convertToInstantMs(dayMs + endMs));
      totalMs += Math.max(0, toMs - fromMs);
    }
    // A flight wholly inside one window would have an infinite speed, so it is timed in full.
    return totalMs < arrivalMs - releaseMs ? totalMs : 0;
  }

  return (arrivalMs, loftDistanceM) => {
    const distanceM = loftDistanceM ?? race.distanceM;
    const neutralizedMs = computeNeutralizedMs(arrivalMs);
    const flightTimeMs = arrivalMs - releaseMs - neutralizedMs;
    return {
      distanceM,
      flightTimeMs,
      neutralizedMs,
      speedMpm: computeSpeedMpm(distanceM, flightTimeMs),
    };
  };
}
