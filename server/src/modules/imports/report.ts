import type {RowComparison} from '../rings/compareByRing.js';
import {listFirstIssues} from './problems.js';
import type {ImportReport, ImportRow, ImportWarning} from './schemas.js';

const MAX_PREVIEW_ROW_COUNT = 100;
const MAX_ABSENT_ROW_COUNT = 500;

export function summarizeImport<Row>(
  rows: Row[],
  {addedRows, changedRows, absentRows}: RowComparison<Row>,
  warnings: ImportWarning[],
  convertRow: (row: Row) => ImportRow,
): Omit<ImportReport, 'resultsVersion' | 'laterDayArrivalCount'> {
  return {
    rowCount: rows.length,
    addedCount: addedRows.length,
    changedCount: changedRows.length,
    absentCount: absentRows.length,
    previewRows: rows.slice(0, MAX_PREVIEW_ROW_COUNT).map(convertRow),
    absentRows: absentRows.slice(0, MAX_ABSENT_ROW_COUNT).map(convertRow),
    warningCount: warnings.length,
    warnings: listFirstIssues(warnings),
  };
}
