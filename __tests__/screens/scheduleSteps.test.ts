import {createRace} from '../../dev/api/raceApi';
import {setPlatform} from '../../src/platform/appPlatform';
import {listScheduleSteps} from '../../src/screens/raceDetail/scheduleSteps';
import {initializeTranslations} from '../../src/services/translations';
import {platform} from '../support/environment';

const NOW_MS = Date.parse('2026-10-26T00:00:00Z');
const RELEASE_BEFORE_OFFSET_CHANGE = {
  releaseAt: '2026-10-24T12:00:00Z',
  utcOffset: '+02:00',
  offsetChange: {startsAt: '2026-10-25T01:00:00Z', utcOffset: '+01:00'},
};
const ESTIMATED_WINDOW = {
  earliestAt: '2026-10-25T07:00:00Z',
  latestAt: '2026-10-25T08:00:00Z',
};

beforeEach(async () => {
  setPlatform(platform);
  await initializeTranslations('en');
});

it('shows the first arrival in the UTC offset of its instant', () => {
  const race = createRace({
    ...RELEASE_BEFORE_OFFSET_CHANGE,
    firstArrivalAt: '2026-10-25T07:30:00Z',
  });

  expect(listScheduleSteps(race, undefined, NOW_MS)).toMatchObject([
    {label: 'Released at Hebi', timeText: '14:00'},
    {label: 'First bird home', timeText: '08:30'},
  ]);
});

it('shows the arrival estimate in the UTC offset of its instant', () => {
  const race = createRace(RELEASE_BEFORE_OFFSET_CHANGE);

  const steps = listScheduleSteps(race, ESTIMATED_WINDOW, NOW_MS);

  expect(steps.at(-1)?.timeText).toBe('08:00 – 09:00');
});

it('omits the arrival estimate of a cancelled race', () => {
  const race = createRace({status: 'cancelled'});

  const steps = listScheduleSteps(race, ESTIMATED_WINDOW, NOW_MS);

  expect(steps.map(({label}) => label)).toEqual(['Release at Hebi']);
});

it("names a UTC offset that differs from the phone's at the release", () => {
  const race = createRace({utcOffset: '+07:20'});

  const [releaseStep] = listScheduleSteps(race, undefined, NOW_MS);

  expect(releaseStep.note).toBe('Times in UTC+7:20');
});
