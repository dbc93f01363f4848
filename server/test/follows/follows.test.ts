import {expect, it} from 'vitest';
import {createRace} from '../factories/races.js';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function getFollowerCount(organizerId: string) {
  const {rows} = await server.database.query(
    'SELECT follower_count FROM organizers WHERE id = $1',
    [organizerId],
  );
  return rows[0].follower_count;
}

it('counts a follower once when the follow is sent concurrently', async () => {
  const {organizerId} = await createOrganizerUser(server);
  const user = await createUser(server);

  await Promise.all(
    [1, 2, 3].map(() =>
      user.api.put(`/me/follows/organizer/${organizerId}`).expect(200),
    ),
  );

  expect(await getFollowerCount(organizerId)).toBe(1);
});

it('removes a follower once when the unfollow is repeated', async () => {
  const {organizerId} = await createOrganizerUser(server);
  const user = await createUser(server);
  await user.api.put(`/me/follows/organizer/${organizerId}`);

  await Promise.all(
    [1, 2].map(() =>
      user.api.delete(`/me/follows/organizer/${organizerId}`).expect(204),
    ),
  );

  expect(await getFollowerCount(organizerId)).toBe(0);
});

it('returns 404 for a draft race', async () => {
  const race = await createRace(server, await createOrganizerUser(server), {
    status: 'draft',
  });
  const user = await createUser(server);

  const response = await user.api.put(`/me/follows/race/${race.id}`);

  expect(response.status).toBe(404);
});

it('refuses to follow the caller', async () => {
  const user = await createUser(server);

  const response = await user.api.put(`/me/follows/user/${user.id}`);

  expect(response.body.fieldErrors).toMatchObject([{field: 'targetId'}]);
});
