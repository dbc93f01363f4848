import {
  bearingToAzimuth,
  degreesToRadians,
  earthRadius,
  radiansToDegrees,
} from '@turf/helpers';
import type {GeoPoint} from './greatCircle';

const METERS_PER_DEGREE = earthRadius * degreesToRadians(1);
const LOOKAHEAD_M = 300;
/** The weight of movement along the path against distance from it, so that jitter cannot skip a U-turn or a loop. */
const JUMP_COST_FACTOR = 0.2;
/** Past this angle a vehicle travels against the segment, as on the opposite carriageway. */
const MAX_HEADING_DIFFERENCE_DEG = 120;

export interface PathSegment {
  index: number;
  start: GeoPoint;
  end: GeoPoint;
  /** The distance along the path to `start`. */
  offsetM: number;
  lengthM: number;
  bearingDeg: number;
}

export interface PathPosition {
  point: GeoPoint;
  segment: PathSegment;
  /** The distance along the path to `point`. */
  offsetM: number;
}

type MovingPoint = GeoPoint & {headingDeg?: number};

/** A planar approximation, which is accurate over the length of a road segment. */
function computeVectorM(
  start: GeoPoint,
  end: GeoPoint,
): {east: number; north: number} {
  const lngScale = Math.cos(degreesToRadians(start.lat));
  return {
    east: (end.lng - start.lng) * lngScale * METERS_PER_DEGREE,
    north: (end.lat - start.lat) * METERS_PER_DEGREE,
  };
}

/** Returns the segment that starts at each of `points`; the last one has no length. */
export function createSegments(points: GeoPoint[]): PathSegment[] {
  let pathLengthM = 0;
  return points.map((start, index) => {
    const end = points[index + 1] ?? start;
    const {east, north} = computeVectorM(start, end);
    const segment = {
      index,
      start,
      end,
      offsetM: pathLengthM,
      lengthM: Math.hypot(east, north),
      bearingDeg: bearingToAzimuth(radiansToDegrees(Math.atan2(east, north))),
    };
    pathLengthM += segment.lengthM;
    return segment;
  });
}

/** Returns the position `distanceM` from the start of `segment`, clamped to its ends. */
function interpolateSegment(
  segment: PathSegment,
  distanceM: number,
): PathPosition {
  const {start, end, offsetM, lengthM} = segment;
  const fraction =
    lengthM === 0 ? 0 : Math.min(1, Math.max(0, distanceM / lengthM));
  return {
    segment,
    offsetM: offsetM + fraction * lengthM,
    point: {
      lat: start.lat + fraction * (end.lat - start.lat),
      lng: start.lng + fraction * (end.lng - start.lng),
    },
  };
}

/** Returns the position `offsetM` along the path, clamped to its ends. */
export function getPathPosition(
  segments: PathSegment[],
  offsetM: number,
): PathPosition {
  const clampedOffsetM = Math.min(offsetM, segments.at(-1)?.offsetM ?? 0);
  const segment = segments.find(
    candidate => candidate.offsetM + candidate.lengthM >= clampedOffsetM,
  );
  if (!segment) {
    throw new Error('segments must not be empty');
  }
  return interpolateSegment(segment, clampedOffsetM - segment.offsetM);
}

/** Returns the points of the path from `start` to `end`. */
export function slicePath(
  segments: PathSegment[],
  start: PathPosition,
  end: PathPosition,
): GeoPoint[] {
  const vertices = segments
    .slice(start.segment.index, end.segment.index)
    .map(segment => segment.end);
  return [start.point, ...vertices, end.point];
}

function isAgainstHeading(
  segment: PathSegment,
  {headingDeg}: MovingPoint,
): boolean {
  if (headingDeg === undefined) {
    return false;
  }
  const differenceDeg = Math.abs(segment.bearingDeg - headingDeg);
  return (
    Math.min(differenceDeg, 360 - differenceDeg) > MAX_HEADING_DIFFERENCE_DEG
  );
}

function projectOntoSegment(
  segment: PathSegment,
  point: GeoPoint,
): PathPosition {
  const {east, north} = computeVectorM(segment.start, point);
  const bearingRad = degreesToRadians(segment.bearingDeg);
  return interpolateSegment(
    segment,
    east * Math.sin(bearingRad) + north * Math.cos(bearingRad),
  );
}

function findBestPosition(
  segments: PathSegment[],
  previous: PathPosition,
  point: MovingPoint,
  toleranceM: number,
): PathPosition | undefined {
  let bestPosition: PathPosition | undefined;
  let lowestCost = Infinity;
  for (const segment of segments) {
    const position = projectOntoSegment(segment, point);
    const {east, north} = computeVectorM(point, position.point);
    const distanceM = Math.hypot(east, north);
    const jumpM = Math.abs(position.offsetM - previous.offsetM);
    const cost = distanceM + jumpM * JUMP_COST_FACTOR;
    const isCandidate =
      distanceM <= toleranceM && !isAgainstHeading(segment, point);
    if (isCandidate && cost < lowestCost) {
      bestPosition = position;
      lowestCost = cost;
    }
  }
  return bestPosition;
}

/**
 * Returns the position on the path within `toleranceM` of `point`, if there is one.
 * It searches just ahead of `previous` first, and the whole path only when that fails.
 */
export function matchToPath(
  segments: PathSegment[],
  previous: PathPosition,
  point: MovingPoint,
  toleranceM: number,
): PathPosition | undefined {
  const nextSegments = segments.filter(
    ({index, offsetM}) =>
      index >= previous.segment.index &&
      offsetM <= previous.offsetM + LOOKAHEAD_M,
  );
  return (
    findBestPosition(nextSegments, previous, point, toleranceM) ??
    findBestPosition(segments, previous, point, toleranceM)
  );
}
