import {
  computeBearingDeg,
  computeDistanceM,
} from '../../src/modules/geometry/greatCircle.js';
import {upsertLine} from '../../src/modules/lines/queries.js';
import {TEST_ACCOUNTS} from '../testAccounts.js';
import {createSeedId} from './seedId.js';
import type {SeedContext} from './seedStep.js';
import {FANCIER_LOFT} from './users.js';

const LINES = [
  {name: 'Datong west line', lat: 40.08, lng: 113.3},
  {name: 'Hebi to my loft', lat: 35.75, lng: 114.3},
  {name: 'Baoding short toss', lat: 38.87, lng: 115.46},
  {name: 'Julu long toss', lat: 37.22, lng: 115.04},
];

export async function seedLines({database}: SeedContext): Promise<void> {
  for (const [index, {name, ...start}] of LINES.entries()) {
    await upsertLine(database, {
      id: createSeedId(9001 + index),
      userId: TEST_ACCOUNTS.fancier.id,
      name,
      startLat: start.lat,
      startLng: start.lng,
      endLat: FANCIER_LOFT.lat,
      endLng: FANCIER_LOFT.lng,
      distanceM: computeDistanceM(start, FANCIER_LOFT),
      bearingDeg: computeBearingDeg(start, FANCIER_LOFT),
    });
  }
}
