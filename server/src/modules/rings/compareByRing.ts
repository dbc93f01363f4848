import {getRingKey} from './ringNumber.js';

export interface RowComparison<Row> {
  addedRows: Row[];
  changedRows: Row[];
  /** The stored version of each of `changedRows`. */
  replacedRows: Row[];
  /** The stored rows whose ring is not among the new rows. */
  absentRows: Row[];
}

/** `rows` must not repeat a ring. */
export function compareByRing<Row extends {ringNumber: string}>(
  rows: Row[],
  storedRows: Row[],
  isEqual: (row: Row, storedRow: Row) => boolean,
): RowComparison<Row> {
  const unmatchedRows = new Map(
    storedRows.map(row => [getRingKey(row.ringNumber), row]),
  );
  const addedRows: Row[] = [];
  const changedRows: Row[] = [];
  const replacedRows: Row[] = [];
  for (const row of rows) {
    const ringKey = getRingKey(row.ringNumber);
    const storedRow = unmatchedRows.get(ringKey);
    unmatchedRows.delete(ringKey);
    if (!storedRow) {
      addedRows.push(row);
    } else if (!isEqual(row, storedRow)) {
      changedRows.push(row);
      replacedRows.push(storedRow);
    }
  }
  return {
    addedRows,
    changedRows,
    replacedRows,
    absentRows: [...unmatchedRows.values()],
  };
}

export function listRingKeys(rows: {ringNumber: string}[]): string[] {
  return rows.map(row => getRingKey(row.ringNumber));
}
