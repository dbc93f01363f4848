import type {Database} from '../../database/pool.js';
import {getOnlyRow} from '../../database/rows.js';

/** Selects the slowest provisional row of race $1 that is faster than $2. */
const ANCHOR_QUERY = `
  SELECT rank, speed_mpm FROM result_entries
  WHERE race_id = $1 AND is_provisional AND speed_mpm > $2
  ORDER BY speed_mpm LIMIT 1`;

/** The rank before that of `anchor`; without an anchor, the last given rank of race $1. */
const PRECEDING_RANK = `coalesce(
  (SELECT rank - 1 FROM anchor),
  (SELECT max(rank) FROM result_entries WHERE race_id = $1 AND NOT is_provisional),
  0
)`;

/**
 * Ranks the provisional rows by speed after the last given rank; equal speeds share a rank.
 * Returns the ring keys whose rank changed. The caller holds the race's lock.
 *
 * Rows faster than `maxChangedSpeedMpm` must already have their rank. Ranking then resumes at the slowest
 * of them, so the usual arrival, slower than all before it, reads two rows instead of the whole race.
 */
export async function rankProvisionalResults(
  transaction: Database,
  raceId: string,
  maxChangedSpeedMpm = Infinity,
): Promise<string[]> {
  const {rows} = await transaction.query<{ringKey: string}>(
    `WITH anchor AS (${ANCHOR_QUERY}), ranked AS MATERIALIZED (
       SELECT id, rank AS old_rank, rank() OVER (ORDER BY speed_mpm DESC) + ${PRECEDING_RANK} AS new_rank
       FROM result_entries
       WHERE race_id = $1 AND is_provisional
         AND speed_mpm <= coalesce((SELECT speed_mpm FROM anchor), 'Infinity')
     )
     UPDATE result_entries SET rank = ranked.new_rank
     FROM ranked
     WHERE result_entries.id = ranked.id
       AND result_entries.id = ANY (ARRAY(SELECT id FROM ranked WHERE old_rank <> new_rank))
     RETURNING ring_key AS "ringKey"`,
    [raceId, maxChangedSpeedMpm],
  );
  return rows.map(row => row.ringKey);
}

/** Returns the rank that a new provisional row with `speedMpm` would get. */
export async function predictProvisionalRank(
  database: Database,
  raceId: string,
  speedMpm: number,
): Promise<number> {
  const result = await database.query<{rank: number}>(
    `WITH anchor AS (${ANCHOR_QUERY})
     SELECT ${PRECEDING_RANK} + count(*) + 1 AS rank
     FROM result_entries
     WHERE race_id = $1 AND is_provisional AND speed_mpm = (SELECT speed_mpm FROM anchor)`,
    [raceId, speedMpm],
  );
  return getOnlyRow(result).rank;
}
