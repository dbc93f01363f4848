import {degreesToRadians} from '@turf/helpers';
import {useMemo, useState} from 'react';
import type {MapViewport} from '../../components/map/SatelliteMap';
import {getUpcomingSteps} from '../../store/venueNavigation/guidance';
import {getStatus} from '../../store/venueNavigation/navigationRules';
import type {NavigationSession} from '../../store/venueNavigation/navigationSession';
import type {GeoPoint} from '../../utils/greatCircle';
import {unprojectPoint, type Padding} from '../../utils/mapProjection';
import {getVehiclePose} from './vehiclePose';

const STREET_ZOOM = 16;
const HIGHWAY_ZOOM = 14.5;
const MAX_STREET_ZOOM_DISTANCE_M = 2000;

interface NavigationViewport {
  viewport: MapViewport;
  isFollowing: boolean;
  showWholeRoute: () => void;
  startFollowing: () => void;
  stopFollowing: () => void;
}

function getRemainingPoints({
  guidance,
  fix,
  venue,
}: NavigationSession): GeoPoint[] {
  const routePoints =
    guidance?.points.slice(guidance.position.segment.index + 1) ?? [];
  return [fix ?? venue, ...routePoints, venue];
}

/** Returns a view that faces the direction of travel, with the vehicle `vehicleOffset` points below its centre. */
function createFollowingViewport(
  session: NavigationSession,
  padding: Padding,
  vehicleOffset: number,
): MapViewport {
  const {guidance} = session;
  const pose = getVehiclePose(session);
  const status = getStatus(session);
  if (!guidance || !pose || status === 'pastRouteEnd') {
    return {fitPoints: getRemainingPoints(session), padding};
  }
  const isSeekingRoute = status === 'joiningRoute' || status === 'offRoute';
  if (isSeekingRoute || pose.headingDeg === undefined) {
    return {fitPoints: [pose.point, guidance.position.point], padding};
  }
  const maneuverDistanceM =
    (getUpcomingSteps(guidance)[0]?.offsetM ?? 0) - guidance.position.offsetM;
  const zoom =
    maneuverDistanceM > MAX_STREET_ZOOM_DISTANCE_M ? HIGHWAY_ZOOM : STREET_ZOOM;
  const headingRad = degreesToRadians(pose.headingDeg);
  const center = unprojectPoint(
    {
      x: Math.sin(headingRad) * vehicleOffset,
      y: -Math.cos(headingRad) * vehicleOffset,
    },
    {center: pose.point, zoom},
    {width: 0, height: 0},
  );
  return {center, zoom, headingDeg: pose.headingDeg};
}

/** The map follows the vehicle until the user pans it or asks for the whole route. Memoize `padding`. */
export function useNavigationViewport(
  session: NavigationSession,
  padding: Padding,
  vehicleOffset: number,
): NavigationViewport {
  const [fixedViewport, setFixedViewport] = useState<MapViewport>();
  const followingViewport = useMemo(
    () => createFollowingViewport(session, padding, vehicleOffset),
    [session, padding, vehicleOffset],
  );
  const viewport = fixedViewport ?? followingViewport;
  return {
    viewport,
    isFollowing: fixedViewport === undefined,
    showWholeRoute: () =>
      setFixedViewport({fitPoints: getRemainingPoints(session), padding}),
    startFollowing: () => setFixedViewport(undefined),
    // The map moves only for a new viewport, so keeping the current one leaves the user's gesture in place.
    stopFollowing: () => setFixedViewport(current => current ?? viewport),
  };
}
