export const API_PORT = process.env.E2E_API_PORT ?? '4400';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '7400';
export const API_URL = `http://127.0.0.1:${API_PORT}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432',
);
databaseUrl.pathname = `loftline_temporary_${API_PORT}`;

/** The database that the development server creates when it runs with --temporary. */
export const TEMPORARY_DATABASE_URL = databaseUrl.href;
