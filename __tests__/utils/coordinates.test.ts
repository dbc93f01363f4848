import {
  formatPoint,
  parseCoordinate,
  parsePoint,
} from '../../src/utils/coordinates';

it.each([
  ['39.68', 39.68],
  ['39,68', 39.68],
  ['３９．６８', 39.68],
  ['-39.68', -39.68],
  ['39°40′48″ N', 39.68],
  ['39°40’48” s', -39.68],
  ['39 40.8', 39.68],
  ['39-40-48', 39.68],
  ['北纬39度40分48秒', 39.68],
  ['-0 30', -0.5],
])('reads the latitude %s', (text, expected) => {
  expect(parseCoordinate(text, 'lat')).toBeCloseTo(expected, 9);
});

it.each([
  '',
  '91',
  '39 60',
  '39.40.48',
  '39.5 30',
  '116.4 E',
  '-39 N',
  '39.68, 116.4',
])('refuses the latitude "%s"', text => {
  expect(parseCoordinate(text, 'lat')).toBeUndefined();
});

it('reads a western longitude as negative', () => {
  expect(parseCoordinate('116 24 W', 'lng')).toBeCloseTo(-116.4, 9);
});

it.each([
  '39.5, 116.25',
  '39.5,116.25',
  '39.5，116.25',
  '39.5 116.25',
  '(39.5000000, 116.2500000)',
  '39.500° N, 116.250° E',
  '39°30′00″N 116°15′00″E',
  '北纬39度30分，东经116度15分',
])('reads the coordinate pair %s', text => {
  expect(parsePoint(text)).toEqual({lat: 39.5, lng: 116.25});
});

it.each(['39,68', '39 40.8', '116.25, 39.5'])(
  'refuses the coordinate pair %s',
  text => {
    expect(parsePoint(text)).toBeUndefined();
  },
);

it('formats a point with its hemispheres', () => {
  expect(formatPoint({lat: -33.9, lng: 18.4})).toBe('33.900° S, 18.400° E');
});
