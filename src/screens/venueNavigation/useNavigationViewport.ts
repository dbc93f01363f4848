import {useMemo, useState} from 'react';
import {MAP_PANEL_OVERLAP} from '../../components/map/MapPanel';
import type {MapViewport} from '../../components/map/SatelliteMap';
import {getUpcomingSteps} from '../../store/venueNavigation/guidance';
import {getStatus} from '../../store/venueNavigation/navigationRules';
import type {NavigationSession} from '../../store/venueNavigation/navigationSession';
import type {GeoPoint} from '../../utils/greatCircle';
import {
  unprojectPoint,
  type MapCamera,
  type Padding,
} from '../../utils/mapProjection';
import {getVehiclePose} from './vehiclePose';

const STREET_ZOOM = 16;
const HIGHWAY_ZOOM = 14.5;
const MAX_STREET_ZOOM_DISTANCE_M = 2000;
/** From the vehicle to the map's bottom edge. */
const VEHICLE_BOTTOM_DISTANCE = MAP_PANEL_OVERLAP + 76;
/** With less height than this ahead of the vehicle, the map zooms out to show the same length of road. */
const FULL_ZOOM_HEIGHT = 260;
const MIN_SCALE = 0.25;

interface MapLayout {
  height: number;
  /** The bottom edge of the maneuver card. */
  contentTop: number;
}

interface NavigationViewport {
  viewport: MapViewport;
  isFollowing: boolean;
  showWholeRoute: () => void;
  startFollowing: () => void;
  stopFollowing: () => void;
}

function getPadding({contentTop}: MapLayout): Padding {
  return {
    top: contentTop + 56,
    right: 84,
    bottom: MAP_PANEL_OVERLAP + 48,
    left: 84,
  };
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

/** Returns a camera that faces `headingDeg`, with `point` near the bottom of the map. */
function createDrivingCamera(
  point: GeoPoint,
  headingDeg: number,
  fullZoom: number,
  {height, contentTop}: MapLayout,
): MapCamera {
  const vehicleY = height - VEHICLE_BOTTOM_DISTANCE;
  const scale = Math.min(1, (vehicleY - contentTop) / FULL_ZOOM_HEIGHT);
  const zoom = fullZoom + Math.log2(Math.max(MIN_SCALE, scale));
  const center = unprojectPoint(
    {x: 0, y: VEHICLE_BOTTOM_DISTANCE},
    {center: point, zoom, headingDeg},
    {width: 0, height},
  );
  return {center, zoom, headingDeg};
}

function createFollowingViewport(
  session: NavigationSession,
  layout: MapLayout,
): MapViewport {
  const padding = getPadding(layout);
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
  return createDrivingCamera(pose.point, pose.headingDeg, zoom, layout);
}

/** The map follows the vehicle until the user pans it or asks for the whole route. Memoize `layout`. */
export function useNavigationViewport(
  session: NavigationSession,
  layout: MapLayout,
): NavigationViewport {
  const [fixedViewport, setFixedViewport] = useState<MapViewport>();
  const followingViewport = useMemo(
    () => createFollowingViewport(session, layout),
    [session, layout],
  );
  const viewport = fixedViewport ?? followingViewport;
  return {
    viewport,
    isFollowing: fixedViewport === undefined,
    showWholeRoute: () =>
      setFixedViewport({
        fitPoints: getRemainingPoints(session),
        padding: getPadding(layout),
      }),
    startFollowing: () => setFixedViewport(undefined),
    // The map moves only for a new viewport, so keeping the current one leaves the user's gesture in place.
    stopFollowing: () => setFixedViewport(current => current ?? viewport),
  };
}
