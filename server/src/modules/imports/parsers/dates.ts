import {millisecondsInDay} from 'date-fns/constants';
import {MAX_FLIGHT_DAY_COUNT} from '../../arrivals/limits.js';

type DateField = 'year' | 'month' | 'day';

interface DateToken {
  value: number;
  /** True for a month that is written as a name or with 月. */
  isMonth: boolean;
}

const FIELD_ORDERS: DateField[][] = [
  ['year', 'month', 'day'],
  ['day', 'month', 'year'],
  ['month', 'day', 'year'],
  ['month', 'day'],
  ['day', 'month'],
];
const MONTH_NAMES = [
  'JANUARY',
  'FEBRUARY',
  'MARCH',
  'APRIL',
  'MAY',
  'JUNE',
  'JULY',
  'AUGUST',
  'SEPTEMBER',
  'OCTOBER',
  'NOVEMBER',
  'DECEMBER',
];
const IGNORED_WORD_PATTERN =
  /\b(MON|TUE|WED|THU|FRI|SAT|SUN)[A-Z]*|(星期|周).|(?<=\d)(ST|ND|RD|TH)\b|\b(AT|OF)\b|(?<=\d)T\b/g;
const COMPACT_DATE_PATTERN = /\b(\d{4})(\d\d)(\d\d)\b/;
const TOKEN_PATTERN = /\d+月?|[^\d\s\p{Dash}/.,()年日号]+/gu;

function parseToken(text: string): DateToken {
  if (/^\d/.test(text)) {
    return {value: parseInt(text, 10), isMonth: text.endsWith('月')};
  }
  const monthIndex = MONTH_NAMES.findIndex(
    name => text.length >= 3 && name.startsWith(text),
  );
  return {value: monthIndex === -1 ? NaN : monthIndex + 1, isMonth: true};
}

/** Splits an upper-case date into its two or three fields; returns undefined for other text. */
export function tokenizeDate(text: string): DateToken[] | undefined {
  const words = text
    .replace(IGNORED_WORD_PATTERN, ' ')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .match(TOKEN_PATTERN);
  const tokens = words?.map(parseToken) ?? [];
  const isDate =
    tokens.length >= 2 &&
    tokens.length <= 3 &&
    tokens.every(token => !Number.isNaN(token.value));
  return isDate ? tokens : undefined;
}

function isSameDay(tokens: DateToken[], dayMs: number): boolean {
  const date = new Date(dayMs);
  const valuesByField = {
    year: [date.getUTCFullYear(), date.getUTCFullYear() % 100],
    month: [date.getUTCMonth() + 1],
    day: [date.getUTCDate()],
  };
  return FIELD_ORDERS.filter(fields => fields.length === tokens.length).some(
    fields =>
      fields.every((field, index) => {
        const token = tokens[index];
        return (
          token &&
          valuesByField[field].includes(token.value) &&
          (field === 'month' || !token.isMonth)
        );
      }),
  );
}

/**
 * Returns the local day near the release that `tokens` spell in any usual order.
 * Swapping day and month moves a date by at least 27 days, so at most one reading follows the release in time.
 * Earlier days are tried last, so that they can be refused as earlier than the release.
 */
export function findDayMs(
  tokens: DateToken[],
  releaseDayMs: number,
): number | undefined {
  const dayOffsets = Array.from(
    {length: MAX_FLIGHT_DAY_COUNT + 1},
    (_, index) => index,
  );
  return [...dayOffsets, ...dayOffsets.map(dayOffset => -dayOffset)]
    .map(dayOffset => releaseDayMs + dayOffset * millisecondsInDay)
    .find(dayMs => isSameDay(tokens, dayMs));
}
