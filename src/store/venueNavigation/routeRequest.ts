import type {PositionFix} from '../../platform/location';
import {getDrivingRoute, type DrivingRoute} from '../../services/api/generated';
import {getProblem} from '../../services/api/problem';
import {getLanguage} from '../../services/translations';
import type {GeoPoint} from '../../utils/greatCircle';

type RouteResult = {route: DrivingRoute} | {failure: 'noRoute' | 'unavailable'};

function formatPointParameter({lat, lng}: GeoPoint): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Bypasses the query cache, which would store the user's position on the phone. */
export async function fetchRoute(
  fix: PositionFix,
  destination: GeoPoint,
  signal: AbortSignal,
): Promise<RouteResult> {
  try {
    const {data: route} = await getDrivingRoute({
      query: {
        from: formatPointParameter(fix),
        to: formatPointParameter(destination),
        headingDeg: fix.headingDeg,
        language: getLanguage(),
      },
      signal,
    });
    return {route};
  } catch (error) {
    return {
      failure:
        getProblem(error)?.code === 'noRoute' ? 'noRoute' : 'unavailable',
    };
  }
}
