import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs the route pattern, never the URL or headers, which can hold coordinates and tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('finish', () => {
      const route = request.route as {path: string} | undefined;
      logger.info(
        {
          method: request.method,
          route: route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        'request completed',
      );
    });
    next();
  };
}
