import type {
  LocationFailure,
  PositionFix,
  PositionResult,
} from '../../platform/location';
import type {DrivingRoute, Organizer} from '../../services/api/generated';
import {computeDistanceM, type GeoPoint} from '../../utils/greatCircle';
import {matchToPath} from '../../utils/routePath';
import {createGuidance, type Guidance} from './guidance';

/** A less accurate fix, such as one from a cell tower, can start a route but decides nothing else. */
export const MAX_RELIABLE_ACCURACY_M = 100;
export const OFF_ROUTE_FIX_COUNT = 3;
// A fix's accuracy is added to both of these.
const ROUTE_TOLERANCE_M = 40;
const STATIONARY_RADIUS_M = 60;

export type Venue = Pick<
  Organizer,
  'id' | 'name' | 'addressText' | 'city' | 'lat' | 'lng'
>;

export interface NavigationSession {
  venue: Venue;
  startedAtMs: number;
  /** The clock's time at the latest update. */
  nowMs: number;

  isBackgroundAllowed: boolean;
  isForeground: boolean;
  isOnline: boolean;

  fix?: PositionFix;
  locationFailure?: LocationFailure;
  /** The centre of the area that the user has not left since `movedAtMs`. */
  stationaryCenter?: GeoPoint;
  movedAtMs: number;

  guidance?: Guidance;
  /** The number of consecutive fixes that did not match the route. */
  unmatchedFixCount: number;
  isRoutePending: boolean;
  lastRouteResponse?: {isFailure: boolean; timeMs: number};
}

export type SessionUpdate = Partial<NavigationSession>;

export function createSession(
  venue: Venue,
  nowMs: number,
  isBackgroundAllowed: boolean,
): NavigationSession {
  return {
    venue,
    startedAtMs: nowMs,
    nowMs,
    isBackgroundAllowed,
    isForeground: true,
    isOnline: true,
    movedAtMs: nowMs,
    unmatchedFixCount: 0,
    isRoutePending: false,
  };
}

function trackMovement(
  {stationaryCenter, nowMs}: NavigationSession,
  fix: PositionFix,
): SessionUpdate {
  const hasMoved =
    !stationaryCenter ||
    computeDistanceM(stationaryCenter, fix) >
      STATIONARY_RADIUS_M + fix.accuracyM;
  return hasMoved ? {stationaryCenter: fix, movedAtMs: nowMs} : {};
}

/** Returns undefined when `fix` is not on the route. */
function advanceGuidance(
  guidance: Guidance,
  fix: PositionFix,
): SessionUpdate | undefined {
  const position = matchToPath(
    guidance.segments,
    guidance.position,
    fix,
    ROUTE_TOLERANCE_M + fix.accuracyM,
  );
  return position && {guidance: {...guidance, position}, unmatchedFixCount: 0};
}

export function applyPosition(
  session: NavigationSession,
  result: PositionResult,
): SessionUpdate {
  if ('failure' in result) {
    return {locationFailure: result.failure};
  }
  const {fix} = result;
  const {guidance, unmatchedFixCount} = session;
  if (!guidance) {
    return {fix, locationFailure: undefined, ...trackMovement(session, fix)};
  }
  if (fix.accuracyM > MAX_RELIABLE_ACCURACY_M) {
    return {locationFailure: 'unavailable'};
  }
  return {
    fix,
    locationFailure: undefined,
    ...trackMovement(session, fix),
    ...(advanceGuidance(guidance, fix) ?? {
      unmatchedFixCount: unmatchedFixCount + 1,
    }),
  };
}

export function applyRoute(
  route: DrivingRoute,
  fix: PositionFix,
): SessionUpdate {
  const guidance = createGuidance(route, fix);
  return (
    advanceGuidance(guidance, fix) ?? {
      guidance,
      unmatchedFixCount: OFF_ROUTE_FIX_COUNT,
    }
  );
}
