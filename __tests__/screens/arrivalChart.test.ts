import {createRace} from '../../dev/api/raceApi';
import {setPlatform} from '../../src/platform/appPlatform';
import {createArrivalChart} from '../../src/screens/results/arrivalChart';
import {initializeTranslations} from '../../src/services/translations';
import {platform} from '../support/environment';

beforeEach(async () => {
  setPlatform(platform);
  await initializeTranslations('en');
});

function createCurve(...times: string[]) {
  return {
    points: times.map((time, arrivalCount) => ({time, arrivalCount})),
    resultsVersion: 1,
  };
}

it("draws the arrivals that are ahead of the phone's clock", () => {
  const chart = createArrivalChart({
    race: createRace({arrivalCount: 1}),
    curve: createCurve('2026-11-14T06:20:00Z', '2026-11-14T06:21:00Z'),
    myResults: [],
    nowMs: Date.parse('2026-11-14T06:19:45Z'),
  });

  expect(chart.points.map(({y}) => y)).toEqual([0, 1]);
});

it('labels each tick in the UTC offset of its instant', () => {
  const chart = createArrivalChart({
    race: createRace({
      status: 'finished',
      utcOffset: '+02:00',
      offsetChange: {startsAt: '2026-10-25T01:00:00Z', utcOffset: '+01:00'},
    }),
    curve: createCurve('2026-10-24T16:00:00Z', '2026-10-25T08:00:00Z'),
    myResults: [],
    nowMs: Date.parse('2026-10-26T00:00:00Z'),
  });

  expect(chart.xTicks.map(({label}) => label)).toEqual([
    'Sat 18:00',
    'Sun 02:00',
    'Sun 09:00',
  ]);
});
