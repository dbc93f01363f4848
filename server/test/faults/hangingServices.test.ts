import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {afterAll, describe, expect, it} from 'vitest';
import {createMetNorwayClient} from '../../src/clients/forecastClient.js';
import {createSmtpMailer} from '../../src/clients/mailer.js';
import {createOsrmClient} from '../../src/clients/routingClient.js';
import {createEmail} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

/** More than the database pool holds, so a connection that is held during the wait would block other routes. */
const REQUEST_COUNT = 12;

// Accepts connections and never answers.
const silentService = createServer(socket =>
  socket.on('error', () => undefined).resume(),
).listen(0, '127.0.0.1');
await once(silentService, 'listening');
afterAll(() => {
  silentService.close();
});
const host = `127.0.0.1:${(silentService.address() as AddressInfo).port}`;

function startServerWithTimeout(timeoutMs: number) {
  return startTestServer({
    mailer: createSmtpMailer({
      url: `smtp://${host}`,
      from: 'codes@example.com',
      timeoutMs,
    }),
    forecastClient: createMetNorwayClient({
      url: `http://${host}`,
      contact: 'operator@example.com',
      timeoutMs,
    }),
    routingClient: createOsrmClient({url: `http://${host}`, timeoutMs}),
  });
}

const shortTimeoutServer = await startServerWithTimeout(200);
const longTimeoutServer = await startServerWithTimeout(60_000);

describe.each([
  {
    service: 'SMTP',
    expectedCode: 'mailUnavailable',
    sendRequest: api => api.post('/auth/request').send({email: createEmail()}),
  },
  {
    service: 'the forecast source',
    expectedCode: 'weatherUnavailable',
    sendRequest: api => api.get('/weather?lat=39.8&lng=116.8'),
  },
  {
    service: 'OSRM',
    expectedCode: 'routingUnavailable',
    sendRequest: api => api.get('/route?from=39.7,116.7&to=39.8,116.8'),
  },
])('when $service hangs', ({expectedCode, sendRequest}) => {
  it(`answers 503 ${expectedCode} at the timeout`, async () => {
    const response = await sendRequest(shortTimeoutServer.api);

    expect(response.body).toMatchObject({status: 503, code: expectedCode});
  });

  it('serves other routes while requests wait for it', async () => {
    const sockets = [];
    const recordSocket = socket => sockets.push(socket);
    const destroySocket = socket => socket.destroy();
    silentService.on('connection', recordSocket);
    const waitingRequests = Promise.all(
      Array.from({length: REQUEST_COUNT}, () =>
        sendRequest(longTimeoutServer.api),
      ),
    );
    await once(silentService, 'connection');

    const response = await longTimeoutServer.api.get('/races');

    silentService
      .off('connection', recordSocket)
      .on('connection', destroySocket);
    sockets.forEach(destroySocket);
    await waitingRequests;
    silentService.off('connection', destroySocket);
    expect(response.status).toBe(200);
  });
});
