import {
  computeDistanceM,
  type GeoLine,
  type GeoPoint,
} from '../../utils/greatCircle';

export type LineEnd = keyof GeoLine;
export type DraftPoints = Partial<GeoLine>;

interface LineDraft {
  points: DraftPoints;
  /** The points before each change, oldest first. */
  history: DraftPoints[];
  /** The end that the latest change dragged. */
  draggedEnd?: LineEnd;
}

export type DraftAction =
  | {type: 'tap'; point: GeoPoint}
  | {type: 'set' | 'drag'; lineEnd: LineEnd; point: GeoPoint}
  | {type: 'undo'};

/** A tap sets the release point, then the end point, and afterwards moves the nearer of the two. */
function selectTappedEnd({start, end}: DraftPoints, point: GeoPoint): LineEnd {
  if (!start || !end) {
    return start ? 'end' : 'start';
  }
  return computeDistanceM(point, start) <= computeDistanceM(point, end)
    ? 'start'
    : 'end';
}

export function reduceLineDraft(
  {points, history, draggedEnd}: LineDraft,
  action: DraftAction,
): LineDraft {
  if (action.type === 'undo') {
    return {points: history.at(-1) ?? points, history: history.slice(0, -1)};
  }
  const lineEnd =
    action.type === 'tap'
      ? selectTappedEnd(points, action.point)
      : action.lineEnd;
  // The events of a drag are undone together.
  const isContinuedDrag = action.type === 'drag' && lineEnd === draggedEnd;
  return {
    points: {...points, [lineEnd]: action.point},
    history: isContinuedDrag ? history : [...history, points],
    draggedEnd: action.type === 'drag' ? lineEnd : undefined,
  };
}

export function getCompleteLine({
  start,
  end,
}: DraftPoints): GeoLine | undefined {
  return start && end && {start, end};
}
