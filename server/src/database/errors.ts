import pg from 'pg';

const SOCKET_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
]);
// SQLSTATE: connection exception, server shutdown, too many connections.
const UNAVAILABLE_STATE_PATTERN = /^(08|57P0|53300)/;
// pg reports these failures as plain errors without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  const {code = ''} = error as NodeJS.ErrnoException;
  return (
    SOCKET_ERROR_CODES.has(code) ||
    UNAVAILABLE_STATE_PATTERN.test(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '40P01';
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}
