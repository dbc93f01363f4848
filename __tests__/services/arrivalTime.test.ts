import {createRace} from '../../dev/api/raceApi';
import type {Race} from '../../src/services/api/generated';
import {
  inferArrivalDay,
  joinInstant,
  listArrivalDays,
} from '../../src/services/arrivalTime';

const DAY_TWO_MORNING_MS = Date.parse('2026-11-15T07:20:00+08:00');

function createLiveRace(fields: Partial<Race> = {}) {
  return createRace({
    status: 'live',
    releaseAt: '2026-11-14T06:00:00+08:00',
    arrivalCount: 412,
    ...fields,
  });
}

it.each([
  ['before', '2026-10-24', '2026-10-24T15:20:00+02:00'],
  ['after', '2026-10-25', '2026-10-25T15:20:00+01:00'],
])(
  'reads a time %s an offset change in the offset of that day',
  (_relation, day, expected) => {
    const race = createRace({
      releaseAt: '2026-10-24T06:00:00.000Z',
      utcOffset: '+02:00',
      offsetChange: {startsAt: '2026-10-25T01:00:00.000Z', utcOffset: '+01:00'},
    });

    expect(joinInstant(day, '15:20:00', race)).toBe(expected);
  },
);

it('lists no arrival day after today', () => {
  expect(listArrivalDays(createLiveRace(), DAY_TWO_MORNING_MS)).toEqual([
    '2026-11-14',
    '2026-11-15',
  ]);
});

describe('inferArrivalDay', () => {
  it.each([
    ['today for a time that has passed', '07:15:03', '2026-11-15'],
    ['today for a clock that runs ahead', '07:21:00', '2026-11-15'],
    ['today for an incomplete time', '17:', '2026-11-15'],
    ['yesterday for a time in the future', '17:40:00', '2026-11-14'],
  ])('on day 2 returns %s', (_description, time, expected) => {
    expect(inferArrivalDay(time, createLiveRace(), DAY_TWO_MORNING_MS)).toBe(
      expected,
    );
  });

  it('on day 2 returns undefined for the first result', () => {
    const race = createLiveRace({arrivalCount: 0});

    expect(
      inferArrivalDay('07:15:03', race, DAY_TWO_MORNING_MS),
    ).toBeUndefined();
  });

  it.each([
    ['on the release day', {}, '2026-11-14T09:00:00+08:00'],
    ['for a finished race', {status: 'finished'}, '2026-11-15T15:00:00+08:00'],
    [
      'after the closing day',
      {closingAt: '2026-11-15T18:00:00+08:00'},
      '2026-11-16T15:00:00+08:00',
    ],
    ['15 days after the release', {}, '2026-11-29T15:00:00+08:00'],
  ] as const)('returns the release day %s', (_description, fields, now) => {
    expect(
      inferArrivalDay('14:20:00', createLiveRace(fields), Date.parse(now)),
    ).toBe('2026-11-14');
  });
});
