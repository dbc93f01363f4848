import {expect, it} from 'vitest';
import {createNewsItem} from '../factories/news.js';
import {createRace} from '../factories/races.js';
import {createResult} from '../factories/results.js';
import {createUpload} from '../factories/uploads.js';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it.each(['pending', 'rejected'])(
  'deletes a %s application with its owner',
  async status => {
    const owner = await createOrganizerUser(server, {status});

    await owner.api.delete('/me').expect(204);

    const {rows} = await server.database.query(
      'SELECT id FROM organizers WHERE id = $1',
      [owner.organizerId],
    );
    expect(rows).toEqual([]);
  },
);

it('removes the organizer from the directory', async () => {
  const owner = await createOrganizerUser(server, {name: 'Closing Club'});

  await owner.api.delete('/me').expect(204);

  expect((await server.api.get('/organizers').expect(200)).text).not.toContain(
    'Closing Club',
  );
});

it('erases the street address', async () => {
  const owner = await createOrganizerUser(server);

  await owner.api.delete('/me').expect(204);

  const {rows} = await server.database.query(
    'SELECT address_text FROM organizers WHERE id = $1',
    [owner.organizerId],
  );
  expect(rows).toEqual([{address_text: ''}]);
});

it('keeps the published results', async () => {
  const owner = await createOrganizerUser(server);
  const race = await createRace(server, owner, {status: 'finished'});
  await createResult(server, race);

  await owner.api.delete('/me').expect(204);

  expect(
    (await server.api.get(`/races/${race.id}/results`)).body.items,
  ).toMatchObject([{ringNumber: '2024-10-0123456'}]);
});

it('finishes a live race that has results', async () => {
  const owner = await createOrganizerUser(server);
  const race = await createRace(server, owner, {status: 'live'});
  await createResult(server, race);

  await owner.api.delete('/me').expect(204);

  expect((await server.api.get(`/races/${race.id}`)).body.status).toBe(
    'finished',
  );
});

it.each(['upcoming', 'live'])(
  'cancels a race that is %s and has no results',
  async status => {
    const owner = await createOrganizerUser(server);
    const race = await createRace(server, owner, {status});

    await owner.api.delete('/me').expect(204);

    expect((await server.api.get(`/races/${race.id}`)).body.status).toBe(
      'cancelled',
    );
  },
);

it("tells a race's followers of its cancellation", async () => {
  const owner = await createOrganizerUser(server);
  const race = await createRace(server, owner, {status: 'upcoming'});
  const follower = await createUser(server);
  await follower.api.put(`/me/follows/race/${race.id}`).expect(200);

  await owner.api.delete('/me').expect(204);

  expect(
    (await follower.api.get('/me/notifications')).body.items,
  ).toMatchObject([{kind: 'cancelled'}]);
});

it('deletes a draft race', async () => {
  const owner = await createOrganizerUser(server);
  const race = await createRace(server, owner, {status: 'draft'});

  await owner.api.delete('/me').expect(204);

  const {rows} = await server.database.query(
    'SELECT id FROM races WHERE id = $1',
    [race.id],
  );
  expect(rows).toEqual([]);
});

it('ends the follows of the organizer', async () => {
  const owner = await createOrganizerUser(server);
  const follower = await createUser(server);
  await follower.api
    .put(`/me/follows/organizer/${owner.organizerId}`)
    .expect(200);

  await owner.api.delete('/me').expect(204);

  expect((await follower.api.get('/me/follows')).body.items).toEqual([]);
});

it("deletes the images of the organizer's logo and news", async () => {
  const owner = await createOrganizerUser(server);
  const url = await createUpload(owner);
  await server.database.query(
    'UPDATE organizers SET logo_url = $1 WHERE id = $2',
    [url, owner.organizerId],
  );
  await createNewsItem(owner, {coverUrl: url, imageUrls: [url]});

  await owner.api.delete('/me').expect(204);

  expect((await server.api.get(url)).status).toBe(404);
});
