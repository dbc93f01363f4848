/** Returns `text` without the differences that a search ignores: case, character width and ring separators. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.-]/g, '');
}

export function containsSearchText(
  fields: (string | null)[],
  searchText: string,
): boolean {
  const searchKey = normalizeSearchText(searchText);
  return fields.some(
    field => field !== null && normalizeSearchText(field).includes(searchKey),
  );
}

export function filterPigeons<
  Pigeon extends {
    ringNumber: string;
    name: string | null;
    color: string | null;
  },
>(pigeons: Pigeon[], searchText: string): Pigeon[] {
  return pigeons.filter(({ringNumber, name, color}) =>
    containsSearchText([ringNumber, name, color], searchText),
  );
}
