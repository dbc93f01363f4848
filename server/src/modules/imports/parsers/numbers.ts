import {isPlausibleDistance, MAX_RANK} from '../../arrivals/limits.js';

// Chinese sheets print the first three ranks as titles.
const RANK_TITLES = ['冠军', '亚军', '季军'];
const PLAIN_RANK_PATTERN = /^[1-9]\d{0,5}$/;
const RANK_PATTERN = /^(?:第|#|no\.?|=)?\s*(\d.*?)\s*(?:名|\.|st|nd|rd|th|e)?$/;
const DISTANCE_PATTERN = /^(.*?)\s*(km|公里|千米|m|米)?$/;
const SPEED_UNIT_PATTERN = /\s*(m\/min|mpm|米\/分钟?)$/;
const GROUPED_NUMBER_PATTERN =
  /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const MAX_SPEED_MPM = 1_000_000;

function normalizeNumberText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/^['+]/, '');
}

/** Reads a point or a comma as the decimal mark. */
function parseDecimal(text: string): number | undefined {
  return /^\d+([.,]\d+)?(e\+?\d+)?$/.test(text)
    ? Number(text.replace(',', '.'))
    : undefined;
}

/** Reads a number with thousands separators, such as 1,397.93, 1.397,93 or 503 743. */
function parseGroupedNumber(text: string): number | undefined {
  const [, integerPart, , fraction = '0'] =
    GROUPED_NUMBER_PATTERN.exec(text) ?? [];
  return integerPart === undefined
    ? undefined
    : Number(`${integerPart.replace(/\D/g, '')}.${fraction}`);
}

export function parseRank(input: string): number | undefined {
  if (PLAIN_RANK_PATTERN.test(input)) {
    return Number(input);
  }
  if (RANK_TITLES.includes(input)) {
    return RANK_TITLES.indexOf(input) + 1;
  }
  const [, text = ''] = RANK_PATTERN.exec(normalizeNumberText(input)) ?? [];
  const rank = parseGroupedNumber(text) ?? parseDecimal(text) ?? NaN;
  return Number.isInteger(rank) && rank >= 1 && rank <= MAX_RANK
    ? rank
    : undefined;
}

/** Returns the reading of `input`, in metres or kilometres, that is plausible for the race. At most one is. */
export function parseDistanceM(
  input: string,
  raceDistanceM: number,
): number | undefined {
  const [, text = ''] = DISTANCE_PATTERN.exec(normalizeNumberText(input)) ?? [];
  const value = parseDecimal(text) ?? parseGroupedNumber(text) ?? NaN;
  // Rounding to the millimetre removes the error of the binary multiplication.
  return [value, Math.round(value * 1e6) / 1e3].find(distanceM =>
    isPlausibleDistance(distanceM, raceDistanceM),
  );
}

/** No pigeon is clocked at 1.397 m/min, so 1,397 and 1.397 are read as thousands; 997.772 is a decimal. */
export function parseSpeedMpm(input: string): number | undefined {
  const text = normalizeNumberText(input).replace(SPEED_UNIT_PATTERN, '');
  const decimal = /^\d[.,]\d{3}$/.test(text) ? undefined : parseDecimal(text);
  const speedMpm = decimal ?? parseGroupedNumber(text) ?? NaN;
  return speedMpm > 0 && speedMpm < MAX_SPEED_MPM ? speedMpm : undefined;
}
