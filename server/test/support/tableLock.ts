import type pg from 'pg';
import {expect} from 'vitest';

/** Blocks every statement on `tableName`, which pauses a request at a known point. */
export async function lockTable(pool: pg.Pool, tableName: string) {
  const client = await pool.connect();
  await client.query(`BEGIN; LOCK TABLE ${tableName}`);

  async function countBlockedStatements() {
    const {rowCount} = await pool.query(
      `SELECT 1 FROM pg_locks JOIN pg_database ON pg_database.oid = pg_locks.database
       WHERE datname = current_database() AND relation = $1::regclass AND NOT granted`,
      [tableName],
    );
    return rowCount;
  }

  return {
    async waitForBlockedStatement() {
      await expect.poll(countBlockedStatements).toBeGreaterThan(0);
    },
    async releaseLock() {
      await client.query('COMMIT');
      client.release();
    },
  };
}
