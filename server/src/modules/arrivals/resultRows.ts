import type {Database} from '../../database/pool.js';
import {createNotFoundError} from '../../http/problem.js';

/** The writable fields of a result. */
export interface ResultRow {
  ringNumber: string;
  ownerName: string;
  /** Null when the server ranks the row by speed. */
  rank: number | null;
  arrivalMs: number;
  distanceM: number | null;
  speedMpm: number;
  isSpeedPublished: boolean;
}

// pg builds each array parameter as one string, so batches bound an import's memory.
const BATCH_ROW_COUNT = 30_000;

const ROW_COLUMNS = `
  ring_number AS "ringNumber", owner_name AS "ownerName", CASE WHEN NOT is_provisional THEN rank END AS rank,
  round(date_part('epoch', arrival_at) * 1000) AS "arrivalMs",
  distance_m AS "distanceM", speed_mpm AS "speedMpm", is_speed_published AS "isSpeedPublished"`;

const ROW_SOURCE = `
  unnest($2::text[], $3::text[], $4::integer[], $5::float8[], $6::float8[], $7::float8[], $8::boolean[])
    AS source (ring_number, owner_name, rank, arrival_ms, distance_m, speed_mpm, is_speed_published)`;

export function isSameResult(first: ResultRow, second: ResultRow): boolean {
  return (
    first.ownerName === second.ownerName &&
    first.rank === second.rank &&
    first.arrivalMs === second.arrivalMs &&
    first.distanceM === second.distanceM &&
    first.speedMpm === second.speedMpm &&
    first.isSpeedPublished === second.isSpeedPublished
  );
}

export async function getResultRow(
  database: Database,
  id: string,
): Promise<ResultRow> {
  const {rows} = await database.query<ResultRow>(
    `SELECT ${ROW_COLUMNS} FROM result_entries WHERE id = $1`,
    [id],
  );
  if (!rows[0]) {
    throw createNotFoundError('result', id);
  }
  return rows[0];
}

/** Lists the race's rows by rank; `ringKeys` limits the list to those rings. */
export async function listResultRows(
  database: Database,
  raceId: string,
  ringKeys?: string[],
): Promise<ResultRow[]> {
  const {rows} = await database.query<ResultRow>(
    `SELECT ${ROW_COLUMNS} FROM result_entries
     WHERE race_id = $1 AND ($2::text[] IS NULL OR ring_key = ANY ($2))
     ORDER BY result_entries.rank, ring_key`,
    [raceId, ringKeys],
  );
  return rows;
}

async function writeBatches(
  transaction: Database,
  sql: string,
  raceId: string,
  rows: ResultRow[],
): Promise<void> {
  const statements: Promise<unknown>[] = [];
  for (
    let startIndex = 0;
    startIndex < rows.length;
    startIndex += BATCH_ROW_COUNT
  ) {
    const batch = rows.slice(startIndex, startIndex + BATCH_ROW_COUNT);
    statements.push(
      transaction.query(sql, [
        raceId,
        batch.map(row => row.ringNumber),
        batch.map(row => row.ownerName),
        batch.map(row => row.rank),
        batch.map(row => row.arrivalMs),
        batch.map(row => row.distanceM),
        batch.map(row => row.speedMpm),
        batch.map(row => row.isSpeedPublished),
      ]),
    );
  }
  await Promise.all(statements);
}

/** A provisional row has rank 1 until `rankProvisionalResults` runs in the same transaction. */
export function insertResultRows(
  transaction: Database,
  raceId: string,
  rows: ResultRow[],
): Promise<void> {
  const sql = `
    INSERT INTO result_entries (race_id, ring_number, owner_name, rank, is_provisional, arrival_at,
      distance_m, speed_mpm, is_speed_published)
    SELECT $1, ring_number, owner_name, coalesce(rank, 1), rank IS NULL, to_timestamp(arrival_ms / 1000),
      distance_m, speed_mpm, is_speed_published
    FROM ${ROW_SOURCE}`;
  return writeBatches(transaction, sql, raceId, rows);
}

/** Updates by ring, so each row keeps its id and its claim. */
export function updateResultRows(
  transaction: Database,
  raceId: string,
  rows: ResultRow[],
): Promise<void> {
  const sql = `
    UPDATE result_entries
    SET owner_name = source.owner_name, rank = coalesce(source.rank, result_entries.rank),
      is_provisional = source.rank IS NULL, arrival_at = to_timestamp(source.arrival_ms / 1000),
      distance_m = source.distance_m, speed_mpm = source.speed_mpm,
      is_speed_published = source.is_speed_published
    FROM ${ROW_SOURCE}
    WHERE race_id = $1 AND ring_key = replace(source.ring_number, '-', '')`;
  return writeBatches(transaction, sql, raceId, rows);
}

export async function deleteResultRows(
  transaction: Database,
  raceId: string,
  ringKeys: string[],
): Promise<void> {
  if (ringKeys.length > 0) {
    await transaction.query(
      'DELETE FROM result_entries WHERE race_id = $1 AND ring_key = ANY ($2)',
      [raceId, ringKeys],
    );
  }
}
