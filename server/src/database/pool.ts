import pg from 'pg';
import type {Logger} from 'pino';

/** The pool, or a client inside a transaction. */
export type Database = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 5000;

const {INT8, TIMESTAMPTZ} = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (
  text: string,
) => Date;

// Rows use the API's representations: count(*) is a number and a timestamp is an ISO 8601 string.
const typeOverrides = new pg.TypeOverrides();
typeOverrides.setTypeParser(INT8, Number);
typeOverrides.setTypeParser(TIMESTAMPTZ, text =>
  parseTimestamp(text).toISOString(),
);

export function createPool(
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount = 10,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    max: maxConnectionCount,
    // Statements that a transaction starts together share one round trip, and still execute in order.
    pipeline: true,
    types: typeOverrides,
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({reason: error.message}, 'database connection lost');
  };
  // An unhandled 'error' event exits the process, and the pool's event covers idle clients only.
  pool.on('error', logConnectionError);
  pool.on('connect', client => {
    client.on('error', logConnectionError);
    // After a cost overestimate, compiling a query takes far longer than executing it.
    client.query('SET jit = off').catch(logConnectionError);
  });
  return pool;
}
