import readExcelFile, {type SheetData} from 'read-excel-file/node';
import yauzl from 'yauzl';
import {ProblemError} from '../../../http/problem.js';
import {MAX_EXPANDED_SIZE_BYTES, MAX_WORKBOOK_CELL_COUNT} from '../limits.js';
import {createFileProblem} from '../problems.js';
import {isFilled, type Sheet, type SheetRow} from './sheet.js';

const FILLED_CELL_PATTERN = /<(?:\w+:)?c [^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
// Longer than a cell's opening tag, so one that spans two chunks is still found.
const CHUNK_OVERLAP_LENGTH = 200;
// A cell that holds only a time lies on day zero of the 1900 or 1904 date system.
const LAST_EPOCH_YEAR = 1904;

function parseColumnNumber(letters: string): number {
  return Array.from(letters).reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );
}

/** The library pads every row to the widest one, so one distant cell costs the whole rectangle. */
async function countPaddedCells(
  chunks: AsyncIterable<Buffer>,
): Promise<number> {
  const columnNames = new Set<string>();
  let rowCount = 0;
  let xml = '';
  for await (const chunk of chunks) {
    xml = xml.slice(-CHUNK_OVERLAP_LENGTH) + chunk.toString('latin1');
    for (const [, columnName = '', rowNumber] of xml.matchAll(
      FILLED_CELL_PATTERN,
    )) {
      columnNames.add(columnName);
      rowCount = Math.max(rowCount, Number(rowNumber));
    }
  }
  return rowCount * Math.max(0, ...Array.from(columnNames, parseColumnNumber));
}

/** yauzl fails an entry that inflates past its declared size, so the declared sizes can be trusted. */
async function assertWorkbookSize(file: Buffer): Promise<void> {
  const archive = await yauzl.fromBufferPromise(file);
  let expandedSizeBytes = 0;
  let cellCount = 0;
  for await (const entry of archive.eachEntry()) {
    expandedSizeBytes += entry.uncompressedSize;
    if (expandedSizeBytes > MAX_EXPANDED_SIZE_BYTES) {
      throw createFileProblem(
        'workbookTooLarge',
        `workbook must expand to at most ${MAX_EXPANDED_SIZE_BYTES} bytes`,
      );
    }
    cellCount += await countPaddedCells(
      await archive.openReadStreamPromise(entry),
    );
    if (cellCount > MAX_WORKBOOK_CELL_COUNT) {
      throw createFileProblem(
        'workbookTooLarge',
        `workbook must span at most ${MAX_WORKBOOK_CELL_COUNT} cells, received ${cellCount}`,
      );
    }
  }
}

/** The UTC fields of `date` hold the cell's wall-clock time. */
function formatDateCell(date: Date): string {
  // The library rounds the serial number down, which turns 14:20:00 into 14:19:59.999.
  const correctionMs = date.getUTCMilliseconds() % 10 === 9 ? 1 : 0;
  const [day = '', time = ''] = new Date(date.getTime() + correctionMs)
    .toISOString()
    .split(/T|(?:\.000)?Z/);
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) {
    return time;
  }
  return time === '00:00:00' ? day : `${day} ${time}`;
}

function convertRows(data: SheetData): SheetRow[] {
  return data
    .map((row, index) => ({
      lineNumber: index + 1,
      cells: row.map(value =>
        value instanceof Date ? formatDateCell(value) : String(value ?? ''),
      ),
    }))
    .filter(row => row.cells.some(isFilled));
}

export async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  try {
    await assertWorkbookSize(file);
    const sheets = await readExcelFile(file);
    return sheets.map(({sheet, data}) => ({
      name: sheet,
      rows: convertRows(data),
    }));
  } catch (error) {
    if (error instanceof ProblemError) {
      throw error;
    }
    throw createFileProblem(
      'unsupportedFile',
      `file is not a readable .xlsx workbook: ${String(error)}`,
    );
  }
}
