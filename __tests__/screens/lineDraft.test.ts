import {
  reduceLineDraft,
  type DraftAction,
} from '../../src/screens/lines/lineDraft';

const SOUTH = {lat: 37, lng: 116};
const NORTH = {lat: 40, lng: 116};
const TAPS: DraftAction[] = [
  {type: 'tap', point: SOUTH},
  {type: 'tap', point: NORTH},
];

function createDrag(latitudes: number[]): DraftAction[] {
  return [
    {type: 'startDrag'},
    ...latitudes.map(
      lat =>
        ({type: 'drag', lineEnd: 'start', point: {lat, lng: 116}}) as const,
    ),
  ];
}

function applyActions(actions: DraftAction[]) {
  return actions.reduce(reduceLineDraft, {points: {}, history: []}).points;
}

it('sets the release point with the first tap and the end point with the second', () => {
  expect(applyActions(TAPS)).toEqual({start: SOUTH, end: NORTH});
});

it('moves the nearer point with a third tap', () => {
  const point = {lat: 39, lng: 116};

  expect(applyActions([...TAPS, {type: 'tap', point}])).toEqual({
    start: SOUTH,
    end: point,
  });
});

it('undoes a whole drag in one step', () => {
  const points = applyActions([
    ...TAPS,
    ...createDrag([37.1, 37.2]),
    {type: 'undo'},
  ]);

  expect(points).toEqual({start: SOUTH, end: NORTH});
});

it('undoes only the latest of two drags of the same pin', () => {
  const points = applyActions([
    ...TAPS,
    ...createDrag([37.1, 37.2]),
    ...createDrag([37.3, 37.4]),
    {type: 'undo'},
  ]);

  expect(points.start).toEqual({lat: 37.2, lng: 116});
});
