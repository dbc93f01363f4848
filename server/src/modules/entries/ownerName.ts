export const MAX_OWNER_NAME_LENGTH = 100;

/** Returns the name on one line, with single spaces and composed accents. */
export function normalizeOwnerName(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
