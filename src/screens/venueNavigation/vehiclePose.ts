import {
  OFF_ROUTE_FIX_COUNT,
  type NavigationSession,
} from '../../store/venueNavigation/navigationSession';
import type {GeoPoint} from '../../utils/greatCircle';

interface VehiclePose {
  point: GeoPoint;
  headingDeg: number | undefined;
}

/** Returns where to draw the vehicle: snapped to the route until it has left it, and at the fix after that. */
export function getVehiclePose({
  guidance,
  fix,
  unmatchedFixCount,
}: NavigationSession): VehiclePose | undefined {
  if (guidance && unmatchedFixCount < OFF_ROUTE_FIX_COUNT) {
    const {point, segment} = guidance.position;
    return {point, headingDeg: segment.bearingDeg};
  }
  return fix && {point: fix, headingDeg: fix.headingDeg};
}
