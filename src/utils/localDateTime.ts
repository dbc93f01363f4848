import {tz} from '@date-fns/tz';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** A wall-clock time without a zone, such as 2026-11-14T07:30. */
export type LocalDateTime = string;

/** `utcOffset`, such as +08:00, defaults to the phone's time zone. */
export function convertToLocalDateTime(
  instant: string | number | Date,
  utcOffset?: string,
): LocalDateTime {
  return format(instant, "yyyy-MM-dd'T'HH:mm", {
    in: utcOffset ? tz(utcOffset) : undefined,
  });
}

/** Returns an ISO 8601 timestamp. `utcOffset` defaults to the phone's time zone. */
export function convertToInstant(
  localDateTime: LocalDateTime,
  utcOffset = '',
): string {
  return parseISO(localDateTime + utcOffset).toISOString();
}
