import {ProblemError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {createDrivingRoute} from './drivingRoute.js';
import {drivingRouteSchema, routeQuerySchema} from './schemas.js';

const getDrivingRouteRoute = defineRoute({
  method: 'get',
  path: '/route',
  operationId: 'getDrivingRoute',
  summary: 'Get a driving route with turn instructions',
  access: 'public',
  query: routeQuerySchema,
  response: drivingRouteSchema,
  problems: {
    404: 'No road joins the two points (code noRoute).',
    429: 'The client requested too many routes.',
    503: 'The routing service failed (code routingUnavailable).',
  },
  async handler(
    {query: {language, ...routeRequest}, request},
    {routingClient, logger, consumeRateLimit},
  ) {
    await consumeRateLimit('routeByClient', request.ip ?? '');
    const steps = await routingClient
      .fetchSteps(routeRequest)
      .catch((error: unknown) => {
        logger.warn({error}, 'routing request failed');
        throw new ProblemError(
          503,
          'routingUnavailable',
          'routing service did not return a route',
        );
      });
    if (!steps) {
      throw new ProblemError(
        404,
        'noRoute',
        'no road connects the points in parameters from and to',
      );
    }
    return createDrivingRoute(steps, language);
  },
});

export const routingRoutes = [getDrivingRouteRoute];
