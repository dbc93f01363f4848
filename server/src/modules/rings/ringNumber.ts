const LAST_SIX_DIGIT_SERIAL_YEAR = 2014;
const MAX_FOREIGN_RING_LENGTH = 32;
const MIN_FOREIGN_DIGIT_COUNT = 5;

const STORED_RING_PATTERN = /^(?:19|20)\d\d-\d\d-\d{7}$/;
const ALLOWED_TEXT_PATTERN = /^[A-Z\d\p{Script=Han}\p{Dash}\s./_·]+$/u;
const GROUP_PATTERN = /[A-Z]+|\d+|\p{Script=Han}+/gu;
// Year, province and serial, then an optional roster mark such as T or 幼.
const SEPARATED_RING_PATTERN =
  /^(?:CHN-)?((?:19|20)?\d\d)-(\d\d)-(\d{6,7})(?:-\D)?$/u;
const UNSEPARATED_RING_PATTERN =
  /^(?:CHN-)?((?:19|20)\d\d)-?(\d\d)-?(\d{7})(?:-\D)?$/u;

function joinGroups(text: string): string {
  return text.match(GROUP_PATTERN)?.join('-') ?? '';
}

function parseChineseRing(text: string): string | undefined {
  const match =
    SEPARATED_RING_PATTERN.exec(text) ?? UNSEPARATED_RING_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, yearDigits = '', province = '', serial = ''] = match;
  const year = yearDigits.padStart(4, '20');
  if (serial.length === 6 && Number(year) > LAST_SIX_DIGIT_SERIAL_YEAR) {
    return undefined;
  }
  return `${year}-${province}-${serial.padStart(7, '0')}`;
}

function parseForeignRing(text: string): string | undefined {
  const codes = text.split('-').filter(group => /^\D{2,5}$/u.test(group));
  const digitCount = text.replace(/\D/g, '').length;
  const isForeignRing =
    codes.length > 0 &&
    !codes.includes('CHN') &&
    digitCount >= MIN_FOREIGN_DIGIT_COUNT &&
    text.length <= MAX_FOREIGN_RING_LENGTH;
  return isForeignRing ? text : undefined;
}

/** Returns the stored form of a typed ring number, or undefined when `input` is not a ring number. */
export function normalizeRingNumber(input: string): string | undefined {
  if (STORED_RING_PATTERN.test(input)) {
    return input;
  }
  const text = input.normalize('NFKC').toUpperCase();
  if (!ALLOWED_TEXT_PATTERN.test(text)) {
    return undefined;
  }
  return (
    parseChineseRing(joinGroups(text)) ??
    parseChineseRing(joinGroups(text.replace(/\s/g, ''))) ??
    parseForeignRing(joinGroups(text))
  );
}

/** Returns the value that matching and uniqueness use; equal to the `ring_key` columns. */
export function getRingKey(ringNumber: string): string {
  return ringNumber.replaceAll('-', '');
}

/** Returns the part of a ring key that `search` spells; empty when `search` has no letter or digit. */
export function getRingKeyFragment(search: string): string {
  const text =
    normalizeRingNumber(search) ?? search.normalize('NFKC').toUpperCase();
  return (text.match(GROUP_PATTERN) ?? [])
    .filter(group => group !== 'CHN')
    .join('');
}
