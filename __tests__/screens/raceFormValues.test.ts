import {createRace} from '../../dev/api/raceApi';
import {
  raceFormSchema,
  type RaceFormValues,
} from '../../src/screens/console/raceForm/raceFormSchema';
import {
  convertToFormValues,
  convertToRaceInput,
} from '../../src/screens/console/raceForm/raceFormValues';

const DEFAULTS = {
  timeZone: 'Asia/Shanghai',
  utcOffset: '+08:00',
  neutralization: {startTime: '17:28', endTime: '06:26'},
};

/** Returns the values of a 500 km race. */
function createValues(values: Partial<RaceFormValues>) {
  return {...convertToFormValues(createRace()), ...values};
}

function createInput(values: Partial<RaceFormValues>, defaults = DEFAULTS) {
  return convertToRaceInput(
    raceFormSchema.parse(createValues(values)),
    defaults,
  );
}

it('preserves every field of an unedited race', () => {
  const race = createRace({
    kind: 'training',
    releaseAt: '2026-11-14T03:18:01.312Z',
    basketingAt: '2026-11-13T06:00:00.000Z',
    closingAt: '2026-11-15T10:00:00.000Z',
    officialDistanceM: 498_301,
    neutralization: {startTime: '22:51', endTime: '05:00'},
    speedDecimalCount: 4,
    prizeCount: 300,
    entryCount: 3286,
  });

  expect(race).toMatchObject(createInput(convertToFormValues(race)));
});

it("reads the release time in the race's offset", () => {
  const input = createInput(
    {releaseAt: '2026-07-01T07:00'},
    {...DEFAULTS, utcOffset: '-02:30'},
  );

  expect(input.releaseAt).toBe('2026-07-01T09:30:00.000Z');
});

it.each(['498.301', '498,301', ' ４９８．３０１ '])(
  'reads the official distance "%s" as kilometres',
  officialDistanceKm => {
    expect(createInput({officialDistanceKm}).officialDistanceM).toBe(498_301);
  },
);

it('omits the proposed neutralization while it is disabled', () => {
  expect(createInput({hasNeutralization: false}).neutralization).toBeNull();
});

it('combines a chosen neutralization time with a proposed one', () => {
  const input = createInput({
    hasNeutralization: true,
    neutralizationEndTime: '05:00',
  });

  expect(input.neutralization).toEqual({startTime: '17:28', endTime: '05:00'});
});

it.each([
  ['officialDistanceKm', '498301'],
  ['officialDistanceKm', '49.8'],
  ['officialDistanceKm', '498 km'],
  ['releaseSeconds', '60'],
  ['prizeCount', '0'],
  ['entryCount', '3,286'],
  ['loftPoint', {lat: 35.755, lng: 114.3}],
])('refuses %s with the value %j', (fieldName, value) => {
  const {error} = raceFormSchema.safeParse(createValues({[fieldName]: value}));

  expect(error?.issues).toMatchObject([{path: [fieldName]}]);
});
