import {tz} from '@date-fns/tz';
import {format} from 'date-fns';
import fc from 'fast-check';
import {expect, it} from 'vitest';
import {createArrivalParser} from '../../src/modules/imports/parsers/arrivals.js';

const DAY_MS = 86_400_000;
const PROPERTY_OPTIONS = {seed: 20261114, numRuns: 60};
const parseArrival = createArrivalParser({
  releaseAt: '2026-11-14T06:00:00+08:00',
  timeZone: 'Asia/Shanghai',
});
const releaseMsArbitrary = fc
  .integer({min: Date.UTC(2009, 0) / 1000, max: Date.UTC(2037, 0) / 1000})
  .map(seconds => seconds * 1000);

it.each([
  ['14:20', '2026-11-14T14:20:00'],
  ['14点20分00秒', '2026-11-14T14:20:00'],
  ['１４：２０：０５', '2026-11-14T14:20:05'],
  ['下午2:20:05', '2026-11-14T14:20:05'],
  ['12:05 p.m.', '2026-11-14T12:05:00'],
  ['14.20.05', '2026-11-14T14:20:05'],
  ['14h20', '2026-11-14T14:20:00'],
  ['14:20:00,5', '2026-11-14T14:20:00.500'],
  ['14:20:00:312', '2026-11-14T14:20:00.312'],
  ['11月15日 7:5:3', '2026-11-15T07:05:03'],
  ['11/15/2026 12:05:00 AM', '2026-11-15T00:05:00'],
  ['15.11.26 07.15.03', '2026-11-15T07:15:03'],
  ['07:15:03 15/11/2026', '2026-11-15T07:15:03'],
  ['2026-11-14T06:20:00Z', '2026-11-14T14:20:00'],
  ['2026-11-13T23:20:00Z', '2026-11-14T07:20:00'],
  ['46340.59722', '2026-11-14T14:20:00'],
])('reads %s as %s', (input, expected) => {
  expect(parseArrival(input)).toMatchObject({
    arrivalMs: Date.parse(`${expected}+08:00`),
  });
});

it.each([
  ['06:00:00', 'arrivalBeforeRelease'],
  ['2026-11-13 14:20', 'arrivalBeforeRelease'],
  ['2026-11-28 06:00:01', 'arrivalOutOfRange'],
  ['2027-11-14 15:00', 'arrivalOutOfRange'],
  ['2026-11-15', 'invalidArrival'],
  ['15.11.26', 'invalidArrival'],
  ['24:00', 'invalidArrival'],
  ['14:60', 'invalidArrival'],
  ['14:20 AM', 'invalidArrival'],
  ['20:00.3', 'invalidArrival'],
  ['14:20 next day', 'invalidArrival'],
  ['07:15:03 +1', 'invalidArrival'],
  ['14:20:00+25:00', 'invalidArrival'],
])('refuses %s as %s', (input, errorCode) => {
  expect(parseArrival(input)).toEqual({errorCode});
});

it.each([
  ['skips', '2026-03-28T07:00:00+01:00', '2026-03-29 02:30'],
  ['repeats', '2026-10-24T07:00:00+02:00', '2026-10-25 02:30'],
])(
  'refuses a local time that a clock change %s',
  (_effect, releaseAt, input) => {
    expect(
      createArrivalParser({releaseAt, timeZone: 'Europe/Brussels'})(input),
    ).toEqual({errorCode: 'ambiguousArrival'});
  },
);

it.each([
  'yyyy-MM-dd HH:mm:ss',
  'yyyy/M/d H:mm:ss',
  'd.M.yyyy HH:mm:ss',
  'dd/MM/yy HH:mm:ss',
  'M/d/yyyy h:mm:ss a',
  'd MMM yyyy HH:mm:ss',
  'EEEE, MMMM do, yyyy h:mm:ss a',
  'yyyy年M月d日 H点m分s秒',
  "yyyy-MM-dd'T'HH:mm:ss.SSSxxx",
])('reads back any daytime arrival written as %s', pattern => {
  const timeZoneArbitrary = fc.constantFrom(
    'Asia/Shanghai',
    'Europe/Brussels',
    'America/St_Johns',
    'Australia/Sydney',
  );
  fc.assert(
    fc.property(
      releaseMsArbitrary,
      fc.integer({min: 1, max: 14 * 86_400}),
      timeZoneArbitrary,
      (releaseMs, flightTimeS, timeZone) => {
        const arrivalMs = releaseMs + flightTimeS * 1000;
        const localArrival = tz(timeZone)(arrivalMs);
        fc.pre(localArrival.getHours() >= 4 && localArrival.getHours() < 23);
        const parseText = createArrivalParser({
          releaseAt: new Date(releaseMs).toISOString(),
          timeZone,
        });

        expect(parseText(format(localArrival, pattern))).toEqual({
          arrivalMs,
          hasDate: true,
        });
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('gives any text an error or a time within 14 days after the release', () => {
  const releaseMs = Date.parse('2026-11-14T06:00:00+08:00');
  const fragmentArbitrary = fc.constantFrom(
    '2026',
    '11',
    '14',
    '7',
    '14:20',
    ':',
    '-',
    '/',
    '.',
    ' ',
    '+',
    'Z',
    'PM',
    '月',
    '点',
  );
  fc.assert(
    fc.property(fc.string({unit: fragmentArbitrary}), text => {
      const arrival = parseArrival(text);
      return (
        'errorCode' in arrival ||
        (arrival.arrivalMs > releaseMs &&
          arrival.arrivalMs <= releaseMs + 14 * DAY_MS)
      );
    }),
    {...PROPERTY_OPTIONS, numRuns: 2000},
  );
});
