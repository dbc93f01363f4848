import {createNotFoundError} from '../http/problem.js';
import type {Database} from './pool.js';

type OwnedTableName = 'pigeons' | 'saved_lines' | 'training_releases';

/** An absent row is not an error, so a queued deletion can be sent twice. Another user's row gives a 404 problem. */
export async function deleteOwnedRow(
  database: Database,
  tableName: OwnedTableName,
  userId: string,
  id: string,
): Promise<void> {
  const {rowCount} = await database.query(
    `WITH deletion AS (DELETE FROM ${tableName} WHERE id = $1 AND user_id = $2)
     SELECT 1 FROM ${tableName} WHERE id = $1 AND user_id <> $2`,
    [id, userId],
  );
  if (rowCount !== 0) {
    throw createNotFoundError(`${tableName} row`, id);
  }
}
