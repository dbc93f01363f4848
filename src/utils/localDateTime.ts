import {UTCDate} from '@date-fns/utc';
import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** A wall-clock time without a zone, such as 2026-11-14T07:30. */
export type LocalDateTime = string;

/**
 * Returns a date whose fields are the wall-clock time of `instant`, for formatting and calendar arithmetic.
 * `utcOffset`, such as +08:00, defaults to the phone's time zone. It uses no Intl call, which is slow on Hermes.
 */
export function convertToWallClock(
  instant: string | number | Date,
  utcOffset?: string,
): Date {
  const date = new Date(instant);
  if (!utcOffset) {
    return date;
  }
  const offsetMs = -Date.parse(`1970-01-01T00:00:00${utcOffset}`);
  return new UTCDate(date.getTime() + offsetMs);
}

export function convertToLocalDateTime(
  instant: string | number | Date,
  utcOffset?: string,
): LocalDateTime {
  return format(convertToWallClock(instant, utcOffset), "yyyy-MM-dd'T'HH:mm");
}

/** Returns an ISO 8601 timestamp. `utcOffset` defaults to the phone's time zone. */
export function convertToInstant(
  localDateTime: LocalDateTime,
  utcOffset = '',
): string {
  return parseISO(localDateTime + utcOffset).toISOString();
}

/** Returns the day, as yyyy-MM-dd, that lies `dayOffset` days after the day or wall-clock time `reference`. */
export function shiftDay(reference: string, dayOffset: number): string {
  return format(addDays(parseISO(reference), dayOffset), 'yyyy-MM-dd');
}
