import type {ScreenPoint, Size} from './mapProjection';

export interface Rect extends ScreenPoint, Size {}

export interface CalloutRequest {
  /** The position that the callout describes. */
  anchor: ScreenPoint;
  size: Size;
  /** The distance from `anchor` to the callout's nearest edge. */
  gap: number;
}

interface CalloutConstraints {
  /** A callout and its anchor stay inside this area. */
  bounds: Rect;
  obstacles: Rect[];
  /** A polyline that no callout may cover. */
  path: ScreenPoint[];
}

const OBSTACLE_MARGIN = 4;
const PATH_MARGIN = 3;
/** Beside a diagonal path, a callout needs a wider gap to keep its corner off the path. */
const DIAGONAL_EXTRA_GAP = 10;

export function expandRect({x, y, width, height}: Rect, margin: number): Rect {
  return {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

export function createSquare(center: ScreenPoint, radius: number): Rect {
  return expandRect({...center, width: 0, height: 0}, radius);
}

export function isOverlapping(first: Rect, second: Rect): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

export function isInside(inner: Rect, outer: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** A segment crosses a rectangle when their bounding boxes overlap and the corners lie on both of its sides. */
function isCrossedBySegment(
  rect: Rect,
  start: ScreenPoint,
  end: ScreenPoint,
): boolean {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const segmentBox = {
    x: Math.min(start.x, end.x),
    y: Math.min(start.y, end.y),
    width: Math.abs(deltaX),
    height: Math.abs(deltaY),
  };
  const crossProducts = [rect.x, rect.x + rect.width].flatMap(x =>
    [rect.y, rect.y + rect.height].map(
      y => deltaX * (y - start.y) - deltaY * (x - start.x),
    ),
  );
  return (
    isOverlapping(rect, segmentBox) &&
    Math.min(...crossProducts) <= 0 &&
    Math.max(...crossProducts) >= 0
  );
}

/** Lists the positions in order of preference: right, left, then above and below. */
function listCandidates({anchor, size, gap}: CalloutRequest): Rect[] {
  const {width, height} = size;
  const sideCandidates = [anchor.x + gap, anchor.x - gap - width].map(x => ({
    x,
    y: anchor.y - height / 2,
    ...size,
  }));
  // The anchor lies anywhere from the middle of the callout to the centre of either rounded end.
  const anchorOffsets = [0.5, 0.25, 0.75, 0, 1].map(
    fraction => height / 2 + fraction * (width - height),
  );
  const stackedCandidates = anchorOffsets.flatMap(offset =>
    [anchor.y - gap - height, anchor.y + gap].map(y => ({
      x: anchor.x - offset,
      y,
      ...size,
    })),
  );
  return [...sideCandidates, ...stackedCandidates];
}

/** Returns the first position beside the anchor that satisfies `constraints`, or undefined when none does. */
export function positionCallout(
  request: CalloutRequest,
  {bounds, obstacles, path}: CalloutConstraints,
): Rect | undefined {
  if (!isInside(createSquare(request.anchor, 0), bounds)) {
    return undefined;
  }
  const candidates = [request.gap, request.gap + DIAGONAL_EXTRA_GAP].flatMap(
    gap => listCandidates({...request, gap}),
  );
  return candidates.find(
    rect =>
      isInside(rect, bounds) &&
      !obstacles.some(obstacle =>
        isOverlapping(expandRect(rect, OBSTACLE_MARGIN), obstacle),
      ) &&
      !path.some((start, index) =>
        isCrossedBySegment(
          expandRect(rect, PATH_MARGIN),
          start,
          path[index + 1] ?? start,
        ),
      ),
  );
}
