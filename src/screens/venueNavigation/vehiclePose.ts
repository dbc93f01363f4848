import type {NavigationSession} from '../../store/venueNavigation/navigationSession';
import type {GeoPoint} from '../../utils/greatCircle';

interface VehiclePose {
  point: GeoPoint;
  headingDeg: number | undefined;
}

/** Returns where to draw the vehicle: snapped to the route while its fixes match, and at the fix otherwise. */
export function getVehiclePose({
  guidance,
  fix,
  unmatchedFixCount,
}: NavigationSession): VehiclePose | undefined {
  if (guidance && unmatchedFixCount === 0) {
    const {point, segment} = guidance.position;
    return {point, headingDeg: segment.bearingDeg};
  }
  return fix && {point: fix, headingDeg: fix.headingDeg};
}
