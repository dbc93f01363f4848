import {
  computeDistanceM,
  computePointAlongLine,
  type GeoLine,
  type GeoPoint,
} from '../geometry/greatCircle.js';

const SAMPLE_INTERVAL_M = 50_000;
const MIN_END_GAP_M = 1000;
const MAX_POINT_COUNT = 20;

export interface SamplePoint extends GeoPoint {
  /** From the start of the line. */
  distanceM: number;
}

function listInnerDistancesM(lineDistanceM: number): number[] {
  const segmentCount = Math.max(
    1,
    Math.ceil((lineDistanceM - MIN_END_GAP_M) / SAMPLE_INTERVAL_M),
  );
  const isCapped = segmentCount + 1 > MAX_POINT_COUNT;
  const intervalM = isCapped
    ? lineDistanceM / (MAX_POINT_COUNT - 1)
    : SAMPLE_INTERVAL_M;
  const innerPointCount = isCapped ? MAX_POINT_COUNT - 2 : segmentCount - 1;
  return Array.from({length: innerPointCount}, (_, index) =>
    Math.round((index + 1) * intervalM),
  );
}

/**
 * Returns both ends and a point every 50 km, except within 1 km of the end.
 * A line that would have more than 20 points gets 20 evenly spaced ones.
 */
export function listSamplePoints(line: GeoLine): SamplePoint[] {
  const lineDistanceM = computeDistanceM(line.start, line.end);
  return [
    {distanceM: 0, ...line.start},
    ...listInnerDistancesM(lineDistanceM).map(distanceM => ({
      distanceM,
      ...computePointAlongLine(line, distanceM),
    })),
    {distanceM: lineDistanceM, ...line.end},
  ];
}
