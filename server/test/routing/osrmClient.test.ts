import {expect, it} from 'vitest';
import {createOsrmClient} from '../../src/clients/routingClient.js';
import {startHttpStub} from '../support/httpStub.js';
import {OSRM_STEPS} from './osrmSteps.js';

const REQUEST = {
  from: {lat: 39.7, lng: 116.7},
  to: {lat: 39.701, lng: 116.701},
};
const ROUTE_BODY = {code: 'Ok', routes: [{legs: [{steps: OSRM_STEPS}]}]};

async function startOsrmStub(status: number, body: object, basePath = '') {
  const requestUrls: URL[] = [];
  const url = await startHttpStub((request, response) => {
    requestUrls.push(new URL(request.url ?? '', url));
    response.writeHead(status).end(JSON.stringify(body));
  });
  return {client: createOsrmClient({url: url + basePath}), requestUrls};
}

it('returns the steps of the route', async () => {
  const {client} = await startOsrmStub(200, ROUTE_BODY);

  expect(await client.fetchSteps(REQUEST)).toEqual(OSRM_STEPS);
});

it('sends longitude first, below the base path', async () => {
  const {client, requestUrls} = await startOsrmStub(200, ROUTE_BODY, '/osrm/');

  await client.fetchSteps(REQUEST);

  expect(requestUrls[0]?.pathname).toBe(
    '/osrm/route/v1/driving/116.700000,39.700000;116.701000,39.701000',
  );
});

it('requests GeoJSON steps with a snapping radius for each point', async () => {
  const {client, requestUrls} = await startOsrmStub(200, ROUTE_BODY);

  await client.fetchSteps(REQUEST);

  expect(requestUrls[0]?.search).toBe(
    '?steps=true&geometries=geojson&overview=false&radiuses=5000;5000',
  );
});

it('constrains only the start to the heading', async () => {
  const {client, requestUrls} = await startOsrmStub(200, ROUTE_BODY);

  await client.fetchSteps({...REQUEST, headingDeg: 44.6});

  expect(requestUrls[0]?.searchParams.get('bearings')).toBe('45,90;');
});

it.each(['NoRoute', 'NoSegment'])('returns undefined for %s', async code => {
  const {client} = await startOsrmStub(400, {code});

  expect(await client.fetchSteps(REQUEST)).toBeUndefined();
});

it('rejects with any other error code', async () => {
  const {client} = await startOsrmStub(400, {code: 'InvalidQuery'});

  await expect(client.fetchSteps(REQUEST)).rejects.toThrow('code InvalidQuery');
});

it('rejects with the status of a server error', async () => {
  const {client} = await startOsrmStub(502, {});

  await expect(client.fetchSteps(REQUEST)).rejects.toThrow('status 502');
});

it('rejects a route with malformed steps', async () => {
  const {client} = await startOsrmStub(200, {
    code: 'Ok',
    routes: [{legs: [{steps: [{}, {}]}]}],
  });

  await expect(client.fetchSteps(REQUEST)).rejects.toMatchObject({
    name: 'ZodError',
  });
});

it('rejects when the server does not respond within the timeout', async () => {
  const url = await startHttpStub(() => undefined);
  const client = createOsrmClient({url, timeoutMs: 20});

  await expect(client.fetchSteps(REQUEST)).rejects.toMatchObject({
    name: 'TimeoutError',
  });
});
