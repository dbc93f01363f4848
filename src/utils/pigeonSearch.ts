/** Returns `text` without the differences that a search ignores: case, character width and ring separators. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.-]/g, '');
}

export function filterPigeons<
  Pigeon extends {
    ringNumber: string;
    name: string | null;
    color: string | null;
  },
>(pigeons: Pigeon[], searchText: string): Pigeon[] {
  const term = normalizeSearchText(searchText);
  return pigeons.filter(({ringNumber, name, color}) =>
    [ringNumber, name, color].some(
      text => text !== null && normalizeSearchText(text).includes(term),
    ),
  );
}
