import compression from 'compression';
import {json, Router, type RequestHandler} from 'express';
import type {AppContext} from '../context.js';
import {authorizeRequest} from '../modules/auth/access.js';
import type {Route} from './route.js';
import {parseInput} from './validation.js';

function createRequestHandler(
  route: Route,
  context: AppContext,
): RequestHandler {
  return async (request, response) => {
    // A handler whose response is public replaces this header.
    response.setHeader('Cache-Control', 'no-store');
    const caller = await authorizeRequest(
      context.database,
      request,
      route.access,
    );
    if (caller && route.method !== 'get') {
      await context.consumeRateLimit(
        route.access === 'organizer' ? 'organizerWrite' : 'userWrite',
        caller.id,
      );
    }
    const output = await route.handler(
      {
        caller,
        params: route.params && parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, request.query),
        body: route.body && parseInput(route.body, request.body),
        request,
        response,
      },
      context,
    );
    if (!route.response) {
      response.status(204).end();
      return;
    }
    response
      .status(route.status ?? 200)
      .type(route.contentType ?? 'application/json')
      .send(output);
  };
}

/** Middleware costs time even when it has nothing to do, so a route gets only what it needs. */
function createMiddleware(route: Route): RequestHandler[] {
  const middleware: RequestHandler[] = [];
  if (!route.isPrecompressed) {
    middleware.push(compression());
  }
  if (route.body) {
    middleware.push(json({limit: '1mb'}));
  }
  return middleware;
}

export function createRouter(routes: Route[], context: AppContext): Router {
  const router = Router();
  for (const route of routes) {
    router[route.method](
      route.path,
      ...createMiddleware(route),
      createRequestHandler(route, context),
    );
  }
  return router;
}
