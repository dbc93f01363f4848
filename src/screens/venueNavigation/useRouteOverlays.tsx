import {useMemo} from 'react';
import {LoftPin} from '../../components/map/mapPins';
import {PALETTES} from '../../constants/colors';
import type {MapMarker, MapPolyline} from '../../platform/views';
import {
  getUpcomingSteps,
  type Guidance,
  type GuidanceStep,
} from '../../store/venueNavigation/guidance';
import type {NavigationSession} from '../../store/venueNavigation/navigationSession';
import {describeGuidance} from '../../store/venueNavigation/navigationText';
import {getPathPosition, slicePath} from '../../utils/routePath';
import {ArrowHead, RoadLabel, VehiclePin} from './components/routePins';
import {getVehiclePose} from './vehiclePose';

const ARROW_HALF_LENGTH_M = 60;
const TRAIL_LENGTH_M = 2000;
const COLORS = PALETTES.dark;

interface MapOverlays {
  polylines: MapPolyline[];
  markers: MapMarker[];
}

function createTrailPolyline({segments, position}: Guidance): MapPolyline {
  const start = getPathPosition(segments, position.offsetM - TRAIL_LENGTH_M);
  return {
    id: 'trail',
    points: slicePath(segments, start, position),
    color: COLORS.onOverlaySecondary,
    width: 9,
  };
}

/** Draws the route ahead in two parts, so that only the part up to the next maneuver changes with each fix. */
function useRoutePolylines(guidance: Guidance | undefined): MapPolyline[] {
  const routePoints = guidance?.points;
  const maneuverIndex = guidance && getUpcomingSteps(guidance)[0]?.pointIndex;
  const pointsAfterManeuver = useMemo(
    () => routePoints?.slice(maneuverIndex) ?? [],
    [routePoints, maneuverIndex],
  );
  if (!guidance || maneuverIndex === undefined) {
    return [];
  }
  const {segment, point} = guidance.position;
  const pointsToManeuver = [
    point,
    ...guidance.points.slice(segment.index + 1, maneuverIndex + 1),
  ];
  const outline = {color: COLORS.onOverlay, width: 13};
  const fill = {color: COLORS.loftMarker, width: 9};
  return [
    createTrailPolyline(guidance),
    {id: 'route-outline', points: pointsAfterManeuver, ...outline},
    {id: 'step-outline', points: pointsToManeuver, ...outline},
    {id: 'route', points: pointsAfterManeuver, ...fill},
    {id: 'step', points: pointsToManeuver, ...fill},
  ];
}

function createManeuverOverlays(
  {segments}: Guidance,
  {offsetM, roadName, maneuver}: GuidanceStep,
): MapOverlays {
  const arrowStart = getPathPosition(segments, offsetM - ARROW_HALF_LENGTH_M);
  const arrowEnd = getPathPosition(segments, offsetM + ARROW_HALF_LENGTH_M);
  const points = slicePath(segments, arrowStart, arrowEnd);
  const markers: MapMarker[] = [
    {
      id: 'arrow-head',
      point: arrowEnd.point,
      rotationDeg: arrowEnd.segment.bearingDeg,
      content: <ArrowHead />,
    },
  ];
  if (roadName !== '') {
    markers.push({
      id: `road-${roadName}`,
      point: getPathPosition(segments, offsetM).point,
      // The label lies on the side away from the turn.
      anchor: {x: /left/i.test(maneuver) ? 0 : 1, y: 1},
      content: <RoadLabel name={roadName} />,
    });
  }
  return {
    markers,
    polylines: [
      {id: 'arrow-outline', points, color: COLORS.onPrimary, width: 12},
      {id: 'arrow', points, color: COLORS.primary, width: 7},
    ],
  };
}

function createPins(session: NavigationSession): MapMarker[] {
  const {venue} = session;
  const pose = getVehiclePose(session);
  const pins: MapMarker[] = [
    {
      id: 'venue',
      point: venue,
      content: <LoftPin />,
      accessibilityLabel: venue.name,
    },
  ];
  if (pose) {
    const hasHeading = pose.headingDeg !== undefined;
    pins.push({
      id: hasHeading ? 'vehicle' : 'vehicle-without-heading',
      point: pose.point,
      rotationDeg: pose.headingDeg,
      content: <VehiclePin hasHeading={hasHeading} />,
    });
  }
  return pins;
}

/** The arrow at the next turn is drawn only while `isFollowing`, because it needs a street-level zoom. */
export function useRouteOverlays(
  session: NavigationSession,
  isFollowing: boolean,
): MapOverlays {
  const {guidance} = session;
  const polylines = useRoutePolylines(guidance);
  const markers = createPins(session);
  const {nextStep} = describeGuidance(session);
  if (
    !isFollowing ||
    !guidance ||
    !nextStep ||
    nextStep.maneuver === 'arrive'
  ) {
    return {polylines, markers};
  }
  const maneuverOverlays = createManeuverOverlays(guidance, nextStep);
  return {
    polylines: [...polylines, ...maneuverOverlays.polylines],
    markers: [...maneuverOverlays.markers, ...markers],
  };
}
