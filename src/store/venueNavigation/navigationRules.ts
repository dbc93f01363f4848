import {computeDistanceM} from '../../utils/greatCircle';
import {computeRemainingM, type Guidance} from './guidance';
import {
  MAX_RELIABLE_ACCURACY_M,
  OFF_ROUTE_FIX_COUNT,
  type NavigationSession,
} from './navigationSession';

export const SESSION_TIMEOUT_MS = 3 * 3_600_000;
const STATIONARY_TIMEOUT_MS = 15 * 60_000;
const ROUTE_REQUEST_INTERVAL_MS = 10_000;
const ARRIVAL_RADIUS_M = 50;
const ROUTE_END_RADIUS_M = 20;
/** A venue's point can lie inside its grounds, so a route that ends this close ends at its entrance. */
const MAX_ENTRANCE_DISTANCE_M = 300;
/** Within this distance of either end of a route, a new request would return the same roads. */
const REROUTE_MARGIN_M = 100;

export type NavigationEnding =
  'stopped' | 'arrived' | 'timedOut' | 'noRoute' | 'interrupted';

export type NavigationStatus =
  | 'paused'
  | 'locationOff'
  | 'locating'
  | 'routing'
  | 'routeUnavailable'
  | 'joiningRoute'
  | 'guiding'
  | 'rerouting'
  | 'offRoute'
  | 'pastRouteEnd';

/** Without the background permission, location must stop while the app is off the screen. */
export function isPaused(session: NavigationSession): boolean {
  return !session.isForeground && !session.isBackgroundAllowed;
}

export function isStationary(session: NavigationSession): boolean {
  return (
    !isPaused(session) &&
    session.nowMs - session.movedAtMs >= STATIONARY_TIMEOUT_MS
  );
}

function isAtRouteEnd(guidance: Guidance): boolean {
  return computeRemainingM(guidance) <= ROUTE_END_RADIUS_M;
}

function isPastRouteEnd({guidance, fix, venue}: NavigationSession): boolean {
  if (!guidance || !fix || !isAtRouteEnd(guidance)) {
    return false;
  }
  const routeEndDistanceM = computeDistanceM(guidance.position.point, venue);
  return computeDistanceM(fix, venue) <= routeEndDistanceM + REROUTE_MARGIN_M;
}

function isAtEntrance({
  guidance,
  unmatchedFixCount,
  venue,
}: NavigationSession): boolean {
  return (
    guidance !== undefined &&
    unmatchedFixCount === 0 &&
    isAtRouteEnd(guidance) &&
    computeDistanceM(guidance.position.point, venue) <= MAX_ENTRANCE_DISTANCE_M
  );
}

function hasArrived(session: NavigationSession): boolean {
  const {fix, venue} = session;
  if (!fix || fix.accuracyM > MAX_RELIABLE_ACCURACY_M) {
    return false;
  }
  return (
    computeDistanceM(fix, venue) <= ARRIVAL_RADIUS_M || isAtEntrance(session)
  );
}

export function findEnding(
  session: NavigationSession,
): NavigationEnding | undefined {
  if (hasArrived(session)) {
    return 'arrived';
  }
  return session.nowMs - session.startedAtMs >= SESSION_TIMEOUT_MS
    ? 'timedOut'
    : undefined;
}

export function getStatus(session: NavigationSession): NavigationStatus {
  const {fix, guidance, locationFailure, lastRouteResponse} = session;
  const isRoutingAvailable = session.isOnline && !lastRouteResponse?.isFailure;
  if (isPaused(session)) {
    return 'paused';
  }
  if (locationFailure && locationFailure !== 'unavailable') {
    return 'locationOff';
  }
  if (!fix || locationFailure) {
    return 'locating';
  }
  if (!guidance) {
    return isRoutingAvailable ? 'routing' : 'routeUnavailable';
  }
  if (isPastRouteEnd(session)) {
    return 'pastRouteEnd';
  }
  if (session.unmatchedFixCount < OFF_ROUTE_FIX_COUNT) {
    return 'guiding';
  }
  if (computeDistanceM(fix, guidance.origin) <= REROUTE_MARGIN_M) {
    return 'joiningRoute';
  }
  return isRoutingAvailable ? 'rerouting' : 'offRoute';
}

const STATUSES_WITHOUT_USABLE_ROUTE: NavigationStatus[] = [
  'routing',
  'routeUnavailable',
  'rerouting',
  'offRoute',
];

export function shouldRequestRoute(session: NavigationSession): boolean {
  const {lastRouteResponse, nowMs} = session;
  const isThrottled =
    lastRouteResponse !== undefined &&
    nowMs - lastRouteResponse.timeMs < ROUTE_REQUEST_INTERVAL_MS;
  return (
    session.isOnline &&
    !session.isRoutePending &&
    !isThrottled &&
    STATUSES_WITHOUT_USABLE_ROUTE.includes(getStatus(session))
  );
}
