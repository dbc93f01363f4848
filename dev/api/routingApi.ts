import type {HttpHandler} from 'msw';
import type {
  DrivingRoute,
  GetDrivingRouteData,
} from '../../src/services/api/generated';
import {createProblemResponse, handleOperation} from './handler';

interface RoutingRecords {
  /** The answer to every request. Without one the answer is the problem noRoute. */
  route?: DrivingRoute;
}

export function createRoutingApi(): {
  records: RoutingRecords;
  handlers: HttpHandler[];
} {
  const records: RoutingRecords = {};
  return {
    records,
    handlers: [
      handleOperation<GetDrivingRouteData, DrivingRoute>(
        'get',
        '/route',
        () => records.route ?? createProblemResponse(404, 'noRoute'),
      ),
    ],
  };
}
