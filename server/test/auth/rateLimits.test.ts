import {expect, it} from 'vitest';
import {createEmail} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer({
  rateLimitMultiplier: 1,
  trustedProxyCount: 1,
});

function requestCode(email: string, forwardedFor: string) {
  return server.api
    .post('/auth/request')
    .set('X-Forwarded-For', forwardedFor)
    .send({email});
}

function exhaustClientLimit(forwardedFor: string) {
  return Promise.all(
    Array.from({length: 60}, () => requestCode(createEmail(), forwardedFor)),
  );
}

it('sends five codes an hour to one address', async () => {
  const email = createEmail();

  const responses = await Promise.all(
    Array.from({length: 6}, () => requestCode(email, '192.0.2.1')),
  );

  expect(responses.map(response => response.status).sort()).toEqual([
    204, 204, 204, 204, 204, 429,
  ]);
});

it('limits one client across addresses', async () => {
  await exhaustClientLimit('192.0.2.2');

  const response = await requestCode(createEmail(), '192.0.2.2');

  expect(response.body.code).toBe('rateLimited');
});

it('counts the clients behind a trusted proxy separately', async () => {
  await exhaustClientLimit('192.0.2.3');

  const response = await requestCode(createEmail(), '192.0.2.4');

  expect(response.status).toBe(204);
});
