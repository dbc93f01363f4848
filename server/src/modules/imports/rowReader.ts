import {
  MAX_OWNER_NAME_LENGTH,
  normalizeOwnerName,
} from '../entries/ownerName.js';
import {getRingKey, normalizeRingNumber} from '../rings/ringNumber.js';
import type {Header} from './reader/header.js';
import {isFilled, type SheetRow} from './reader/sheet.js';
import {getCell} from './reader/table.js';
import type {ImportColumn, ImportError} from './schemas.js';

// A spreadsheet shows a ring that was typed without hyphens as 2.0241E+12, and saves it that way.
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;

/** Reads the cells that results and basketing lists share, and collects the errors of a file. */
export class RowReader {
  readonly errors: ImportError[] = [];
  private readonly lineNumbersByRingKey = new Map<string, number>();

  constructor(private readonly header: Header) {}

  getText(row: SheetRow, column: ImportColumn): string {
    return getCell(this.header, row, column);
  }

  /** Records `code` for the cell, or missingValue when the cell is empty. */
  addError(
    row: SheetRow,
    column: ImportColumn,
    code: ImportError['code'],
    relatedValue?: string,
  ): void {
    const {lineNumber} = row;
    const value = this.getText(row, column);
    this.errors.push(
      value === ''
        ? {
            lineNumber,
            column,
            code: 'missingValue',
            value,
            relatedValue: normalizeRingNumber(this.getText(row, 'ring')),
          }
        : {lineNumber, column, code, value, relatedValue},
    );
  }

  /** An unquoted separator inside a value shifts the later cells, so such a row is not read. */
  checkCellCount({lineNumber, cells}: SheetRow): boolean {
    const value = cells.slice(this.header.cellCount).find(isFilled);
    if (value !== undefined) {
      this.errors.push({lineNumber, column: null, code: 'extraCells', value});
    }
    return value === undefined;
  }

  readRingNumber(row: SheetRow): string | undefined {
    const text = this.getText(row, 'ring');
    const ringNumber = normalizeRingNumber(text.replace(/^'/, ''));
    if (ringNumber === undefined) {
      this.addError(
        row,
        'ring',
        SCIENTIFIC_NOTATION_PATTERN.test(text)
          ? 'roundedRingNumber'
          : 'invalidRingNumber',
      );
      return undefined;
    }
    const ringKey = getRingKey(ringNumber);
    const firstLineNumber = this.lineNumbersByRingKey.get(ringKey);
    if (firstLineNumber !== undefined) {
      this.addError(row, 'ring', 'duplicateRing', String(firstLineNumber));
      return undefined;
    }
    this.lineNumbersByRingKey.set(ringKey, row.lineNumber);
    return ringNumber;
  }

  readOwnerName(row: SheetRow): string | undefined {
    const ownerName = normalizeOwnerName(this.getText(row, 'owner'));
    // Code points are counted only when the cheaper UTF-16 length is over the limit.
    const isTooLong =
      ownerName.length > MAX_OWNER_NAME_LENGTH &&
      Array.from(ownerName).length > MAX_OWNER_NAME_LENGTH;
    if (ownerName === '' || isTooLong) {
      this.addError(row, 'owner', isTooLong ? 'ownerTooLong' : 'missingValue');
      return undefined;
    }
    return ownerName;
  }
}
