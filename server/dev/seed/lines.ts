import {TZDate} from '@date-fns/tz';
import {addMilliseconds, set, subDays} from 'date-fns';
import {
  computeBearingDeg,
  computeDistanceM,
} from '../../src/modules/geometry/greatCircle.js';
import {upsertLine} from '../../src/modules/lines/queries.js';
import {upsertTrainingRelease} from '../../src/modules/trainingReleases/queries.js';
import type {ForecastCache} from '../../src/modules/weather/forecastCache.js';
import {
  RACE_RELEASE_COLUMNS,
  type RaceRelease,
} from '../../src/modules/weather/raceForecastQueries.js';
import {storeRaceForecast} from '../../src/modules/weather/raceWeather.js';
import {createFakeEntries} from '../fakeForecastClient.js';
import {TEST_ACCOUNTS} from '../testAccounts.js';
import type {SeedContext} from './seedStep.js';
import {createSeedId} from './users.js';

const LOFT = {lat: 39.68, lng: 116.4};

const LINES = [
  {name: 'Datong west line', lat: 40.08, lng: 113.3},
  {name: 'Hebi to my loft', lat: 35.75, lng: 114.3},
  {name: 'Baoding short toss', lat: 38.87, lng: 115.46},
  {name: 'Julu long toss', lat: 37.22, lng: 115.04},
];

const TRAINING_RELEASES = [
  {
    ageDays: 40,
    lat: 39.59,
    lng: 116.34,
    birdCount: 42,
    speedMpm: 884.2,
    note: 'First toss. Circled for five minutes.',
  },
  {
    ageDays: 34,
    lat: 39.44,
    lng: 116.3,
    birdCount: 42,
    speedMpm: 1021.7,
    note: 'Clear and calm',
  },
  {
    ageDays: 27,
    lat: 39.27,
    lng: 116.13,
    birdCount: 41,
    speedMpm: 1148.3,
    note: 'Light south wind',
  },
  {
    ageDays: 21,
    lat: 38.99,
    lng: 116.1,
    birdCount: 41,
    speedMpm: 1092.9,
    note: 'Hazy, north-east headwind',
  },
  {
    ageDays: 14,
    lat: 38.71,
    lng: 116.09,
    birdCount: 39,
    speedMpm: 1236.4,
    note: null,
  },
  {
    ageDays: 8,
    lat: 38.23,
    lng: 115.73,
    birdCount: 38,
    speedMpm: 1318.6,
    note: 'Sunny with a good tailwind',
  },
  {
    ageDays: 3,
    lat: 38.43,
    lng: 115.33,
    birdCount: 38,
    speedMpm: 1274.1,
    note: 'High cloud, west wind',
  },
];

async function seedSavedLines({database}: SeedContext): Promise<void> {
  for (const [index, {name, ...start}] of LINES.entries()) {
    await upsertLine(database, {
      id: createSeedId(9001 + index),
      userId: TEST_ACCOUNTS.fancier.id,
      name,
      startLat: start.lat,
      startLng: start.lng,
      endLat: LOFT.lat,
      endLng: LOFT.lng,
      distanceM: computeDistanceM(start, LOFT),
      bearingDeg: computeBearingDeg(start, LOFT),
    });
  }
}

async function seedTrainingReleases({
  database,
  now,
}: SeedContext): Promise<void> {
  const morning = set(new TZDate(now, 'Asia/Shanghai'), {
    hours: 8,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
  for (const [
    index,
    {ageDays, speedMpm, lat, lng, ...fields},
  ] of TRAINING_RELEASES.entries()) {
    const releasedAt = subDays(morning, ageDays);
    const flightTimeMs =
      (computeDistanceM({lat, lng}, LOFT) / speedMpm) * 60_000;
    await upsertTrainingRelease(
      database,
      {id: createSeedId(9101 + index), userId: TEST_ACCOUNTS.fancier.id},
      {
        ...fields,
        releaseLat: lat,
        releaseLng: lng,
        releasedAt: releasedAt.toISOString(),
        firstArrivalAt: addMilliseconds(
          releasedAt,
          Math.round(flightTimeMs / 1000) * 1000,
        ).toISOString(),
      },
      LOFT,
    );
  }
}

/** Gives each released race the forecast that the job would have stored at its release. */
async function seedRaceForecasts({database}: SeedContext): Promise<void> {
  const {rows: races} = await database.query<RaceRelease>(
    `SELECT ${RACE_RELEASE_COLUMNS} FROM races WHERE status IN ('live', 'finished')`,
  );
  for (const race of races) {
    const forecastCache: ForecastCache = {
      getForecast: point =>
        Promise.resolve({
          entries: createFakeEntries(point, Date.parse(race.releaseAt)),
          fetchedAt: race.releaseAt,
        }),
    };
    await storeRaceForecast({database, forecastCache}, race);
  }
}

export async function seedLines(context: SeedContext): Promise<void> {
  await seedSavedLines(context);
  await seedTrainingReleases(context);
  await seedRaceForecasts(context);
}
