import type {IncomingMessage, OutgoingHttpHeaders} from 'node:http';
import {gzipSync} from 'node:zlib';
import {afterEach, expect, it, vi} from 'vitest';
import {createMetNorwayClient} from '../../src/clients/forecastClient.js';
import {startHttpStub} from '../support/httpStub.js';

const CONTACT = 'operator@example.com';
const POINT = {lat: 39.904211, lng: 116.407395};
const LAST_MODIFIED = 'Fri, 20 Mar 2026 05:20:44 GMT';

function createTimeStep(time: string, symbols: Record<string, string>) {
  const periods = Object.entries(symbols).map(([name, code]) => [
    name,
    {summary: {symbol_code: code}},
  ]);
  const details = {
    air_temperature: 7.5,
    wind_speed: 4.4,
    wind_from_direction: 201.3,
  };
  return {time, data: {instant: {details}, ...Object.fromEntries(periods)}};
}

const BODY = JSON.stringify({
  properties: {
    timeseries: [
      createTimeStep('2026-03-20T05:00:00Z', {
        next_1_hours: 'fog',
        next_6_hours: 'cloudy',
      }),
      createTimeStep('2026-03-20T06:00:00Z', {next_6_hours: 'rain'}),
      createTimeStep('2026-03-20T12:00:00Z', {}),
    ],
  },
});

async function startSource(
  status: number,
  body: string | Buffer = BODY,
  headers: OutgoingHttpHeaders = {},
) {
  const requests: IncomingMessage[] = [];
  const url = await startHttpStub((request, response) => {
    requests.push(request);
    response.writeHead(status, headers).end(body);
  });
  return {requests, client: createMetNorwayClient({contact: CONTACT, url})};
}

afterEach(() => vi.useRealTimers());

it('identifies the application and its operator', async () => {
  const {client, requests} = await startSource(200);

  await client.fetchForecast(POINT);

  expect(requests[0]?.headers['user-agent']).toBe(
    'Loftline/1.0 operator@example.com',
  );
});

it('sends four decimals of each coordinate', async () => {
  const {client, requests} = await startSource(200);

  await client.fetchForecast(POINT);

  expect(requests[0]?.url).toBe('/?lat=39.9042&lon=116.4074');
});

it('reads a time step from a gzipped body', async () => {
  const {client} = await startSource(200, gzipSync(BODY), {
    'Content-Encoding': 'gzip',
  });

  const {entries} = await client.fetchForecast(POINT);

  expect(entries?.[0]).toEqual({
    timeMs: Date.parse('2026-03-20T05:00Z'),
    tempC: 7.5,
    windMs: 4.4,
    windFromDeg: 201.3,
    symbol: 'fog',
  });
});

it('takes the symbol of the shortest period, and repeats it for the last step', async () => {
  const {client} = await startSource(200);

  const {entries} = await client.fetchForecast(POINT);

  expect(entries?.map(entry => entry.symbol)).toEqual(['fog', 'rain', 'rain']);
});

it('returns the caching headers', async () => {
  vi.setSystemTime('2026-03-20T05:21:00Z');
  const {client} = await startSource(200, BODY, {
    'Last-Modified': LAST_MODIFIED,
    Expires: 'Fri, 20 Mar 2026 05:52:28 GMT',
  });

  expect(await client.fetchForecast(POINT)).toMatchObject({
    lastModified: LAST_MODIFIED,
    expiresAt: '2026-03-20T05:52:28.000Z',
  });
});

it('keeps a response without Expires for one minute', async () => {
  vi.setSystemTime('2026-03-20T05:21:00Z');
  const {client} = await startSource(200);

  expect(await client.fetchForecast(POINT)).toMatchObject({
    expiresAt: '2026-03-20T05:22:00.000Z',
  });
});

it('accepts a 203 response and reports the deprecation', async () => {
  const {client} = await startSource(203);

  expect(await client.fetchForecast(POINT)).toMatchObject({
    entries: {length: 3},
    isDeprecated: true,
  });
});

it('sends Last-Modified back as If-Modified-Since', async () => {
  const {client, requests} = await startSource(304);

  await client.fetchForecast(POINT, LAST_MODIFIED);

  expect(requests[0]?.headers['if-modified-since']).toBe(LAST_MODIFIED);
});

it('returns no entries for a 304 response', async () => {
  const {client} = await startSource(304);

  expect(await client.fetchForecast(POINT, LAST_MODIFIED)).toMatchObject({
    entries: undefined,
    lastModified: LAST_MODIFIED,
  });
});

it.each([403, 429])(
  'sends no further request after status %i',
  async status => {
    const {client, requests} = await startSource(status);
    await expect(client.fetchForecast(POINT)).rejects.toThrow(
      `status ${status}`,
    );

    await expect(client.fetchForecast(POINT)).rejects.toThrow('suspended');

    expect(requests).toHaveLength(1);
  },
);

it('resumes one minute after status 429', async () => {
  vi.setSystemTime('2026-03-20T05:21:00Z');
  const {client, requests} = await startSource(429);
  await expect(client.fetchForecast(POINT)).rejects.toThrow('status 429');
  vi.setSystemTime('2026-03-20T05:22:00Z');

  await expect(client.fetchForecast(POINT)).rejects.toThrow('status 429');

  expect(requests).toHaveLength(2);
});

it('rejects when the source does not answer in time', async () => {
  const url = await startHttpStub(() => undefined);
  const client = createMetNorwayClient({contact: CONTACT, url, timeoutMs: 20});

  await expect(client.fetchForecast(POINT)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});

it.each(['<html>39.9042</html>', '{}', '{"properties":{"timeseries":[]}}'])(
  'rejects the malformed body %s without quoting it',
  async body => {
    const {client} = await startSource(200, body);

    await expect(client.fetchForecast(POINT)).rejects.toMatchObject({
      message: 'forecast source returned a malformed body',
    });
  },
);
