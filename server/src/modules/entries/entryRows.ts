import type {Database} from '../../database/pool.js';
import {getOnlyRow} from '../../database/rows.js';
import type {SavedChanges} from '../arrivals/resultChanges.js';
import {notifyEntries} from '../notifications/createNotifications.js';
import {listRingKeys} from '../rings/compareByRing.js';
import type {RaceEntry} from './schemas.js';

export type EntryRow = Pick<RaceEntry, 'ringNumber' | 'ownerName'>;

export async function listEntryRows(
  database: Database,
  raceId: string,
): Promise<EntryRow[]> {
  const {rows} = await database.query<EntryRow>(
    `SELECT ring_number AS "ringNumber", owner_name AS "ownerName"
     FROM race_entries WHERE race_id = $1 ORDER BY ring_key`,
    [raceId],
  );
  return rows;
}

/** Deleting the rows' matches withdraws their pigeons from the notifications. */
async function deleteEntryRows(
  transaction: Database,
  raceId: string,
  ringKeys: string[],
): Promise<void> {
  await transaction.query(
    `WITH deletion AS (DELETE FROM race_entries WHERE race_id = $1 AND ring_key = ANY ($2))
     DELETE FROM pigeon_matches USING pigeons
     WHERE race_id = $1 AND result_id IS NULL AND pigeons.id = pigeon_id AND ring_key = ANY ($2)`,
    [raceId, ringKeys],
  );
}

/**
 * Writes the rows with the race's entry count and the notifications. The caller holds the race's lock.
 * resultsVersion is incremented because it is what makes open apps read the race again.
 */
export async function saveEntryChanges(
  transaction: Database,
  raceId: string,
  {savedRows, removedRows}: {savedRows: EntryRow[]; removedRows: EntryRow[]},
): Promise<SavedChanges | undefined> {
  if (savedRows.length === 0 && removedRows.length === 0) {
    return undefined;
  }
  if (removedRows.length > 0) {
    await deleteEntryRows(transaction, raceId, listRingKeys(removedRows));
  }
  await transaction.query(
    `INSERT INTO race_entries (race_id, ring_number, owner_name)
     SELECT $1, * FROM unnest($2::text[], $3::text[])
     ON CONFLICT (race_id, ring_key) DO UPDATE SET owner_name = excluded.owner_name`,
    [
      raceId,
      savedRows.map(row => row.ringNumber),
      savedRows.map(row => row.ownerName),
    ],
  );
  const result = await transaction.query<{resultsVersion: number}>(
    `UPDATE races
     SET has_entry_list = true, entry_count = (SELECT count(*) FROM race_entries WHERE race_id = $1),
       results_version = results_version + 1
     WHERE id = $1
     RETURNING results_version AS "resultsVersion"`,
    [raceId],
  );
  return {
    raceId,
    resultsVersion: getOnlyRow(result).resultsVersion,
    recipientIds: await notifyEntries(transaction, raceId),
  };
}
