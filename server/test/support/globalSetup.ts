import {randomBytes} from 'node:crypto';
import type {TestProject} from 'vitest/node';
import {
  createDatabaseIfAbsent,
  createDatabaseUrl,
  dropDatabase,
} from '../../dev/database.js';
import {applyMigrations} from '../../src/database/migrations.js';
import {createLogger} from '../../src/logger.js';

declare module 'vitest' {
  export interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file copies. */
export async function setup(project: TestProject) {
  const databaseName = `loftline_template_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfAbsent(databaseName);
  await applyMigrations(
    createDatabaseUrl(databaseName),
    createLogger('silent'),
  );
  project.provide('templateDatabaseName', databaseName);
  return () => dropDatabase(databaseName);
}
