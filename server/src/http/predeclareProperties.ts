import type {RequestListener} from 'node:http';
import {Router, type Request, type Response} from 'express';

/**
 * Returns a listener that gives each request and response their usual properties before `app` receives them.
 *
 * An Express app replaces the prototype of both objects. A property that is added afterwards gives its object a
 * hidden class of its own, so V8's inline caches miss on every request. See docs/performance.md for the cost.
 */
export function predeclareProperties(app: RequestListener): RequestListener {
  // The router adds the routing properties, such as params and baseUrl.
  const router = Router().use((request, response) => {
    request.route = undefined;
    response.locals = {};
    response.statusCode = 200;
    response.statusMessage = '';
    app(request, response);
  });
  return (request, response) => {
    // The callback runs only for a URL that the router cannot parse, which `app` then refuses.
    router(request as Request, response as Response, () =>
      app(request, response),
    );
  };
}
