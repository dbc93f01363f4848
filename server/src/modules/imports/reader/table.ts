import {MAX_ROW_COUNT} from '../limits.js';
import {createFileProblem, createLinesProblem} from '../problems.js';
import type {ImportColumn, ImportEncoding, ImportWarning} from '../schemas.js';
import {readCsv} from './csv.js';
import {
  findHeader,
  listHeaderErrors,
  listMissingColumns,
  type ColumnSet,
  type Header,
} from './header.js';
import {cleanCell, isFilled, type Sheet, type SheetRow} from './sheet.js';
import {readWorkbook} from './workbook.js';

export interface Table {
  header: Header;
  /** The data rows: no title, header, footer or empty row. */
  rows: SheetRow[];
  warnings: ImportWarning[];
}

const ZIP_SIGNATURE = '504b0304';
// The container of .xls files and of password-protected workbooks.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

async function readSheets(
  file: Buffer,
  encoding: ImportEncoding,
  columns: ColumnSet,
): Promise<Sheet[]> {
  const signature = file.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw createFileProblem(
      'legacyWorkbook',
      'file must be CSV or .xlsx, received .xls or an encrypted workbook',
    );
  }
  return signature === ZIP_SIGNATURE
    ? readWorkbook(file)
    : [readCsv(file, encoding, columns)];
}

/** Returns the empty string for a column that the file lacks. */
export function getCell(
  header: Header,
  row: SheetRow,
  column: ImportColumn,
): string {
  const headerCell = header.cells.find(cell => cell.column === column);
  return headerCell ? cleanCell(row.cells[headerCell.index] ?? '') : '';
}

/** A printed sheet repeats its header on every page. */
function isRepeatedHeader(row: SheetRow, header: Header): boolean {
  return header.cells.every(
    cell => getCell(header, row, cell.column) === cell.text,
  );
}

/** A total or a signature has no ring serial, and starts with a label and a colon, or with a word and names no owner. */
function isFooter(row: SheetRow, header: Header): boolean {
  const firstCell = cleanCell(row.cells.find(isFilled) ?? '');
  const isLabel =
    /^\p{L}\P{N}*[:：]/u.test(firstCell) ||
    (/^\P{N}/u.test(firstCell) && getCell(header, row, 'owner') === '');
  return isLabel && !/\p{N}{5}/u.test(getCell(header, row, 'ring'));
}

function createTable(sheet: Sheet, header: Header): Table {
  const rows = sheet.rows.filter(
    row => row.lineNumber > header.lineNumber && !isRepeatedHeader(row, header),
  );
  const footerRows = rows.splice(
    rows.findLastIndex(row => !isFooter(row, header)) + 1,
  );
  if (rows.length === 0) {
    throw createFileProblem(
      'emptyFile',
      `file has no row below the header on line ${header.lineNumber}`,
    );
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw createFileProblem(
      'tooManyRows',
      `file must have at most ${MAX_ROW_COUNT} rows, received ${rows.length}`,
    );
  }
  const warnings = footerRows.map(({lineNumber, cells}): ImportWarning => ({
    lineNumber,
    column: null,
    code: 'footerIgnored',
    value: cells.filter(isFilled).join(' '),
  }));
  return {header, rows, warnings};
}

/** Reads a CSV file, or the first sheet of a workbook that has `columns`. Throws a 422 problem that names the cause. */
export async function readTable(
  file: Buffer,
  encoding: ImportEncoding,
  columns: ColumnSet,
): Promise<Table> {
  const [best, secondBest] = (await readSheets(file, encoding, columns))
    .filter(sheet => sheet.rows.length > 0)
    .map(sheet => {
      const header = findHeader(sheet.rows, columns);
      return {
        sheet,
        header,
        missingColumnCount: listMissingColumns(header, columns).length,
      };
    })
    .sort(
      (first, second) => first.missingColumnCount - second.missingColumnCount,
    );
  if (!best) {
    throw createFileProblem('emptyFile', 'file has no rows');
  }
  const {sheet, header} = best;
  if (!header) {
    throw createFileProblem(
      'headerNotFound',
      `no row names the columns ${columns.required.join(', ')}`,
    );
  }
  const headerErrors = listHeaderErrors(header, columns);
  if (headerErrors.length > 0) {
    throw createLinesProblem(headerErrors);
  }
  const table = createTable(sheet, header);
  if (secondBest?.missingColumnCount === 0) {
    table.warnings.push({
      lineNumber: header.lineNumber,
      column: null,
      code: 'otherSheetsIgnored',
      value: sheet.name,
    });
  }
  return table;
}
