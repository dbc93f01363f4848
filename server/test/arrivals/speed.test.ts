import {expect, it} from 'vitest';
import {
  createFlightCalculator,
  type RaceTiming,
} from '../../src/modules/arrivals/speed.js';

const HOUR_MS = 3_600_000;

function computeFlight(
  arrivalAt: string,
  fields: Partial<RaceTiming> = {},
  loftDistanceM?: number,
) {
  const race = {
    releaseAt: '2026-11-14T06:00:00+08:00',
    timeZone: 'Asia/Shanghai',
    distanceM: 500_000,
    neutralization: null,
    ...fields,
  };
  return createFlightCalculator(race)(Date.parse(arrivalAt), loftDistanceM);
}

it('gives 1000 m/min for 500 km in 500 minutes', () => {
  expect(computeFlight('2026-11-14T14:20:00+08:00').speedMpm).toBe(1000);
});

it("prefers the loft's own distance", () => {
  expect(computeFlight('2026-11-14T14:20:00+08:00', {}, 512_250).speedMpm).toBe(
    1024.5,
  );
});

it.each([
  ['before the night', '2026-11-14T19:59:00+08:00', 0],
  ['during the night', '2026-11-14T23:00:00+08:00', 3],
  ['on the second day', '2026-11-15T07:00:00+08:00', 9],
  ['on the third day', '2026-11-16T07:00:00+08:00', 18],
])(
  'deducts the night hours before an arrival %s',
  (_description, arrivalAt, expectedHours) => {
    const flight = computeFlight(arrivalAt, {
      neutralization: {startTime: '20:00', endTime: '05:00'},
    });

    expect(flight.neutralizedMs).toBe(expectedHours * HOUR_MS);
  },
);

it('deducts a window that starts after midnight', () => {
  const flight = computeFlight('2026-11-15T07:00:00+08:00', {
    neutralization: {startTime: '00:30', endTime: '04:30'},
  });

  expect(flight.neutralizedMs).toBe(4 * HOUR_MS);
});

it('deducts the extra hour of the night in which summer time ends', () => {
  const flight = computeFlight('2026-10-25T08:00:00+01:00', {
    releaseAt: '2026-10-24T08:00:00+02:00',
    timeZone: 'Europe/Brussels',
    neutralization: {startTime: '20:00', endTime: '05:00'},
  });

  expect(flight.neutralizedMs).toBe(10 * HOUR_MS);
});

it('times a flight in full when it lies wholly inside the window', () => {
  const flight = computeFlight('2026-11-14T07:00:00+08:00', {
    neutralization: {startTime: '20:00', endTime: '08:00'},
  });

  expect(flight.flightTimeMs).toBe(HOUR_MS);
});
