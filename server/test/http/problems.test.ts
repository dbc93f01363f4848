import {expect, it} from 'vitest';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('answers an unknown route with an RFC 9457 problem', async () => {
  const response = await server.api.get('/unknown');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({status: 404, code: 'notFound'});
});

it('returns 400 for malformed JSON', async () => {
  const response = await server.api
    .post('/auth/request')
    .type('json')
    .send('{"email":');

  expect(response.body).toMatchObject({status: 400, code: 'malformedRequest'});
});

it('returns 413 for a JSON body over 1 MB', async () => {
  const response = await server.api
    .post('/auth/request')
    .send({email: 'a'.repeat(1_100_000)});

  expect(response.body).toMatchObject({status: 413, code: 'requestTooLarge'});
});

it('names a missing field', async () => {
  const response = await server.api.post('/auth/request').send({});

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'email', code: 'required'},
  ]);
});
