import {
  fitCamera,
  projectPoint,
  unprojectPoint,
} from '../../src/utils/mapProjection';

const SIZE = {width: 400, height: 400};
const PADDING = {top: 100, right: 20, bottom: 50, left: 20};

it('fits a north-south line to the top and bottom padding', () => {
  const points = [
    {lat: 40, lng: 116},
    {lat: 35, lng: 116},
  ];

  const camera = fitCamera(points, SIZE, PADDING);

  expect(
    points.map(point => Math.round(projectPoint(point, camera, SIZE).y)),
  ).toEqual([100, 350]);
});

it('centres a line across the antimeridian on its short side', () => {
  const camera = fitCamera(
    [
      {lat: 0, lng: 177},
      {lat: 0, lng: -179},
    ],
    SIZE,
    PADDING,
  );

  expect(camera.center.lng).toBeCloseTo(179);
});

it('limits the zoom for a single point', () => {
  expect(fitCamera([{lat: 40, lng: 116}], SIZE, PADDING).zoom).toBe(15);
});

it('converts a quarter of the world width to 90 degrees of longitude', () => {
  const point = unprojectPoint(
    {x: 264, y: 200},
    {center: {lat: 0, lng: 0}, zoom: 0},
    SIZE,
  );

  expect(point.lng).toBeCloseTo(90);
});
