import {beforeEach, describe, expect, it, vi} from 'vitest';
import {evictForecasts} from '../../src/modules/weather/forecastQueries.js';
import type {LineWeather} from '../../src/modules/weather/schemas.js';
import {
  createForecastEntry,
  createLineCoordinates,
} from '../factories/forecasts.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer({rateLimitMultiplier: 1});
const fetchForecast = vi.spyOn(server.forecastClient, 'fetchForecast');
const FROM = '2026-03-20T06:00:00.000Z';
const SOURCE_RESPONSE = {
  entries: [
    createForecastEntry(FROM, {tempC: 6, windMs: 5, windFromDeg: 270}),
    createForecastEntry('2026-03-20T12:00Z', {
      tempC: 18,
      windMs: 5,
      windFromDeg: 270,
    }),
  ],
  lastModified: 'Fri, 20 Mar 2026 05:20:44 GMT',
  expiresAt: '2199-01-01T00:00:00.000Z',
  isDeprecated: false,
};

beforeEach(async () => {
  await server.database.query('DELETE FROM forecasts; DELETE FROM rate_limits');
  fetchForecast.mockReset().mockResolvedValue(SOURCE_RESPONSE);
});

function getPointWeather(query = {}) {
  return server.api
    .get('/weather')
    .query({lat: 39.9, lng: 116.4, from: FROM, hours: 1, ...query});
}

function getLineWeather(coordinates: object) {
  return server.api
    .get('/weather/line')
    .query({...coordinates, from: FROM, hours: 1});
}

async function storeExpiredForecast() {
  await getPointWeather();
  await server.database.query(
    "UPDATE forecasts SET fetched_at = '2020-01-01T02:00Z', expires_at = '2020-01-01T02:30Z'",
  );
}

async function exhaustClientQuota() {
  await server.database.query(
    "UPDATE rate_limits SET points = 200 WHERE key LIKE 'forecastPointByClient%'",
  );
}

describe('GET /weather', () => {
  it('returns one sample for each hour', async () => {
    const response = await getPointWeather({hours: 2});

    expect(response.body).toMatchObject([
      {
        lat: 39.9,
        lng: 116.4,
        time: FROM,
        tempC: 6,
        windMs: 5,
        windFromDeg: 270,
        symbol: 'clearsky_day',
      },
      {time: '2026-03-20T07:00:00.000Z', tempC: 8},
    ]);
  });

  it('returns no samples beyond the forecast', async () => {
    const response = await getPointWeather({from: '2026-04-20T06:00:00Z'});

    expect(response.body).toEqual([]);
  });

  it.each([{lat: 91}, {lng: ''}, {hours: 241}, {from: '2026-03-20'}])(
    'names the invalid parameter in %o',
    async query => {
      const response = await getPointWeather(query);

      expect(response.body.fieldErrors).toMatchObject([
        {field: Object.keys(query)[0]},
      ]);
    },
  );

  it('returns 503 when the source fails and nothing is stored', async () => {
    fetchForecast.mockRejectedValue(new Error('outage'));

    const response = await getPointWeather();

    expect(response.body).toMatchObject({
      status: 503,
      code: 'weatherUnavailable',
    });
  });
});

describe('GET /weather/line', () => {
  it('gives an eastbound line across the antimeridian a full tailwind from the west', async () => {
    const response = await getLineWeather({
      startLat: 0,
      startLng: 179.5,
      endLat: 0,
      endLng: -179.5,
    });

    const {points} = response.body as LineWeather;
    expect(points.map(point => point.samples[0]?.tailwindMps)).toEqual([
      5, 5, 5, 5,
    ]);
  });

  it('serves a line with more points than one second of upstream requests', async () => {
    const response = await getLineWeather(createLineCoordinates(500_000));

    expect(response.body.points).toHaveLength(11);
  });

  it('makes one upstream request for each point of 200 simultaneous requests', async () => {
    await Promise.all(
      Array.from({length: 200}, () =>
        getLineWeather(createLineCoordinates(300_000)).expect(200),
      ),
    );

    expect(fetchForecast).toHaveBeenCalledTimes(7);
  });
});

describe('forecast cache', () => {
  it('shares a forecast between positions that round to the same two decimals', async () => {
    await getPointWeather({lat: 39.9012});
    await getPointWeather({lat: 39.8987});

    expect(fetchForecast.mock.calls).toEqual([
      [{lat: 39.9, lng: 116.4}, undefined],
    ]);
  });

  it('revalidates an expired forecast with its Last-Modified value', async () => {
    await storeExpiredForecast();

    await getPointWeather();

    expect(fetchForecast).toHaveBeenLastCalledWith(
      {lat: 39.9, lng: 116.4},
      'Fri, 20 Mar 2026 05:20:44 GMT',
    );
  });

  it('renews the stored entries when the source reports no change', async () => {
    await storeExpiredForecast();
    fetchForecast.mockResolvedValue({...SOURCE_RESPONSE, entries: undefined});

    const response = await getPointWeather();

    expect(response.body).toMatchObject([
      {tempC: 6, fetchedAt: expect.not.stringContaining('2020')},
    ]);
  });

  it('serves an expired forecast with its age when the source fails', async () => {
    await storeExpiredForecast();
    fetchForecast.mockRejectedValue(new Error('outage'));

    const response = await getPointWeather();

    expect(response.body).toMatchObject([
      {tempC: 6, fetchedAt: '2020-01-01T02:00:00.000Z'},
    ]);
  });

  it('evicts a forecast that is older than three days', async () => {
    await storeExpiredForecast();

    await evictForecasts(server.database, 10);

    expect(
      (await server.database.query('SELECT lat FROM forecasts')).rows,
    ).toEqual([]);
  });

  it('evicts the oldest forecasts beyond the row limit', async () => {
    await getPointWeather({lat: 1});
    await server.database.query(
      "UPDATE forecasts SET fetched_at = now() - interval '1 hour'",
    );
    await getPointWeather({lat: 2});

    await evictForecasts(server.database, 1);

    expect(
      (await server.database.query('SELECT lat FROM forecasts')).rows,
    ).toEqual([{lat: 2}]);
  });
});

describe('a client past its quota', () => {
  beforeEach(async () => {
    await getPointWeather();
    await exhaustClientQuota();
  });

  it('gets 429 for an uncached position', async () => {
    const response = await getPointWeather({lat: 10});

    expect(response.status).toBe(429);
  });

  it('still gets a cached position', async () => {
    const response = await getPointWeather();

    expect(response.status).toBe(200);
  });
});
