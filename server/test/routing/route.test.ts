import {afterEach, expect, it, vi} from 'vitest';
import {startTestServer} from '../support/testServer.js';

const {api, context, databaseUrl} = await startTestServer();
const limitedServer = await startTestServer({
  databaseUrl,
  trustedProxyCount: 1,
  rateLimitMultiplier: 1 / 120,
});

const QUERY = {from: '39.745,116.765', to: '39.752,116.77'};

afterEach(() => vi.restoreAllMocks());

function getInstructions(route: {steps: {instruction: string}[]}) {
  return route.steps.map(step => step.instruction);
}

it('returns a visitor a line from the start to the destination', async () => {
  const {body} = await api.get('/route').query(QUERY).expect(200);

  expect([body.points[0], body.points.at(-1)]).toEqual([
    {lat: 39.745, lng: 116.765},
    {lat: 39.752, lng: 116.77},
  ]);
});

it('writes the steps in English by default', async () => {
  const {body} = await api.get('/route').query(QUERY);

  expect(getInstructions(body)).toEqual([
    'Head north on Tongxiang Road',
    'Turn right onto Xiji Road',
    'Turn left onto Chaobai Road',
    'Turn right onto Yunhe Road',
    'The venue is on the right',
  ]);
});

it('writes the steps in Chinese on request', async () => {
  const {body} = await api.get('/route').query({...QUERY, language: 'zh-Hans'});

  expect(getInstructions(body)[1]).toBe('右转，驶入Xiji Road');
});

it('passes the heading to the routing service', async () => {
  const fetchSteps = vi.spyOn(context.routingClient, 'fetchSteps');

  await api.get('/route').query({...QUERY, headingDeg: '92.5'});

  expect(fetchSteps).toHaveBeenCalledWith(
    expect.objectContaining({headingDeg: 92.5}),
  );
});

it('returns a route of no length when the points are equal', async () => {
  const {body} = await api.get('/route').query({...QUERY, to: QUERY.from});

  expect(body).toMatchObject({distanceM: 0, etaS: 0});
});

it('returns 404 when no road joins the points', async () => {
  const {body} = await api.get('/route').query({...QUERY, from: '51.5,-0.12'});

  expect(body).toMatchObject({status: 404, code: 'noRoute'});
});

it('returns 503 when the routing service fails', async () => {
  vi.spyOn(context.routingClient, 'fetchSteps').mockRejectedValue(
    new Error('connection refused'),
  );

  const {body} = await api.get('/route').query(QUERY);

  expect(body).toMatchObject({status: 503, code: 'routingUnavailable'});
});

it.each([
  [{from: undefined}, 'from'],
  [{from: '39.745'}, 'from'],
  [{from: '39.745,'}, 'from'],
  [{from: '39.7,116.7;39.8,116.8'}, 'from'],
  [{to: '116.77,39.752'}, 'to.lat'],
  [{to: '39.752,181'}, 'to.lng'],
  [{headingDeg: '361'}, 'headingDeg'],
  [{language: 'zh'}, 'language'],
])('returns 422 for %o and names %s', async (parameters, field) => {
  const {body} = await api.get('/route').query({...QUERY, ...parameters});

  expect(body).toMatchObject({status: 422, fieldErrors: [{field}]});
});

it('returns 429 past the rate limit of the client', async () => {
  const requestRoute = () =>
    limitedServer.api
      .get('/route')
      .query(QUERY)
      .set('X-Forwarded-For', '192.0.2.1');
  await requestRoute().expect(200);

  const response = await requestRoute();

  expect(response.status).toBe(429);
});
