import {t} from 'i18next';
import {getRaceOffset} from '../utils/raceOffset';
import type {Race} from './api/generated';
import {joinInstant} from './arrivalTime';
import {
  computeDayOffset,
  formatDay,
  formatForeignOffset,
  formatInstant,
} from './timeFormat';

/** Returns "14:20:00" in the race's time, after the weekday when the arrival is not on the release day. */
export function formatArrivalTime(
  arrivalAt: string,
  race: Pick<Race, 'releaseAt' | 'utcOffset' | 'offsetChange'>,
): string {
  const utcOffset = getRaceOffset(race, arrivalAt);
  const time = formatInstant(arrivalAt, 'timeWithSeconds', utcOffset);
  return computeDayOffset(arrivalAt, utcOffset) ===
    computeDayOffset(race.releaseAt, race.utcOffset)
    ? time
    : `${formatInstant(arrivalAt, 'weekday', utcOffset)} ${time}`;
}

/** Returns "Today" or "Sun 8 Nov" for a yyyy-MM-dd `day`, followed by the race's offset when it differs from the phone's. */
export function formatArrivalDay(day: string, race: Race): string {
  const noon = joinInstant(day, '12:00:00', race);
  const utcOffset = getRaceOffset(race, noon);
  return [formatDay(noon, utcOffset), formatForeignOffset(noon, utcOffset)]
    .filter(Boolean)
    .join(' ');
}

/** Returns "8 h 20 min 3.125 s". */
export function formatExactDuration(durationMs: number): string {
  return t('results.exactDuration', {
    hours: Math.floor(durationMs / 3_600_000),
    minutes: Math.floor(durationMs / 60_000) % 60,
    seconds: (durationMs % 60_000) / 1000,
  });
}

/** Returns the state of a basketed pigeon that has no result. */
export function formatPendingStatus(status: Race['status']): string {
  switch (status) {
    case 'live':
      return t('results.pending.flying');
    case 'finished':
    case 'cancelled':
      return t('results.pending.notClocked');
    default:
      return t('results.pending.basketed');
  }
}
