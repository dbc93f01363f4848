import {expect, it} from 'vitest';
import {createRaceDay, createRingNumber} from '../factories/raceDay.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('adds the rings of the named owner only', async () => {
  const day = await createRaceDay(server);
  await day.importEntries(['2024-10-0000001'], '李伟');
  await day.importEntries(['2024-10-0000002'], '李伟民');

  const response = await day.user.api
    .put(`/me/races/${day.race.id}/pigeons`)
    .send({ownerName: '李伟'});

  expect(response.body.addedPigeons).toMatchObject([
    {ringNumber: '2024-10-0000001'},
  ]);
});

it('leaves a pigeon that the user already has unchanged', async () => {
  const day = await createRaceDay(server);
  await day.importEntries([day.ringNumber]);

  await day.user.api
    .put(`/me/races/${day.race.id}/pigeons`)
    .send({ownerName: 'Li Wei'})
    .expect(200);

  const response = await day.user.api.get('/me/pigeons');
  expect(response.body.items).toMatchObject([{name: 'Silver Arrow'}]);
});

it("returns 404 for a draft's basketing list", async () => {
  const day = await createRaceDay(server, {status: 'draft'});
  await day.importEntries([createRingNumber()]);

  const response = await day.user.api
    .put(`/me/races/${day.race.id}/pigeons`)
    .send({ownerName: 'Li Wei'});

  expect(response.status).toBe(404);
});
