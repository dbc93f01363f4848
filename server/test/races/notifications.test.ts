import {expect, it} from 'vitest';
import {startDueRaces} from '../../src/modules/races/jobs.js';
import {transitionRace} from '../../src/modules/races/lifecycle.js';
import {changeOwnRace} from '../../src/modules/races/raceChanges.js';
import {createPigeon} from '../factories/pigeons.js';
import {
  createRace,
  createRaceInput,
  FUTURE_RELEASE_AT,
  PAST_RELEASE_AT,
} from '../factories/races.js';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const secondServer = await startTestServer({databaseUrl: server.databaseUrl});
const organizer = await createOrganizerUser(server);

async function createFollowedRace(status: string, releaseAt = PAST_RELEASE_AT) {
  const race = await createRace(server, organizer, {status, releaseAt});
  const follower = await createUser(server);
  await follower.api.put(`/me/follows/race/${race.id}`);
  return race;
}

async function listNotificationKinds(raceId: string) {
  const {rows} = await server.database.query(
    'SELECT kind FROM notifications WHERE race_id = $1',
    [raceId],
  );
  return rows.map(row => row.kind);
}

it.each([
  ['finished', 'final'],
  ['cancelled', 'cancelled'],
])('notifies followers when a race is %s', async (status, kind) => {
  const race = await createFollowedRace('live');

  await organizer.api.put(`/races/${race.id}/status`).send({status});

  expect(await listNotificationKinds(race.id)).toEqual([kind]);
});

it('notifies once when a status request is repeated', async () => {
  const race = await createFollowedRace('live');

  await organizer.api
    .put(`/races/${race.id}/status`)
    .send({status: 'finished'})
    .expect(200);
  await organizer.api
    .put(`/races/${race.id}/status`)
    .send({status: 'finished'})
    .expect(200);

  expect(await listNotificationKinds(race.id)).toEqual(['final']);
});

it('rolls a transition back when its notifications cannot be stored', async () => {
  const race = await createFollowedRace('live');
  await server.database.query(
    `ALTER TABLE notifications ADD CONSTRAINT refused_race CHECK (race_id <> '${race.id}')`,
  );

  await expect(
    changeOwnRace(server.context, race.id, organizer.organizerId, transaction =>
      transitionRace(transaction, race, 'finished'),
    ),
  ).rejects.toThrow('refused_race');

  const response = await server.api.get(`/races/${race.id}`);
  expect(response.body.status).toBe('live');
});

it('reports an edit that delays the release as a postponement', async () => {
  const race = await createFollowedRace('upcoming', FUTURE_RELEASE_AT);

  await organizer.api
    .put(`/races/${race.id}`)
    .send(createRaceInput({releaseAt: '2126-11-15T06:00:00+08:00'}));

  expect(await listNotificationKinds(race.id)).toEqual(['postponed']);
});

it('does not notify followers of a new name', async () => {
  const race = await createFollowedRace('upcoming', FUTURE_RELEASE_AT);

  await organizer.api
    .put(`/races/${race.id}`)
    .send(createRaceInput({name: 'Winter Open', releaseAt: FUTURE_RELEASE_AT}))
    .expect(200);

  expect(await listNotificationKinds(race.id)).toEqual([]);
});

it("notifies a basketed pigeon's owner when the draft is published", async () => {
  const race = await createRace(server, organizer, {
    status: 'draft',
    releaseAt: FUTURE_RELEASE_AT,
  });
  const pigeon = await createPigeon(await createUser(server));
  await server.database.query(
    `INSERT INTO race_entries (race_id, ring_number, owner_name) VALUES ($1, $2, 'Li Wei')`,
    [race.id, pigeon.ringNumber],
  );

  await organizer.api
    .put(`/races/${race.id}/status`)
    .send({status: 'upcoming'});

  expect(await listNotificationKinds(race.id)).toEqual(['basketed']);
});

it('notifies of a release once when several processes run the job', async () => {
  const race = await createFollowedRace('upcoming');

  await Promise.all(
    [server, secondServer, server, secondServer].map(({context}) =>
      startDueRaces(context),
    ),
  );

  expect(await listNotificationKinds(race.id)).toEqual(['released']);
});
