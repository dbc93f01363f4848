import type pg from 'pg';

export type ResultPageCache = object;

export function createResultPageCache(database: pg.Pool): ResultPageCache {
  return {database};
}
