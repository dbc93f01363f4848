import type {DrivingRoute, RouteStep} from '../../services/api/generated';
import type {GeoPoint} from '../../utils/greatCircle';
import {
  createSegments,
  getPathPosition,
  type PathPosition,
  type PathSegment,
} from '../../utils/routePath';

export interface GuidanceStep extends RouteStep {
  /** The distance along the route to the maneuver. */
  offsetM: number;
}

/** A route and the user's position on it. */
export interface Guidance {
  points: GeoPoint[];
  segments: PathSegment[];
  steps: GuidanceStep[];
  lengthM: number;
  /** Where the user was when the route arrived, which can be away from any road. */
  origin: GeoPoint;
  /** The latest fix that matched the route. */
  position: PathPosition;
}

export function createGuidance(
  {points, steps}: DrivingRoute,
  origin: GeoPoint,
): Guidance {
  const segments = createSegments(points);
  return {
    points,
    segments,
    steps: steps.map(step => ({
      ...step,
      offsetM: segments[step.pointIndex]?.offsetM ?? 0,
    })),
    lengthM: segments.at(-1)?.offsetM ?? 0,
    origin,
    position: getPathPosition(segments, 0),
  };
}

/** Returns the maneuvers ahead, nearest first. */
export function getUpcomingSteps({steps, position}: Guidance): GuidanceStep[] {
  return steps.filter(step => step.offsetM > position.offsetM);
}

export function computeRemainingM({lengthM, position}: Guidance): number {
  return lengthM - position.offsetM;
}

export function computeRemainingMs({steps, position}: Guidance): number {
  return steps.reduce((totalMs, step, index) => {
    const endOffsetM = steps[index + 1]?.offsetM ?? step.offsetM;
    const remainingM = endOffsetM - Math.max(step.offsetM, position.offsetM);
    const fraction =
      remainingM > 0 ? remainingM / (endOffsetM - step.offsetM) : 0;
    return totalMs + fraction * step.durationS * 1000;
  }, 0);
}
