import path from 'node:path';
import {runner} from 'node-pg-migrate';
import type {Logger} from 'pino';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(
  databaseUrl: string,
  logger: Logger,
): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    log: message => logger.debug(message),
  });
  return migrations.map(migration => migration.name);
}
