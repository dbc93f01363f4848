import {beforeEach, expect, it} from 'vitest';
import {createRace} from '../factories/races.js';
import {
  createOrganizerUser,
  type TestOrganizerUser,
} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
let organizer: TestOrganizerUser;

beforeEach(async () => {
  organizer = await createOrganizerUser(server);
});

async function fetchPage(query: object) {
  const response = await server.api
    .get('/races')
    .query({organizerId: organizer.organizerId, ...query});
  return response.body;
}

it.each([
  ['upcoming', 'soonest', [{name: 'May'}, {name: 'June'}]],
  ['live', 'latest', [{name: 'June'}, {name: 'May'}]],
  ['finished', 'latest', [{name: 'June'}, {name: 'May'}]],
])('lists %s races %s first', async (status, _order, expectedItems) => {
  await createRace(server, organizer, {
    status,
    name: 'June',
    releaseAt: '2026-06-01T00:00:00Z',
  });
  await createRace(server, organizer, {
    status,
    name: 'May',
    releaseAt: '2026-05-01T00:00:00Z',
  });

  const page = await fetchPage({status});

  expect(page.items).toMatchObject(expectedItems);
});

it('lists a cancelled race under finished', async () => {
  await createRace(server, organizer, {status: 'cancelled'});
  await createRace(server, organizer, {status: 'live'});

  const page = await fetchPage({status: 'finished'});

  expect(page.items).toMatchObject([{status: 'cancelled'}]);
});

it("omits other organizers' races when organizerId is given", async () => {
  await createRace(server, await createOrganizerUser(server));

  const page = await fetchPage({});

  expect(page.items).toEqual([]);
});

it.each(['upcoming', 'finished'])(
  'pages through %s races that share a release time',
  async status => {
    for (const name of ['A', 'B', 'C']) {
      await createRace(server, organizer, {status, name});
    }

    const firstPage = await fetchPage({status, limit: 2});
    const lastPage = await fetchPage({
      status,
      limit: 2,
      cursor: firstPage.nextCursor,
    });

    const names = [...firstPage.items, ...lastPage.items].map(
      race => race.name,
    );
    expect(names.sort()).toEqual(['A', 'B', 'C']);
  },
);
