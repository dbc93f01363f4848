import {findArrivalError} from '../../arrivals/limits.js';
import {createZonedClock} from '../../arrivals/zonedClock.js';
import type {Race} from '../../races/schemas.js';
import type {ImportError} from '../schemas.js';
import {findDayMs, tokenizeDate} from './dates.js';
import {parseTime} from './times.js';

const DOTTED_DATE_PATTERN = /^\d+\.\d+\.\d+$/;

type ErrorCode = ImportError['code'];

export type ParsedArrival =
  {arrivalMs: number; hasDate: boolean} | {errorCode: ErrorCode};

/** `columnOffsetMs` is the offset that the column's header names, as in "Arrival (UTC)". */
export function createArrivalParser(
  race: Pick<Race, 'releaseAt' | 'timeZone'>,
  columnOffsetMs?: number,
): (input: string) => ParsedArrival {
  const releaseMs = Date.parse(race.releaseAt);
  const clock = createZonedClock(race.timeZone);
  const releaseDayMs = clock.getLocalDayMs(releaseMs);
  const daysByDateText = new Map<string, number | ErrorCode>([
    ['', releaseDayMs],
  ]);

  function resolveDay(dateText: string): number | ErrorCode {
    let day = daysByDateText.get(dateText);
    if (day === undefined) {
      const tokens = tokenizeDate(dateText);
      day = tokens
        ? (findDayMs(tokens, releaseDayMs) ?? 'arrivalOutOfRange')
        : 'invalidArrival';
      daysByDateText.set(dateText, day);
    }
    return day;
  }

  return input => {
    const text = input.normalize('NFKC').toUpperCase().replace(/^'/, '');
    const time = parseTime(text);
    // 15.11.26 has the form of a time; when it also spells a day of the race, it is a date that lacks its time.
    if (
      !time ||
      (DOTTED_DATE_PATTERN.test(text) && typeof resolveDay(text) === 'number')
    ) {
      return {errorCode: 'invalidArrival'};
    }
    const day = resolveDay(time.dateText);
    if (typeof day === 'string') {
      return {errorCode: day};
    }
    const localMs = day + time.timeOfDayMs;
    const offsetMs = time.offsetMs ?? columnOffsetMs;
    if (offsetMs === undefined && clock.isAmbiguous(localMs)) {
      return {errorCode: 'ambiguousArrival'};
    }
    const arrivalMs =
      offsetMs === undefined
        ? clock.convertToInstantMs(localMs)
        : localMs - offsetMs;
    const errorCode = findArrivalError(arrivalMs, releaseMs);
    return errorCode ? {errorCode} : {arrivalMs, hasDate: time.dateText !== ''};
  };
}
