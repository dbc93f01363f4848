import {expect, it} from 'vitest';
import {
  parseDistanceM,
  parseRank,
  parseSpeedMpm,
} from '../../src/modules/imports/parsers/numbers.js';

it.each([
  ['２', 2],
  ['007', 7],
  ['3.0', 3],
  ['3.', 3],
  ['2nd', 2],
  ['第12名', 12],
  ['亚军', 2],
  ['1,066', 1066],
  ['1.066', 1066],
])('reads rank %s as %i', (input, expected) => {
  expect(parseRank(input)).toBe(expected);
});

it.each(['0', '-1', '1.5', '1000001', 'DQ', ''])('refuses rank "%s"', input => {
  expect(parseRank(input)).toBeUndefined();
});

it.each([
  '508541',
  '508.541',
  '508,541',
  '508 541',
  '508,541.0',
  '508.541 km',
  '508541米',
  '5.08541E+05',
])('reads distance %s as 508541 m', input => {
  expect(parseDistanceM(input, 500_000)).toBe(508_541);
});

it.each(['2', '166', '1501', '50000', '310 miles'])(
  'refuses distance %s in a 500 km race',
  input => {
    expect(parseDistanceM(input, 500_000)).toBeUndefined();
  },
);

it.each([
  ['1397,9287', 1397.9287],
  ['1,397.9287', 1397.9287],
  ['1.397,9287', 1397.9287],
  ['1,397', 1397],
  ['997,772', 997.772],
  ['1397.9 m/min', 1397.9],
  ['9.94778E+02', 994.778],
])('reads speed %s as %f', (input, expected) => {
  expect(parseSpeedMpm(input)).toBe(expected);
});

it.each(['0', '-5', '83 km/h', 'NaN', '1e999'])('refuses speed %s', input => {
  expect(parseSpeedMpm(input)).toBeUndefined();
});
