import type {OsrmStep} from '../../clients/routingClient.js';
import type {Language} from '../../http/schemas.js';
import type {GeoPoint} from '../geometry/greatCircle.js';
import {describeStep} from './instructions.js';
import type {DrivingRoute, RouteStep} from './schemas.js';

function computeRoundedSum(values: number[]): number {
  return Math.round(values.reduce((sum, value) => sum + value, 0));
}

/** Joins the geometries of `osrmSteps` into one line and describes each maneuver in `language`. */
export function createDrivingRoute(
  osrmSteps: OsrmStep[],
  language: Language,
): DrivingRoute {
  const points: GeoPoint[] = [];
  const steps: RouteStep[] = [];
  for (const step of osrmSteps) {
    steps.push({
      ...describeStep(step, language),
      // A step starts at the point where the previous one ends.
      pointIndex: Math.max(0, points.length - 1),
      distanceM: Math.round(step.distance),
      durationS: Math.round(step.duration),
    });
    for (const [lng, lat] of step.geometry.coordinates) {
      const lastPoint = points.at(-1);
      if (lastPoint?.lat !== lat || lastPoint.lng !== lng) {
        points.push({lat, lng});
      }
    }
  }
  return {
    points,
    distanceM: computeRoundedSum(osrmSteps.map(step => step.distance)),
    etaS: computeRoundedSum(osrmSteps.map(step => step.duration)),
    steps,
  };
}
