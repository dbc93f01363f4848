import {createRace} from '../../dev/api/raceApi';
import {parseFlight} from '../../src/hooks/arrivals/arrivalForm';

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

    const flight = parseFlight({day, time: '15:20:00', distanceM: ''}, race);

    expect(flight?.arrivalAt).toBe(expected);
  },
);
