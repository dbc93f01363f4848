import express, {type Express} from 'express';
import type {AppContext} from './context.js';
import {createErrorHandler} from './http/errorHandler.js';
import {createNotFoundError} from './http/problem.js';
import {createRequestLogger} from './http/requestLogger.js';
import {createRouter} from './http/router.js';
import {setSecurityHeaders} from './http/securityHeaders.js';
import {routes} from './routes.js';

export function createApp(context: AppContext): Express {
  const app = express();
  app.set('trust proxy', context.trustedProxyCount);
  // A cacheable route sets its own ETag, so hashing every response body is unnecessary.
  app.disable('etag');
  app.disable('x-powered-by');
  app.use(createRequestLogger(context.logger));
  app.use(setSecurityHeaders);
  app.use(createRouter(routes, context));
  app.use(request => {
    throw createNotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
