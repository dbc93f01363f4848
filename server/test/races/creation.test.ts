import {expect, it} from 'vitest';
import {createRaceInput} from '../factories/races.js';
import {createOrganizerUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const organizer = await createOrganizerUser(server);

function postRace(fields: object) {
  return organizer.api.post('/races').send(createRaceInput(fields));
}

it('creates a draft with the default rules', async () => {
  const response = await postRace({}).expect(201);

  expect(response.body).toMatchObject({
    organizerId: organizer.organizerId,
    status: 'draft',
    kind: 'race',
    releaseAt: '2026-11-13T22:00:00.000Z',
    neutralization: null,
    speedDecimalCount: 3,
    entryCount: 0,
  });
});

it('stores every optional field', async () => {
  const fields = {
    kind: 'training',
    releaseSiteName: "鹤壁'; --",
    basketingAt: '2026-11-13T06:00:00.000Z',
    closingAt: '2026-11-15T10:00:00.000Z',
    timeZone: 'Asia/Kolkata',
    neutralization: {startTime: '22:51', endTime: '05:00'},
    speedDecimalCount: 4,
    prizeCount: 300,
    entryCount: 3286,
  };

  const response = await postRace(fields);

  expect(response.body).toMatchObject(fields);
});

it.each([
  ['2026-11-14T06:00:00+23:00', '2026-11-13T07:00:00.000Z'],
  ['2026-11-14T06:00:00.9996Z', '2026-11-14T06:00:00.999Z'],
])('stores the release time %s as %s', async (releaseAt, expected) => {
  const response = await postRace({releaseAt});

  expect(response.body.releaseAt).toBe(expected);
});

it('uses the haversine distance without an official distance', async () => {
  const response = await postRace({
    releaseLat: 38.8,
    releaseLng: 116.8,
    officialDistanceM: null,
  });

  expect(response.body.distanceM).toBe(111_195);
});

it('prefers the official distance', async () => {
  const response = await postRace({officialDistanceM: 498_301});

  expect(response.body.distanceM).toBe(498_301);
});

it.each([
  ['Beijing', 39.8, 116.8, 'Asia/Shanghai', '+08:00'],
  ['Urumqi', 43.8, 87.6, 'Asia/Shanghai', '+08:00'],
  ['Brussels', 50.85, 4.35, 'Europe/Brussels', '+01:00'],
  ["St John's", 47.56, -52.71, 'America/St_Johns', '-03:30'],
])(
  'derives the time zone of a loft in %s',
  async (_city, endLat, endLng, timeZone, utcOffset) => {
    const response = await postRace({endLat, endLng});

    expect(response.body).toMatchObject({timeZone, utcOffset});
  },
);

it.each([
  [
    '2026-10-24T06:07:01Z',
    {startsAt: '2026-10-25T01:00:00.000Z', utcOffset: '+01:00'},
  ],
  [
    '2026-03-20T06:00:00Z',
    {startsAt: '2026-03-29T01:00:00.000Z', utcOffset: '+02:00'},
  ],
  ['2026-10-25T06:00:00Z', null],
])(
  'finds the offset change after a release in Brussels at %s',
  async (releaseAt, expected) => {
    const response = await postRace({releaseAt, timeZone: 'Europe/Brussels'});

    expect(response.body.offsetChange).toEqual(expected);
  },
);

it.each([
  '+08:00',
  'UTC+8',
  'CET',
  'Mars/Olympus',
  'posix/Asia/Shanghai',
  'Asia/SHANGHAI',
])('refuses the time zone %s', async timeZone => {
  const response = await postRace({timeZone});

  expect(response.body).toMatchObject({
    status: 422,
    fieldErrors: [{field: 'timeZone', code: 'invalidTimeZone'}],
  });
});

it.each([
  ['name', 'required', {name: '  '}],
  ['releaseLat', 'tooLarge', {releaseLat: 91}],
  ['releaseAt', 'invalid', {releaseAt: '2026-11-14T06:00:00'}],
  ['endLat', 'raceTooShort', {endLat: 35.755, endLng: 114.3}],
  ['officialDistanceM', 'tooSmall', {officialDistanceM: 498}],
  ['speedDecimalCount', 'tooLarge', {speedDecimalCount: 5}],
  [
    'basketingAt',
    'basketingAfterRelease',
    {basketingAt: '2026-11-13T22:00:00Z'},
  ],
  ['closingAt', 'closingBeforeRelease', {closingAt: '2026-11-13T22:00:00Z'}],
  [
    'neutralization.startTime',
    'invalid',
    {neutralization: {startTime: '24:00', endTime: '05:00'}},
  ],
  [
    'neutralization.endTime',
    'invalid',
    {neutralization: {startTime: '05:00', endTime: '05:00'}},
  ],
])('refuses %s with the code %s', async (field, code, fields) => {
  const response = await postRace(fields);

  expect(response.body).toMatchObject({
    status: 422,
    fieldErrors: [{field, code}],
  });
});
