import {useReducer, useState} from 'react';
import {useChooseLoft} from '../../hooks/account/useChooseLoft';
import {useProfile} from '../../hooks/account/useProfile';
import {
  useCurrentPosition,
  type PositionFailure,
} from '../../hooks/device/useCurrentPosition';
import {usePickPoint} from '../../hooks/forms/usePickPoint';
import type {GeoPoint} from '../../utils/greatCircle';
import {
  reduceLineDraft,
  type DraftAction,
  type DraftPoints,
  type LineEnd,
} from './lineDraft';

export interface LineEditorState {
  points: DraftPoints;
  /** The map moves to these points whenever their identity changes; a tap or a drag leaves them alone. */
  framedPoints: DraftPoints;
  hasChanges: boolean;
  isLocating: boolean;
  /** Cleared by the next change to the points. */
  positionFailure: PositionFailure | undefined;
  dispatch: (action: DraftAction) => void;
  frameLine: () => void;
  /** Opens the point picker, where coordinates can be typed. */
  pickEnd: (lineEnd: LineEnd) => Promise<void>;
  startAtPosition: () => Promise<void>;
  /** Asks for the loft when the profile has none. */
  endAtLoft: () => Promise<void>;
}

export function useLineEditor({start, end}: DraftPoints): LineEditorState {
  const [{points, history}, dispatch] = useReducer(reduceLineDraft, {
    points: {start, end},
    history: [],
  });
  const [framedPoints, setFramedPoints] = useState(points);
  const loft = useProfile()?.loft;
  const chooseLoft = useChooseLoft();
  const pickPoint = usePickPoint();
  const {requestPosition, isLocating, failure} = useCurrentPosition();
  const [pointsAtPositionRequest, setPointsAtPositionRequest] =
    useState<DraftPoints>();

  function setEnd(lineEnd: LineEnd, point: GeoPoint | undefined): void {
    if (point) {
      dispatch({type: 'set', lineEnd, point});
      setFramedPoints({...points, [lineEnd]: point});
    }
  }

  return {
    points,
    framedPoints,
    hasChanges: history.length > 0,
    isLocating,
    positionFailure: points === pointsAtPositionRequest ? failure : undefined,
    dispatch,
    frameLine: () => setFramedPoints({...points}),
    pickEnd: async lineEnd =>
      setEnd(
        lineEnd,
        await pickPoint(
          lineEnd === 'start' ? 'release' : 'end',
          points[lineEnd],
        ),
      ),
    async startAtPosition() {
      setPointsAtPositionRequest(points);
      setEnd('start', await requestPosition());
    },
    endAtLoft: async () => setEnd('end', loft ?? (await chooseLoft())),
  };
}
