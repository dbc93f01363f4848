export interface SheetRow {
  /** The row number that a spreadsheet shows. */
  lineNumber: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  /** The rows that are not empty. */
  rows: SheetRow[];
}

// Far longer than any valid value; it bounds the time that the parsers' patterns can take.
const MAX_CELL_LENGTH = 500;
// Soft hyphens, zero-width spaces and direction marks come with text that is copied from web pages.
const INVISIBLE_CHARACTER_PATTERN =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
// ="0123" and '=text are the two ways to make a spreadsheet treat a cell as text.
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;
const FORMULA_GUARD_PATTERN = /^'(?='*[=+\-@＝＋－＠])/;

/** Returns the text that a person sees in the cell. */
export function cleanCell(cell: string): string {
  const text = cell
    .slice(0, MAX_CELL_LENGTH)
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .trim();
  if (text.startsWith('=')) {
    return text.replace(TEXT_FORMULA_PATTERN, '$1');
  }
  return text.startsWith("'") ? text.replace(FORMULA_GUARD_PATTERN, '') : text;
}

export function isFilled(cell: string): boolean {
  return cleanCell(cell) !== '';
}
