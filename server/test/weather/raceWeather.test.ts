import {beforeEach, expect, it} from 'vitest';
import {storeRaceForecastsJob} from '../../src/modules/weather/jobs.js';
import {createRace} from '../factories/races.js';
import {createOrganizerUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const organizer = await createOrganizerUser(server);

beforeEach(async () => {
  await server.database.query(
    'DELETE FROM races; DELETE FROM forecasts; DELETE FROM rate_limits',
  );
  server.forecastClient.isAvailable = true;
});

/** The line has three sample points, which keeps a test within one second's upstream requests. */
async function createShortRace(
  status: string,
  releaseAt = new Date().toISOString(),
) {
  const race = await createRace(server, organizer, {status, releaseAt});
  await server.database.query(
    'UPDATE races SET release_lat = 39, release_lng = 116.5',
  );
  return race;
}

async function getRaceWeather(race: {id: string}) {
  return (await server.api.get(`/weather/races/${race.id}`)).body;
}

function computeFutureTime(hourCount: number) {
  return new Date(Date.now() + hourCount * 3_600_000).toISOString();
}

function createLiveRace() {
  // A release in the past could fall into the previous hour, which no forecast covers.
  return createShortRace('live', computeFutureTime(0.02));
}

async function createRaceWithStoredForecast() {
  const race = await createLiveRace();
  await storeRaceForecastsJob.execute(server.context);
  return race;
}

it("estimates an upcoming race's arrivals from its exact release time", async () => {
  const race = await createShortRace('upcoming', computeFutureTime(30));

  expect(await getRaceWeather(race)).toMatchObject({
    status: 'current',
    arrivalEstimate: {status: 'estimated', releaseAt: race.releaseAt},
  });
});

it('says when the forecast will reach a distant release', async () => {
  const race = await createShortRace('upcoming', '2150-05-20T06:00:00Z');

  expect(await getRaceWeather(race)).toMatchObject({
    status: 'beyondForecast',
    availableAt: '2150-05-12T06:00:00.000Z',
  });
});

it('shows a finished race the forecast and estimate that were stored at its release', async () => {
  const race = await createRaceWithStoredForecast();
  await server.database.query(
    "UPDATE races SET status = 'finished'; DELETE FROM forecasts",
  );

  expect(await getRaceWeather(race)).toMatchObject({
    status: 'stored',
    weather: {points: {length: 3}},
    arrivalEstimate: {status: 'estimated', releaseAt: race.releaseAt},
  });
});

it('reports a finished race without a stored forecast', async () => {
  const race = await createShortRace('finished', '2020-05-20T06:00:00Z');

  expect(await getRaceWeather(race)).toMatchObject({
    status: 'notStored',
    weather: null,
  });
});

it('stores the forecast on a later run after an outage', async () => {
  const race = await createLiveRace();
  server.forecastClient.isAvailable = false;
  await storeRaceForecastsJob.execute(server.context);
  server.forecastClient.isAvailable = true;

  // The failed run's other requests can still be pending, and a run that joins one fails too.
  await expect
    .poll(async () => {
      await storeRaceForecastsJob.execute(server.context);
      return getRaceWeather(race);
    })
    .toMatchObject({arrivalEstimate: {status: 'estimated'}});
});

it("serves a live race's stored forecast during an outage", async () => {
  const race = await createRaceWithStoredForecast();
  await server.database.query('DELETE FROM forecasts');
  server.forecastClient.isAvailable = false;

  expect(await getRaceWeather(race)).toMatchObject({
    status: 'current',
    weather: {points: {length: 3}},
  });
});

it('estimates from the stored forecast after the release time is corrected', async () => {
  const race = await createRaceWithStoredForecast();
  const releaseAt = computeFutureTime(0.5);

  await server.database.query(
    "UPDATE races SET status = 'finished', release_at = $1",
    [releaseAt],
  );

  expect(await getRaceWeather(race)).toMatchObject({
    status: 'stored',
    arrivalEstimate: {status: 'estimated', releaseAt},
  });
});

it.each([
  {
    change: 'a correction to an hour that it does not cover',
    assignment: "release_at = release_at - interval '3 hours'",
  },
  {
    change: 'a postponement by a day',
    assignment: "release_at = release_at + interval '1 day'",
  },
  {change: 'a new release point', assignment: 'release_lat = 38'},
])('discards the stored forecast after $change', async ({assignment}) => {
  const race = await createRaceWithStoredForecast();

  await server.database.query(
    `UPDATE races SET status = 'finished', ${assignment}`,
  );

  expect(await getRaceWeather(race)).toMatchObject({status: 'notStored'});
});
