/** Adds a word joiner after each hyphen, so that a ring number inside a sentence stays on one line. */
export function preventHyphenBreaks(text: string): string {
  return text.replace(/-/g, '-\u2060');
}
