import {millisecondsInMinute, minutesInDay} from 'date-fns/constants';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {zhCN} from 'date-fns/locale/zh-CN';
import {t} from 'i18next';
import {getPlatform} from '../platform/appPlatform';
import {convertToWallClock} from '../utils/localDateTime';
import {getLanguage} from './translations';

/** An ISO 8601 timestamp, or milliseconds since the epoch. */
type Instant = string | number;
/** An offset such as +08:00. Undefined selects the phone's time zone. */
type UtcOffset = string | undefined;

type PatternName =
  | 'time'
  | 'timeWithSeconds'
  | 'weekday'
  | 'monthDay'
  | 'weekdayMonthDay'
  | 'date'
  | 'yearMonth'
  | 'year';

const DAYS_PER_HALF_YEAR = 183;

export function formatInstant(
  instant: Instant,
  patternName: PatternName,
  utcOffset?: UtcOffset,
): string {
  const locale = getLanguage() === 'zh-Hans' ? zhCN : enGB;
  return format(
    convertToWallClock(instant, utcOffset),
    t(`time.patterns.${patternName}`),
    {locale},
  );
}

/** Returns the number of calendar days from today to `instant`: 1 is tomorrow. */
export function computeDayOffset(
  instant: Instant,
  utcOffset?: UtcOffset,
): number {
  const nowMs = getPlatform().clock.getTimeMs();
  return differenceInCalendarDays(
    convertToWallClock(instant, utcOffset),
    convertToWallClock(nowMs, utcOffset),
  );
}

/** Returns "Today", "Tomorrow", "Yesterday", "Sun 8 Nov" or, past half a year, "8 Nov 2025". */
export function formatDay(instant: Instant, utcOffset?: UtcOffset): string {
  const dayOffset = computeDayOffset(instant, utcOffset);
  switch (dayOffset) {
    case -1:
      return t('time.yesterday');
    case 0:
      return t('time.today');
    case 1:
      return t('time.tomorrow');
    default:
      return formatInstant(
        instant,
        Math.abs(dayOffset) > DAYS_PER_HALF_YEAR ? 'date' : 'weekdayMonthDay',
        utcOffset,
      );
  }
}

/** Returns "UTC+8", or undefined when the phone has the same offset at `instant`. */
export function formatForeignOffset(
  instant: Instant,
  utcOffset: UtcOffset,
): string | undefined {
  if (!utcOffset || format(instant, 'xxx') === utcOffset) {
    return undefined;
  }
  return `UTC${utcOffset.replace(/^([+-])0/, '$1').replace(':00', '')}`;
}

/** Returns "Sun 8 Nov · 07:30", followed by the offset when it differs from the phone's. */
export function formatDayAndTime(
  instant: Instant,
  utcOffset?: UtcOffset,
): string {
  const text = `${formatDay(instant, utcOffset)} · ${formatInstant(instant, 'time', utcOffset)}`;
  const offsetText = formatForeignOffset(instant, utcOffset);
  return offsetText ? `${text} ${offsetText}` : text;
}

/** Returns the two largest units of `durationMs`, such as "18 h 6 min". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.max(
    0,
    Math.round(durationMs / millisecondsInMinute),
  );
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;
  if (days > 0) {
    return t('time.daysHours', {days, hours});
  }
  return hours > 0
    ? t('time.hoursMinutes', {hours, minutes})
    : t('time.minutes', {minutes});
}

/** Returns "Just now", "20 min ago", "2 h ago" or, after a day, the result of `formatDay`. */
export function formatAge(instant: Instant, nowMs: number): string {
  const minutes = Math.floor(
    (nowMs - new Date(instant).getTime()) / millisecondsInMinute,
  );
  if (minutes < 1) {
    return t('time.justNow');
  }
  if (minutes < 60) {
    return t('time.minutesAgo', {minutes});
  }
  return minutes < minutesInDay
    ? t('time.hoursAgo', {hours: Math.floor(minutes / 60)})
    : formatDay(instant);
}
