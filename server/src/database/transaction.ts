import type pg from 'pg';
import type {Database} from './pool.js';

/** Commits when `callback` resolves and rolls back when it rejects. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  callback: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A client that cannot roll back has lost its connection and must leave the pool.
    await client.query('ROLLBACK').then(
      () => client.release(),
      () => client.release(true),
    );
    throw error;
  }
}
