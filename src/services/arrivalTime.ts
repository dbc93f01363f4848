import {millisecondsInHour} from 'date-fns/constants';
import {format} from 'date-fns/format';
import {isClockTime} from '../utils/clockTimeInput';
import {convertToWallClock, shiftDay} from '../utils/localDateTime';
import {getRaceOffset} from '../utils/raceOffset';
import type {Race} from './api/generated';

/** The release day and the 14 days on which the server accepts an arrival. */
const ARRIVAL_DAY_COUNT = 15;
/** How far the race's clock may run ahead of the phone's. */
const MAX_CLOCK_SKEW_MS = millisecondsInHour;

/** Returns yyyy-MM-dd and HH:mm:ss, with any milliseconds, in the race's time. */
export function splitInstant(
  instant: string | number,
  race: Race,
): {day: string; time: string} {
  const wallClock = convertToWallClock(instant, getRaceOffset(race, instant));
  return {
    day: format(wallClock, 'yyyy-MM-dd'),
    time: format(wallClock, 'HH:mm:ss.SSS').replace('.000', ''),
  };
}

/** A time that an offset change repeats is read as its first occurrence. */
export function joinInstant(day: string, time: string, race: Race): string {
  const localTime = `${day}T${time}`;
  return localTime + getRaceOffset(race, localTime + race.utcOffset);
}

/** Lists the days on which a pigeon can have arrived by `nowMs`, starting with the release day. */
export function listArrivalDays(race: Race, nowMs: number): string[] {
  const releaseDay = splitInstant(race.releaseAt, race).day;
  const today = splitInstant(nowMs, race).day;
  return Array.from({length: ARRIVAL_DAY_COUNT}, (_, index) =>
    shiftDay(releaseDay, index),
  ).filter(day => day === releaseDay || day <= today);
}

/** Returns the day of a `time` that was typed without one, or undefined when the organizer has to choose it. */
export function inferArrivalDay(
  time: string,
  race: Race,
  nowMs: number,
): string | undefined {
  const releaseDay = splitInstant(race.releaseAt, race).day;
  const today = splitInstant(nowMs, race).day;
  const closingDay = race.closingAt
    ? splitInstant(race.closingAt, race).day
    : shiftDay(releaseDay, ARRIVAL_DAY_COUNT - 1);
  const isLaterClockingDay =
    race.status === 'live' && today > releaseDay && today <= closingDay;
  if (!isLaterClockingDay) {
    return releaseDay;
  }
  // The first result is either today's first arrival or the start of an earlier day's sheet.
  if (race.arrivalCount === 0) {
    return undefined;
  }
  const isInFuture =
    isClockTime(time) &&
    Date.parse(joinInstant(today, time, race)) > nowMs + MAX_CLOCK_SKEW_MS;
  return isInFuture ? shiftDay(today, -1) : today;
}
