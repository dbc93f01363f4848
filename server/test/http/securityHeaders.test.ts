import {expect, it} from 'vitest';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('forbids a browser to treat a response as a page', async () => {
  const {headers} = await server.api.get('/races');

  expect(headers).toMatchObject({
    'content-security-policy': "default-src 'none';frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
  });
});
