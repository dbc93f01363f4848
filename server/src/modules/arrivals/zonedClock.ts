import {tzOffset} from '@date-fns/tz';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';

// Every offset change falls on a quarter hour, so one slow Intl call serves a whole interval.
const OFFSET_INTERVAL_MS = 15 * millisecondsInMinute;

/** A local time is a number of milliseconds whose UTC fields are the zone's wall-clock fields. */
export interface ZonedClock {
  getOffsetMs(instantMs: number): number;
  /** Returns the local time at which the day of `instantMs` starts. */
  getLocalDayMs(instantMs: number): number;
  /** Reads a local time that a clock change skips or repeats with the offset before the change. */
  convertToInstantMs(localMs: number): number;
  /** True when a clock change skips or repeats `localMs`. */
  isAmbiguous(localMs: number): boolean;
}

export function createZonedClock(timeZone: string): ZonedClock {
  const offsetsByInterval = new Map<number, number>();

  function getOffsetMs(instantMs: number): number {
    const interval = Math.floor(instantMs / OFFSET_INTERVAL_MS);
    let offsetMs = offsetsByInterval.get(interval);
    if (offsetMs === undefined) {
      offsetMs = tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute;
      offsetsByInterval.set(interval, offsetMs);
    }
    return offsetMs;
  }

  function listInstantsMs(localMs: number): number[] {
    const earlierOffsetMs = getOffsetMs(localMs - millisecondsInDay);
    const laterOffsetMs = getOffsetMs(localMs + millisecondsInDay);
    if (earlierOffsetMs === laterOffsetMs) {
      return [localMs - earlierOffsetMs];
    }
    return [localMs - earlierOffsetMs, localMs - laterOffsetMs].filter(
      instantMs => instantMs + getOffsetMs(instantMs) === localMs,
    );
  }

  return {
    getOffsetMs,
    getLocalDayMs: instantMs =>
      Math.floor((instantMs + getOffsetMs(instantMs)) / millisecondsInDay) *
      millisecondsInDay,
    convertToInstantMs: localMs =>
      listInstantsMs(localMs)[0] ??
      localMs - getOffsetMs(localMs - millisecondsInDay),
    isAmbiguous: localMs => listInstantsMs(localMs).length !== 1,
  };
}
