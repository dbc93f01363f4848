import {positionCallout} from '../../src/utils/calloutLayout';

const BOUNDS = {x: 0, y: 0, width: 320, height: 320};

it('moves a callout to the left of an anchor at the right edge', () => {
  const rect = positionCallout(
    {anchor: {x: 300, y: 200}, size: {width: 100, height: 30}, gap: 20},
    {bounds: BOUNDS, obstacles: [], path: []},
  );

  expect(rect).toMatchObject({x: 180, y: 185});
});

it('moves a callout above a horizontal line', () => {
  const path = [
    {x: 0, y: 200},
    {x: 320, y: 200},
  ];

  const rect = positionCallout(
    {anchor: {x: 160, y: 200}, size: {width: 100, height: 30}, gap: 20},
    {bounds: BOUNDS, obstacles: [], path},
  );

  expect(rect).toMatchObject({x: 110, y: 150});
});
