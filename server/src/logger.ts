import pg from 'pg';
import {
  pino,
  type DestinationStream,
  type LevelWithSilent,
  type Logger,
} from 'pino';

/** Omits every property that can quote user data, such as a PostgreSQL error's message and detail. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return {type: typeof error};
  }
  const stackFrames = error.stack
    ?.split('\n')
    .filter(line => line.startsWith('    at '));
  if (error instanceof pg.DatabaseError) {
    const {code, routine, table, constraint} = error;
    // Class 42 covers errors in the SQL text, whose messages name only schema objects.
    const message = code?.startsWith('42') ? error.message : undefined;
    return {
      type: 'DatabaseError',
      code,
      message,
      routine,
      table,
      constraint,
      stackFrames,
    };
  }
  return {type: error.name, message: error.message, stackFrames};
}

/** Log an exception under the key `error` so that it passes through `serializeError`. */
export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): Logger {
  return pino({level, serializers: {error: serializeError}}, destination);
}
