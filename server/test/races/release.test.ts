import {expect, it} from 'vitest';
import {raceJobs, startDueRaces} from '../../src/modules/races/jobs.js';
import {runRaceTransaction} from '../../src/modules/races/raceTransaction.js';
import {startJobs} from '../../src/scheduler.js';
import {
  createRace,
  FUTURE_RELEASE_AT,
  PAST_RELEASE_AT,
} from '../factories/races.js';
import {createOrganizerUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const organizer = await createOrganizerUser(server);

function createDueRace() {
  return createRace(server, organizer, {
    status: 'upcoming',
    releaseAt: PAST_RELEASE_AT,
  });
}

async function fetchStatus(raceId: string) {
  const response = await organizer.api.get(`/races/${raceId}`);
  return response.body.status;
}

it('starts an overdue race as soon as the jobs start', async () => {
  const race = await createDueRace();

  const stopJobs = startJobs(raceJobs, server.context);
  await stopJobs();

  expect(await fetchStatus(race.id)).toBe('live');
});

it.each([
  ['upcoming', FUTURE_RELEASE_AT],
  ['draft', PAST_RELEASE_AT],
  ['cancelled', PAST_RELEASE_AT],
])('keeps the status %s for the release time %s', async (status, releaseAt) => {
  const race = await createRace(server, organizer, {status, releaseAt});

  await startDueRaces(server.context);

  expect(await fetchStatus(race.id)).toBe(status);
});

it('starts a due race while another is locked', async () => {
  const lockedRace = await createDueRace();
  const race = await createDueRace();

  await runRaceTransaction(
    server.database,
    {raceId: lockedRace.id, organizerId: organizer.organizerId},
    () => startDueRaces(server.context),
  );

  expect(await fetchStatus(race.id)).toBe('live');
});
