import {expect, it} from 'vitest';
import {createOrganizerUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const organizer = await createOrganizerUser(server);

/** Defaults to a loft in Brussels on the longest day. */
async function fetchDefaults(query: object) {
  const response = await organizer.api.get('/race-defaults').query({
    endLat: 50.85,
    endLng: 4.35,
    releaseDate: '2026-06-21',
    releaseTime: '07:00',
    ...query,
  });
  return response.body;
}

it("proposes the loft's time zone", async () => {
  expect(await fetchDefaults({})).toMatchObject({
    timeZone: 'Europe/Brussels',
    utcOffset: '+02:00',
  });
});

it('uses a chosen time zone', async () => {
  expect(await fetchDefaults({timeZone: 'Europe/London'})).toMatchObject({
    timeZone: 'Europe/London',
    utcOffset: '+01:00',
  });
});

it.each([
  ['01:30', '+01:00'],
  ['03:30', '+02:00'],
])(
  'gives %s on the day that summer time starts the offset %s',
  async (releaseTime, utcOffset) => {
    expect(
      await fetchDefaults({releaseDate: '2026-03-29', releaseTime}),
    ).toMatchObject({utcOffset});
  },
);

it('proposes 30 minutes after the 22:00 sunset to 30 minutes before the 05:29 sunrise', async () => {
  const defaults = await fetchDefaults({});

  expect(defaults.neutralization).toEqual({
    startTime: '22:30',
    endTime: '04:59',
  });
});

it('proposes no neutralization under the midnight sun', async () => {
  const defaults = await fetchDefaults({endLat: 69.65, endLng: 18.96});

  expect(defaults.neutralization).toBeNull();
});

it('refuses a date that does not exist', async () => {
  expect(await fetchDefaults({releaseDate: '2026-02-30'})).toMatchObject({
    status: 422,
    fieldErrors: [{field: 'releaseDate'}],
  });
});

it('lists time zones with a name in the requested language', async () => {
  const response = await organizer.api.get('/time-zones?language=zh-Hans');

  expect(response.body).toContainEqual({
    name: 'Asia/Shanghai',
    displayName: '中国标准时间',
  });
});
