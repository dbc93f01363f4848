import {addSeconds} from 'date-fns';
import {computeDistanceM} from '../../src/modules/geometry/greatCircle.js';
import {upsertTrainingRelease} from '../../src/modules/trainingReleases/queries.js';
import {TEST_ACCOUNTS} from '../testAccounts.js';
import {createLocalTime} from './localTime.js';
import {createSeedId} from './seedId.js';
import type {SeedContext} from './seedStep.js';
import {FANCIER_LOFT} from './users.js';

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

export async function seedTrainingReleases({
  database,
  now,
}: SeedContext): Promise<void> {
  for (const [index, release] of TRAINING_RELEASES.entries()) {
    const {ageDays, speedMpm, lat, lng, ...fields} = release;
    const releasedAt = createLocalTime(now, -ageDays, '08:00');
    const flightTimeS = Math.round(
      (computeDistanceM({lat, lng}, FANCIER_LOFT) / speedMpm) * 60,
    );
    await upsertTrainingRelease(
      database,
      {id: createSeedId(9101 + index), userId: TEST_ACCOUNTS.fancier.id},
      {
        ...fields,
        releaseLat: lat,
        releaseLng: lng,
        releasedAt: releasedAt.toISOString(),
        firstArrivalAt: addSeconds(releasedAt, flightTimeS).toISOString(),
      },
      FANCIER_LOFT,
    );
  }
}
