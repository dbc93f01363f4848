import {expect, it} from 'vitest';
import {
  computeGroundSpeedMps,
  computeTailwindMps,
  interpolateWind,
} from '../../src/modules/weather/wind.js';

it.each([
  {windFromDeg: 180, expectedMps: 5},
  {windFromDeg: 0, expectedMps: -5},
  {windFromDeg: 90, expectedMps: 0},
  {windFromDeg: 270, expectedMps: 0},
  {windFromDeg: 240, expectedMps: 2.5},
])(
  'gives a northbound bird $expectedMps m/s from a 5 m/s wind at $windFromDeg degrees',
  ({windFromDeg, expectedMps}) => {
    expect(computeTailwindMps({windMs: 5, windFromDeg}, 0)).toBeCloseTo(
      expectedMps,
    );
  },
);

it('treats a west wind as a tailwind on an eastbound line', () => {
  expect(computeTailwindMps({windMs: 5, windFromDeg: 270}, 90)).toBeCloseTo(5);
});

it('reduces a 20 m/s airspeed to 16 m/s in a 12 m/s crosswind', () => {
  expect(
    computeGroundSpeedMps({windMs: 12, windFromDeg: 90}, 0, 20),
  ).toBeCloseTo(16);
});

it.each([
  {kind: 'crosswind', windFromDeg: 90},
  {kind: 'headwind', windFromDeg: 0},
])('has no ground speed in a $kind above the airspeed', ({windFromDeg}) => {
  expect(
    computeGroundSpeedMps({windMs: 21, windFromDeg}, 0, 20),
  ).toBeUndefined();
});

it('interpolates from 350 to 30 degrees through north', () => {
  const wind = interpolateWind(
    {windMs: 4, windFromDeg: 350},
    {windMs: 4, windFromDeg: 30},
    0.5,
  );

  expect(wind.windFromDeg).toBeCloseTo(10);
});

it('cancels opposite winds halfway', () => {
  const wind = interpolateWind(
    {windMs: 4, windFromDeg: 90},
    {windMs: 4, windFromDeg: 270},
    0.5,
  );

  expect(wind.windMs).toBeCloseTo(0);
});
