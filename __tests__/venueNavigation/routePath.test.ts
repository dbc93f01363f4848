import {
  createSegments,
  getPathPosition,
  matchToPath,
  slicePath,
} from '../../src/utils/routePath';
import {createPoint, ROUTE} from './testRoute';

const SEGMENTS = createSegments(ROUTE.points);
/** 1000 m north, a U-turn, and back on a carriageway 20 m to the west. */
const U_TURN_SEGMENTS = createSegments([
  createPoint(0, 0),
  createPoint(0, 1000),
  createPoint(-20, 1000),
  createPoint(-20, 0),
]);
const TOLERANCE_M = 50;

function matchOffsetM(segments, previousOffsetM: number, point) {
  const previous = getPathPosition(segments, previousOffsetM);
  const position = matchToPath(segments, previous, point, TOLERANCE_M);
  return position && Math.round(position.offsetM);
}

it('matches a point between two distant vertices', () => {
  expect(matchOffsetM(SEGMENTS, 0, createPoint(30, 400))).toBe(400);
});

it('matches nothing outside the tolerance', () => {
  expect(matchOffsetM(SEGMENTS, 0, createPoint(51, 400))).toBeUndefined();
});

it('matches a point far ahead after a gap in the fixes', () => {
  expect(matchOffsetM(SEGMENTS, 0, createPoint(500, 1300))).toBe(1800);
});

it('stays on the outbound carriageway when a fix lies nearer the return one', () => {
  expect(matchOffsetM(U_TURN_SEGMENTS, 180, createPoint(-15, 200))).toBe(200);
});

it('selects the carriageway by heading near a U-turn', () => {
  const point = {...createPoint(-15, 900), headingDeg: 358};

  expect(matchOffsetM(U_TURN_SEGMENTS, 880, point)).toBe(900);
});

it('stays before a U-turn while the vehicle waits there without a heading', () => {
  expect(matchOffsetM(U_TURN_SEGMENTS, 900, createPoint(-15, 900))).toBe(900);
});

it('matches a path of one point', () => {
  expect(
    matchOffsetM(createSegments([createPoint(0, 0)]), 0, createPoint(10, 10)),
  ).toBe(0);
});

it.each([
  [-60, 0],
  [2060, 2000],
])('clamps the offset %d m to %d m', (offsetM, expectedM) => {
  expect(getPathPosition(SEGMENTS, offsetM).offsetM).toBeCloseTo(expectedM);
});

it('keeps the corner in a slice across a turn', () => {
  const points = slicePath(
    SEGMENTS,
    getPathPosition(SEGMENTS, 940),
    getPathPosition(SEGMENTS, 1060),
  );

  expect(points.slice(1, -1)).toEqual([createPoint(0, 1000)]);
});
