import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {runTransaction} from '../../src/database/transaction.js';
import {createPigeon} from '../factories/pigeons.js';
import {createRaceDay, createRingNumber} from '../factories/raceDay.js';
import {createUpload} from '../factories/uploads.js';
import {createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('stores the normalized ring number', async () => {
  const user = await createUser(server);

  const response = await user.api
    .put(`/me/pigeons/${randomUUID()}`)
    .send({ringNumber: '24.10.0123456'});

  expect(response.body.ringNumber).toBe('2024-10-0123456');
});

it('names the field of an invalid ring number', async () => {
  const user = await createUser(server);

  const response = await user.api
    .put(`/me/pigeons/${randomUUID()}`)
    .send({ringNumber: '24-000965'});

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'ringNumber', code: 'invalidRingNumber'},
  ]);
});

it('returns 409 when the user has another pigeon with the ring', async () => {
  const user = await createUser(server);
  await createPigeon(user, {ringNumber: 'NL14-1234567'});

  const response = await user.api
    .put(`/me/pigeons/${randomUUID()}`)
    .send({ringNumber: 'NL141234567'});

  expect(response.body).toMatchObject({status: 409, code: 'duplicatePigeon'});
});

it("refuses another user's upload as the photo", async () => {
  const photoUrl = await createUpload(await createUser(server));
  const user = await createUser(server);

  const response = await user.api
    .put(`/me/pigeons/${randomUUID()}`)
    .send({ringNumber: '2024-10-0123456', photoUrl});

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'photoUrl', code: 'invalidUpload'},
  ]);
});

it("saves a pigeon while its ring's result is being deleted", async () => {
  const {user, addResult} = await createRaceDay(server);
  const {id, ringNumber} = await addResult(createRingNumber());

  const response = await runTransaction(server.database, async transaction => {
    await transaction.query('DELETE FROM result_entries WHERE id = $1', [id]);
    return user.api.put(`/me/pigeons/${randomUUID()}`).send({ringNumber});
  });

  expect(response.status).toBe(200);
});

it('accepts a repeated deletion', async () => {
  const user = await createUser(server);
  const pigeon = await createPigeon(user);
  await user.api.delete(`/me/pigeons/${pigeon.id}`);

  const response = await user.api.delete(`/me/pigeons/${pigeon.id}`);

  expect(response.status).toBe(204);
});

it('continues the list at the cursor', async () => {
  const user = await createUser(server);
  await createPigeon(user, {ringNumber: '2024-10-0000001'});
  await createPigeon(user, {ringNumber: '2025-10-0000001'});
  const firstPage = await user.api.get('/me/pigeons?limit=1');

  const secondPage = await user.api.get(
    `/me/pigeons?limit=1&cursor=${firstPage.body.nextCursor}`,
  );

  expect(secondPage.body).toMatchObject({
    items: [{ringNumber: '2024-10-0000001'}],
    nextCursor: null,
  });
});
