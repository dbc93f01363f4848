import {daysInWeek} from 'date-fns/constants';
import {t} from 'i18next';
import type {Race} from '../../services/api/generated';
import {
  computeDayOffset,
  formatDay,
  formatInstant,
} from '../../services/timeFormat';

/** Returns the heading that `race` is listed under: a day near today, the adjacent week, or a month. */
export function formatGroupLabel({releaseAt, utcOffset}: Race): string {
  const dayOffset = computeDayOffset(releaseAt, utcOffset);
  if (Math.abs(dayOffset) <= 1) {
    return formatDay(releaseAt, utcOffset);
  }
  if (Math.abs(dayOffset) <= daysInWeek) {
    return t(
      dayOffset > 0 ? 'raceList.nextSevenDays' : 'raceList.lastSevenDays',
    );
  }
  return formatInstant(releaseAt, 'yearMonth', utcOffset);
}
