import type {Database} from '../../database/pool.js';

/**
 * Records the published rows that already have the pigeons' rings, so that a later import does not notify them.
 * The owner follows each unfinished race whose basketing list is matched for the first time.
 */
export async function recordExistingMatches(
  transaction: Database,
  pigeonIds: string[],
): Promise<void> {
  await transaction.query(
    `WITH new_matches AS (
       INSERT INTO pigeon_matches (pigeon_id, race_id, result_id)
       SELECT pigeons.id, races.id, ring_rows.result_id
       FROM pigeons
       CROSS JOIN LATERAL (
         SELECT * FROM (
           -- A locked result can be deleted before this commits, and its writer can be waiting for the pigeon.
           SELECT race_id, id AS result_id FROM result_entries WHERE ring_key = pigeons.ring_key
           FOR KEY SHARE SKIP LOCKED
         ) AS results
         UNION ALL
         SELECT race_id, NULL FROM race_entries WHERE ring_key = pigeons.ring_key
       ) AS ring_rows
       JOIN races ON races.id = ring_rows.race_id AND races.status <> 'draft'
       WHERE pigeons.id = ANY ($1)
       ON CONFLICT DO NOTHING
       RETURNING pigeon_id, race_id, result_id
     )
     INSERT INTO follows (user_id, target_type, target_id)
     SELECT DISTINCT pigeons.user_id, 'race', races.id
     FROM new_matches
     JOIN pigeons ON pigeons.id = new_matches.pigeon_id
     JOIN races ON races.id = new_matches.race_id
     WHERE new_matches.result_id IS NULL AND races.status IN ('upcoming', 'live')
     ON CONFLICT DO NOTHING`,
    [pigeonIds],
  );
}
