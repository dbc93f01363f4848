import {
  listEntryRows,
  saveEntryChanges,
  type EntryRow,
} from '../entries/entryRows.js';
import {compareByRing} from '../rings/compareByRing.js';
import type {Importer} from './importFile.js';
import {createLinesProblem} from './problems.js';
import type {Table} from './reader/table.js';
import {summarizeImport} from './report.js';
import {RowReader} from './rowReader.js';

function parseEntryRows({header, rows}: Table): EntryRow[] {
  const reader = new RowReader(header);
  const entryRows = rows
    .filter(row => reader.checkCellCount(row))
    .flatMap(row => {
      const ringNumber = reader.readRingNumber(row);
      const ownerName = reader.readOwnerName(row);
      return ringNumber && ownerName ? {ringNumber, ownerName} : [];
    });
  if (reader.errors.length > 0) {
    throw createLinesProblem(reader.errors, rows.length);
  }
  return entryRows;
}

export const entryImporter: Importer = {
  columns: {required: ['ring', 'owner'], optional: []},
  raceStatuses: ['draft', 'upcoming', 'live', 'finished'],
  async importTable(transaction, race, table, {mode, dryRun}) {
    const rows = parseEntryRows(table);
    const comparison = compareByRing(
      rows,
      await listEntryRows(transaction, race.id),
      (row, storedRow) => row.ownerName === storedRow.ownerName,
    );
    const savedRows = [...comparison.addedRows, ...comparison.changedRows];
    const removedRows = mode === 'replace' ? comparison.absentRows : [];
    return {
      report: {
        ...summarizeImport(rows, comparison, table.warnings, row => row),
        laterDayArrivalCount: 0,
      },
      changes: dryRun
        ? undefined
        : await saveEntryChanges(transaction, race.id, {
            savedRows,
            removedRows,
          }),
    };
  },
};
