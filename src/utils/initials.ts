const CHINESE_CHARACTER_PATTERN = /[\u3400-\u9fff]/;

/** Returns the first character of a Chinese name, or the first letters of another name's first two words. */
export function getInitials(name: string): string {
  const [first = '', second = ''] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  return CHINESE_CHARACTER_PATTERN.test(first)
    ? first
    : (first + second).toUpperCase();
}
