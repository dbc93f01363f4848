import {expect, it} from 'vitest';
import {createOrganizerUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('compresses a large JSON response', async () => {
  const {api} = await createOrganizerUser(server);

  const response = await api.get('/time-zones').set('Accept-Encoding', 'gzip');

  expect(response.headers['content-encoding']).toBe('gzip');
});
