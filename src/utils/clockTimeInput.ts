const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,3})?$/;
const SEPARATED_TIME_PATTERN = /^\d{0,3}:\d{0,3}:\d{0,2}(\.\d{1,3})?$/;

/** Inserts the separators while a time is typed on a number pad: 132402312 becomes 13:24:02.312. */
export function formatClockTimeInput(text: string): string {
  // Regrouping after an edit in the middle would move the later digits into other fields.
  if (SEPARATED_TIME_PATTERN.test(text)) {
    return text;
  }
  // A first digit above 2 can only be a one-digit hour.
  const digits = text.replace(/^(?=[3-9])/, '0').replace(/\D/g, '');
  const pairs = digits.slice(0, 6).match(/\d\d?/g) ?? [];
  const fraction = digits.slice(6, 9);
  return pairs.join(':') + (fraction && `.${fraction}`);
}

/** True for a 24-hour time with seconds. */
export function isClockTime(text: string): boolean {
  return CLOCK_TIME_PATTERN.test(text);
}
