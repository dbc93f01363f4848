import type {Database} from '../../database/pool.js';
import {getRaceRoom} from '../../realtime/rooms.js';
import type {Realtime} from '../../realtime/types.js';
import {
  notifyArrivals,
  publishNotifications,
} from '../notifications/createNotifications.js';
import type {RaceStatus} from '../races/schemas.js';
import type {ResultEntry} from '../results/schemas.js';
import {listRingKeys} from '../rings/compareByRing.js';
import {rankProvisionalResults} from './provisionalRanks.js';
import {updateRaceTotals} from './raceTotals.js';
import {
  deleteResultRows,
  insertResultRows,
  updateResultRows,
  type ResultRow,
} from './resultRows.js';

export const RESULT_RACE_STATUSES: RaceStatus[] = ['live', 'finished'];

// Past this many rings, matching the whole race is cheaper than sending the list.
const MAX_LISTED_RING_COUNT = 500;

interface ResultChanges {
  addedRows: ResultRow[];
  changedRows: ResultRow[];
  /** The stored version of each of `changedRows`. */
  replacedRows: ResultRow[];
  removedRows: ResultRow[];
}

/** What open apps must be told after the commit. */
export interface SavedChanges {
  raceId: string;
  resultsVersion: number;
  recipientIds: string[];
}

/** A given rank can move every provisional rank, and a provisional row only those of slower rows. */
function computeMaxChangedSpeedMpm(rows: ResultRow[]): number {
  return rows.reduce(
    (maximum, row) =>
      Math.max(maximum, row.rank === null ? row.speedMpm : Infinity),
    0,
  );
}

/**
 * Writes the rows with the provisional ranks, race totals and notifications that depend on them.
 * The caller holds the race's lock. Returns undefined, and keeps the version, when there is nothing to write.
 *
 * Each round trip keeps the race locked while a busy event loop turns, so every statement is sent before the first
 * `await`. They execute in order, and so does a statement that the caller sends without awaiting this function.
 */
export async function saveResultChanges(
  transaction: Database,
  raceId: string,
  {addedRows, changedRows, replacedRows, removedRows}: ResultChanges,
): Promise<(SavedChanges & {rerankedRingKeys: string[]}) | undefined> {
  const oldRows = [...replacedRows, ...removedRows];
  const newRows = [...addedRows, ...changedRows];
  if (oldRows.length === 0 && newRows.length === 0) {
    return undefined;
  }
  const maxChangedSpeedMpm = computeMaxChangedSpeedMpm([
    ...oldRows,
    ...newRows,
  ]);
  const writtenRingKeys =
    newRows.length <= MAX_LISTED_RING_COUNT ? listRingKeys(newRows) : undefined;
  const [, , , rerankedRingKeys, resultsVersion, recipientIds] =
    await Promise.all([
      deleteResultRows(transaction, raceId, listRingKeys(removedRows)),
      updateResultRows(transaction, raceId, changedRows),
      insertResultRows(transaction, raceId, addedRows),
      rankProvisionalResults(transaction, raceId, maxChangedSpeedMpm),
      updateRaceTotals(transaction, raceId, {oldRows, newRows}),
      notifyArrivals(transaction, raceId, writtenRingKeys),
    ]);
  return {raceId, resultsVersion, recipientIds, rerankedRingKeys};
}

/** Pass `addedEntry` when that one new row is the whole change, so that apps can insert it without a request. */
export function publishChanges(
  realtime: Realtime,
  changes: SavedChanges | undefined,
  addedEntry?: ResultEntry,
): void {
  if (!changes) {
    return;
  }
  const {raceId, resultsVersion, recipientIds} = changes;
  const room = realtime.to(getRaceRoom(raceId));
  if (addedEntry) {
    room.emit('result:added', {raceId, resultsVersion, entry: addedEntry});
  } else {
    room.emit('results:changed', {raceId, resultsVersion});
  }
  publishNotifications(realtime, recipientIds);
}
