import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@localhost:5432/loftline_dev';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of another database on the server of DATABASE_URL. */
export function createDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_DATABASE_URL);
  url.pathname = encodeURIComponent(databaseName);
  return url.href;
}

export class DatabaseUnreachableError extends Error {}

async function runMaintenanceQuery(
  text: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: createDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || String(code)}). Start it, or set DATABASE_URL.`,
    );
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfAbsent(
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const {rowCount} = await runMaintenanceQuery(
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [databaseName],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)}
       ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
    );
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
