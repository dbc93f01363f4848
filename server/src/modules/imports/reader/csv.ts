import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT} from '../limits.js';
import {createFileProblem, createLinesProblem} from '../problems.js';
import type {ImportEncoding} from '../schemas.js';
import {findHeader, listMissingColumns, type ColumnSet} from './header.js';
import {isFilled, type Sheet, type SheetRow} from './sheet.js';

const DELIMITERS = [',', ';', '\t'];
// The height of an Excel sheet; a saved file can end with this many empty rows.
const MAX_LINE_COUNT = 1_048_576;
// Excel hides this first line, so it has no row number.
const SEPARATOR_HINT_PATTERN = /^"?sep=."?\n/i;

function decodeText(file: Buffer, encoding: ImportEncoding): string {
  try {
    return iconv.decode(file, encoding, {fatal: true});
  } catch {
    throw createFileProblem('invalidEncoding', `file is not valid ${encoding}`);
  }
}

/** Papa's own guess compares the lengths of the first rows, which title rows and decimal commas mislead. */
function findDelimiter(text: string, columns: ColumnSet): string | undefined {
  const missingColumnCounts = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      fastMode: false,
      preview: MAX_HEADER_ROW_COUNT,
    });
    const rows = data.map((cells, index) => ({lineNumber: index + 1, cells}));
    return listMissingColumns(findHeader(rows, columns), columns).length;
  });
  return DELIMITERS[
    missingColumnCounts.indexOf(Math.min(...missingColumnCounts))
  ];
}

function splitRows(text: string, delimiter: string | undefined): SheetRow[] {
  const rows: SheetRow[] = [];
  let lineNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, so a limit could not stop it.
    fastMode: false,
    step({data: cells, errors: [quoteError]}) {
      lineNumber += 1;
      if (
        lineNumber > MAX_LINE_COUNT + 1 ||
        rows.length > MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT
      ) {
        throw createFileProblem(
          'tooManyRows',
          `file must have at most ${MAX_ROW_COUNT} rows`,
        );
      }
      if (quoteError) {
        const [value = ''] = text.slice(quoteError.index).split('\n', 1);
        throw createLinesProblem([
          {
            lineNumber,
            column: null,
            code: 'unbalancedQuote',
            value: `"${value}`,
          },
        ]);
      }
      if (cells.some(isFilled)) {
        rows.push({lineNumber, cells});
      }
    },
  });
  return rows;
}

export function readCsv(
  file: Buffer,
  encoding: ImportEncoding,
  columns: ColumnSet,
): Sheet {
  const text = decodeText(file, encoding)
    .replace(/\r\n?/g, '\n')
    .replace(SEPARATOR_HINT_PATTERN, '');
  if (text.includes('\0')) {
    throw createFileProblem(
      'unsupportedFile',
      'file must be CSV or .xlsx, received binary data',
    );
  }
  // Timing systems export HTML or XML under the name .xls.
  if (/^\s*<(!doctype|\?xml|html|meta|table)/i.test(text)) {
    throw createFileProblem(
      'legacyWorkbook',
      'file must be CSV or .xlsx, received markup',
    );
  }
  return {name: '', rows: splitRows(text, findDelimiter(text, columns))};
}
