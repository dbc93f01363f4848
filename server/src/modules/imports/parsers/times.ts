import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';

export interface ParsedTime {
  timeOfDayMs: number;
  /** Undefined for a local time. */
  offsetMs: number | undefined;
  /** The text around the time; empty for a bare time. */
  dateText: string;
}

const CLOCK_PATTERNS = [
  // 14:20, 14:20:00 and 14:20:00.312. Some clocks put a colon before three-digit milliseconds.
  /(?<![\d:])(\d\d?):(\d\d?)(?::(\d\d?)(?:(?:[.,]|:(?=\d{3}))(\d+))?)?(?![\d:]|[.,]\d)/,
  // 14点20分00秒 and 14h20m00s.
  /(?<!\d)(\d\d?) ?[点时時H] ?(\d\d?)(?: ?[分M](?: ?(\d\d?)(?:\.(\d+))?[秒S]?)?)?(?!\d)/,
  // 14.20.00, which can only be told from a date by coming last.
  /(?<=^|\s)(\d\d?)\.(\d\d)\.(\d\d)(?:[.,](\d+))?$/,
];
const MERIDIEM_PATTERN = /(?<![A-Z])[AP]\.? ?M\.?(?![A-Z])|上午|下午/;
// "+1" alone is no offset: result sheets use it for the next day.
const OFFSET_PATTERN =
  /^(?:(?:UTC|GMT|(?=.\d\d))([+-])(0?\d|1[0-4]):?([0-5]\d)?|Z|UTC|GMT)$/;
// Days since 1899-12-30: a date cell that lost its format.
const SERIAL_NUMBER_PATTERN = /^(0|\d{5})[.,](\d+)$/;
const SERIAL_NUMBER_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Reads Z, UTC, +08:00, +0800 or GMT+8. */
export function parseOffsetMs(text: string): number | undefined {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, sign, hours = '0', minutes = '0'] = match;
  const offsetMs =
    Number(hours) * millisecondsInHour + Number(minutes) * millisecondsInMinute;
  return sign === '-' ? -offsetMs : offsetMs;
}

function parseSerialNumber(text: string): ParsedTime | undefined {
  const [, dayCount, fraction] = SERIAL_NUMBER_PATTERN.exec(text) ?? [];
  if (dayCount === undefined || fraction === undefined) {
    return undefined;
  }
  const day = new Date(
    SERIAL_NUMBER_EPOCH_MS + Number(dayCount) * millisecondsInDay,
  );
  // A spreadsheet prints five decimals by default, which is exact only to the second.
  const precisionMs = fraction.length < 9 ? 1000 : 1;
  return {
    timeOfDayMs:
      Math.round((Number(`0.${fraction}`) * millisecondsInDay) / precisionMs) *
      precisionMs,
    offsetMs: undefined,
    dateText: dayCount === '0' ? '' : day.toISOString().slice(0, 10),
  };
}

/** Returns NaN for an hour that contradicts `meridiem`. */
function convertTo24Hours(hours: number, meridiem: string | undefined): number {
  if (meridiem === undefined) {
    return hours;
  }
  if (/^[P下]/.test(meridiem)) {
    return hours < 12 ? hours + 12 : hours;
  }
  return hours <= 12 ? hours % 12 : NaN;
}

/** Finds the time of day in upper-case `input`. */
export function parseTime(input: string): ParsedTime | undefined {
  const [meridiem] = MERIDIEM_PATTERN.exec(input) ?? [];
  const text =
    meridiem === undefined ? input : input.replace(meridiem, ' ').trim();
  const match = CLOCK_PATTERNS.find(pattern => pattern.test(text))?.exec(text);
  if (!match) {
    return parseSerialNumber(text);
  }
  const [clockText, hourText, minuteText, secondText = '0', fraction = '0'] =
    match;
  const hours = convertTo24Hours(Number(hourText), meridiem);
  const minutes = Number(minuteText);
  const seconds = Number(`${secondText}.${fraction}`);
  if (!(hours < 24 && minutes < 60 && seconds < 60)) {
    return undefined;
  }
  const suffix = text.slice(match.index + clockText.length).trim();
  const offsetMs = parseOffsetMs(suffix);
  return {
    timeOfDayMs:
      hours * millisecondsInHour +
      minutes * millisecondsInMinute +
      Math.round(seconds * 1000),
    offsetMs,
    dateText:
      `${text.slice(0, match.index)} ${offsetMs === undefined ? suffix : ''}`.trim(),
  };
}
