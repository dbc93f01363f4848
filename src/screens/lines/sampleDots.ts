import {
  computeDistanceM,
  type GeoLine,
  type GeoPoint,
} from '../../utils/greatCircle';
import {interpolateLine} from '../../utils/lineGeometry';

const SAMPLE_INTERVAL_M = 50_000;
const MIN_END_GAP_M = 1000;
const MAX_SEGMENT_COUNT = 19;

/** Previews the inner points at which the server samples the weather, so that drawing needs no request. */
export function listSampleDots(line: GeoLine): GeoPoint[] {
  const distanceM = computeDistanceM(line.start, line.end);
  const intervalM = Math.max(SAMPLE_INTERVAL_M, distanceM / MAX_SEGMENT_COUNT);
  const points: GeoPoint[] = [];
  for (
    let offsetM = intervalM;
    offsetM < distanceM - MIN_END_GAP_M;
    offsetM += intervalM
  ) {
    points.push(interpolateLine(line, offsetM / distanceM));
  }
  return points;
}
