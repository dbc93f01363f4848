import {STATUS_CODES} from 'node:http';
import type {ErrorRequestHandler} from 'express';
import type {Logger} from 'pino';
import {isConnectionError, isDeadlock} from '../database/errors.js';
import {ProblemError} from './problem.js';

const CODES_BY_CLIENT_STATUS: Record<number, string> = {
  404: 'notFound',
  413: 'requestTooLarge',
};

/** Express and its middleware mark a malformed request with a 4xx `status`. */
function isClientError(error: unknown): error is Error & {status: number} {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status < 500
  );
}

function convertToProblem(error: unknown, logger: Logger): ProblemError {
  if (error instanceof ProblemError) {
    return error;
  }
  if (isClientError(error)) {
    return new ProblemError(
      error.status,
      CODES_BY_CLIENT_STATUS[error.status] ?? 'malformedRequest',
      error.message,
    );
  }
  logger.error({error}, 'request failed');
  // 503 tells the client that the same request can succeed later.
  return isConnectionError(error) || isDeadlock(error)
    ? new ProblemError(503, 'serviceUnavailable', 'database is unavailable')
    : new ProblemError(500, 'internalError', 'unexpected server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const {status, code, message, extensions} = convertToProblem(error, logger);
    if (typeof extensions.retryAfterS === 'number') {
      response.setHeader('Retry-After', extensions.retryAfterS);
    }
    response
      .status(status)
      .setHeader('Cache-Control', 'no-store')
      .type('application/problem+json')
      .json({
        title: STATUS_CODES[status],
        status,
        code,
        detail: message,
        ...extensions,
      });
  };
}
