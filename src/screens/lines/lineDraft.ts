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
}

export type DraftAction =
  | {type: 'tap'; point: GeoPoint}
  | {type: 'set' | 'drag'; lineEnd: LineEnd; point: GeoPoint}
  | {type: 'startDrag' | 'undo'};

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
  {points, history}: LineDraft,
  action: DraftAction,
): LineDraft {
  switch (action.type) {
    case 'tap':
      return {
        points: {
          ...points,
          [selectTappedEnd(points, action.point)]: action.point,
        },
        history: [...history, points],
      };
    case 'set':
      return {
        points: {...points, [action.lineEnd]: action.point},
        history: [...history, points],
      };
    case 'startDrag':
      return {points, history: [...history, points]};
    case 'drag':
      return {points: {...points, [action.lineEnd]: action.point}, history};
    case 'undo':
      return {points: history.at(-1) ?? points, history: history.slice(0, -1)};
  }
}

export function getCompleteLine({
  start,
  end,
}: DraftPoints): GeoLine | undefined {
  return start && end && {start, end};
}
