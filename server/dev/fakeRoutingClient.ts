import {degreesToRadians} from '@turf/helpers';
import type {OsrmStep, RoutingClient} from '../src/clients/routingClient.js';
import {
  computeBearingDeg,
  computeDistanceM,
  type GeoPoint,
} from '../src/modules/geometry/greatCircle.js';

const MAX_ROUTE_DISTANCE_M = 2_500_000;
const MIN_TURNING_DISTANCE_M = 150;
const MIN_EXPRESSWAY_DISTANCE_M = 15_000;
const ROAD_SPEED_MPS = 12;
const EXPRESSWAY_SPEED_MPS = 27;
/** The diagonal of the first block of streets; each later block is `BLOCK_GROWTH_FACTOR` times as far out. */
const FIRST_BLOCK_DIAGONAL_M = 430;
const BLOCK_GROWTH_FACTOR = 4;
/** The angle between the road grid and the straight line to the destination. */
const GRID_ANGLE_RAD = degreesToRadians(35);

const ROAD_NAMES = [
  'Tongxiang',
  'Xiji',
  'Chaobai',
  'Yunhe',
  'Yingbin',
  'Jingtang',
  'Binhe',
];

/** Returns the point `along` the line from `from` to `to` and `across` to its left, both as fractions of its length. */
function offsetPoint(
  from: GeoPoint,
  to: GeoPoint,
  along: number,
  across: number,
): GeoPoint {
  const lngScale = Math.cos(degreesToRadians(from.lat));
  const north = to.lat - from.lat;
  const east = (to.lng - from.lng) * lngScale;
  return {
    lat: from.lat + north * along + east * across,
    lng: from.lng + (east * along - north * across) / lngScale,
  };
}

/** Returns the corner and the end of two perpendicular roads from `start` to `end`. */
function createBlock(start: GeoPoint, end: GeoPoint): GeoPoint[] {
  const cosine = Math.cos(GRID_ANGLE_RAD);
  const sine = Math.sin(GRID_ANGLE_RAD);
  return [offsetPoint(start, end, cosine * cosine, cosine * sine), end];
}

/** Returns the junctions after `from`, ending with `to`. */
function createJunctions(from: GeoPoint, to: GeoPoint): GeoPoint[] {
  const distanceM = computeDistanceM(from, to);
  if (distanceM < MIN_TURNING_DISTANCE_M) {
    return [to];
  }
  const junctions: GeoPoint[] = [];
  for (
    let blockEndM = FIRST_BLOCK_DIAGONAL_M;
    blockEndM < distanceM - MIN_TURNING_DISTANCE_M;
    blockEndM *= BLOCK_GROWTH_FACTOR
  ) {
    const blockEnd = offsetPoint(from, to, blockEndM / distanceM, 0);
    junctions.push(...createBlock(junctions.at(-1) ?? from, blockEnd));
  }
  return [...junctions, ...createBlock(junctions.at(-1) ?? from, to)];
}

function createStep(start: GeoPoint, end: GeoPoint, index: number): OsrmStep {
  const distance = computeDistanceM(start, end);
  const isExpressway = distance >= MIN_EXPRESSWAY_DISTANCE_M;
  const roadName = ROAD_NAMES[index % ROAD_NAMES.length] ?? '';
  return {
    name: `${roadName} ${isExpressway ? 'Expressway' : 'Road'}`,
    distance,
    duration: distance / (isExpressway ? EXPRESSWAY_SPEED_MPS : ROAD_SPEED_MPS),
    geometry: {
      coordinates: [
        [start.lng, start.lat],
        [end.lng, end.lat],
      ],
    },
    maneuver:
      index === 0
        ? {type: 'depart', bearing_after: computeBearingDeg(start, end)}
        : {type: 'turn', modifier: index % 2 === 1 ? 'right' : 'left'},
  };
}

/** Routes along an invented road grid, with alternating right and left turns. Distant points have no route. */
export function createFakeRoutingClient(): RoutingClient {
  return {
    fetchSteps({from, to}) {
      if (computeDistanceM(from, to) > MAX_ROUTE_DISTANCE_M) {
        return Promise.resolve(undefined);
      }
      const junctions = createJunctions(from, to);
      const steps = junctions.map((junction, index) =>
        createStep(junctions[index - 1] ?? from, junction, index),
      );
      const arrivalStep = {
        ...createStep(to, to, steps.length - 1),
        maneuver: {type: 'arrive', modifier: 'right'},
      };
      return Promise.resolve([...steps, arrivalStep]);
    },
  };
}
