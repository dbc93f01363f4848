import {expect, it} from 'vitest';
import {
  createRace,
  createRaceInput,
  FUTURE_RELEASE_AT,
  PAST_RELEASE_AT,
} from '../factories/races.js';
import {createResult} from '../factories/results.js';
import {createOrganizerUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const organizer = await createOrganizerUser(server);

function putRace(raceId: string, fields: object) {
  return organizer.api.put(`/races/${raceId}`).send(createRaceInput(fields));
}

/** The result flew 500 km from 06:00 to 14:20, and resultsVersion is 1. */
async function createRaceWithResult() {
  const race = await createRace(server, organizer);
  await createResult(server, race);
  return race;
}

it('replaces the fields of a race', async () => {
  const race = await createRace(server, organizer, {status: 'draft'});

  await putRace(race.id, {name: 'Winter Open', prizeCount: 50}).expect(200);

  const response = await organizer.api.get(`/races/${race.id}`);
  expect(response.body).toMatchObject({
    name: 'Winter Open',
    prizeCount: 50,
    status: 'draft',
  });
});

it.each([
  ['release time', {releaseAt: '2026-11-14T07:40:00+08:00'}, 1250],
  ['distance', {officialDistanceM: 550_000}, 1100],
  [
    'neutralization',
    {neutralization: {startTime: '20:00', endTime: '10:10'}},
    2000,
  ],
])(
  'recomputes speeds after a change of the %s',
  async (_name, fields, speedMpm) => {
    const race = await createRaceWithResult();

    await putRace(race.id, fields).expect(200);

    const response = await server.api.get(
      `/races/${race.id}/results?minVersion=2`,
    );
    expect(response.body).toMatchObject({
      resultsVersion: 2,
      items: [{speedMpm}],
    });
  },
);

it('keeps a published speed after a change of the distance', async () => {
  const race = await createRaceWithResult();
  await server.database.query(
    'UPDATE result_entries SET is_speed_published = true WHERE race_id = $1',
    [race.id],
  );

  await putRace(race.id, {officialDistanceM: 550_000}).expect(200);

  const response = await server.api.get(`/races/${race.id}/results`);
  expect(response.body.items).toMatchObject([{speedMpm: 1000}]);
});

it('keeps resultsVersion when no speed depends on the change', async () => {
  const race = await createRaceWithResult();

  const response = await putRace(race.id, {name: 'Winter Open'});

  expect(response.body.resultsVersion).toBe(1);
});

it.each(['14:20:00', '14:20:01'])(
  'refuses a release at %s when a bird arrived at 14:20:00',
  async time => {
    const race = await createRaceWithResult();

    const response = await putRace(race.id, {
      releaseAt: `2026-11-14T${time}+08:00`,
    });

    expect(response.body).toMatchObject({
      status: 422,
      fieldErrors: [{field: 'releaseAt', code: 'releaseAfterArrival'}],
    });
  },
);

it('refuses a release more than 14 days before the first arrival', async () => {
  const race = await createRaceWithResult();

  const response = await putRace(race.id, {
    releaseAt: '2026-10-31T14:19:59+08:00',
  });

  expect(response.body).toMatchObject({
    status: 422,
    fieldErrors: [{field: 'releaseAt', code: 'releaseTooEarly'}],
  });
});

it('refuses a future release for a finished race', async () => {
  const race = await createRace(server, organizer, {status: 'finished'});

  const response = await putRace(race.id, {releaseAt: FUTURE_RELEASE_AT});

  expect(response.body).toMatchObject({status: 422, code: 'releaseInFuture'});
});

it.each([
  ['upcoming', 'live', PAST_RELEASE_AT],
  ['live', 'upcoming', FUTURE_RELEASE_AT],
])(
  'changes the status from %s to %s for the release time %s',
  async (status, expectedStatus, releaseAt) => {
    const race = await createRace(server, organizer, {status});

    const response = await putRace(race.id, {releaseAt});

    expect(response.body.status).toBe(expectedStatus);
  },
);

it('keeps the entry count of a basketing list', async () => {
  const race = await createRace(server, organizer, {entryCount: 12});
  await server.database.query(
    'UPDATE races SET has_entry_list = true WHERE id = $1',
    [race.id],
  );

  const response = await putRace(race.id, {entryCount: 99});

  expect(response.body.entryCount).toBe(12);
});

it('refuses to edit a cancelled race', async () => {
  const race = await createRace(server, organizer, {status: 'cancelled'});

  const response = await putRace(race.id, {});

  expect(response.status).toBe(409);
});
