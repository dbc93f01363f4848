import {claimRaceResults} from '../../src/modules/claims/queries.js';
import {upsertFollow} from '../../src/modules/follows/queries.js';
import {
  notifyArrivals,
  notifyEntries,
  notifyFollowers,
} from '../../src/modules/notifications/createNotifications.js';
import {recordExistingMatches} from '../../src/modules/pigeons/matches.js';
import {upsertPigeon} from '../../src/modules/pigeons/queries.js';
import type {PigeonInput} from '../../src/modules/pigeons/schemas.js';
import {getRingKey} from '../../src/modules/rings/ringNumber.js';
import {TEST_ACCOUNTS} from '../testAccounts.js';
import {seedImage, type SampleImageName} from './images.js';
import {RACE_IDS} from './races.js';
import {FANCIER_RINGS, UNCLAIMED_RING} from './sampleRaces.js';
import {createSeedId} from './seedId.js';
import type {SeedContext} from './seedStep.js';

const FANCIER_ID = TEST_ACCOUNTS.fancier.id;

const SAMPLE_PIGEONS: (PigeonInput & {imageName?: SampleImageName})[] = [
  {
    ringNumber: FANCIER_RINGS[0],
    name: 'Silver Arrow',
    sex: 'hen',
    color: 'Blue bar',
  },
  {
    ringNumber: FANCIER_RINGS[1],
    name: 'Little Ember',
    sex: 'hen',
    color: 'Red chequer',
    imageName: 'red-pigeon',
  },
  {
    ringNumber: FANCIER_RINGS[2],
    name: 'North Wind',
    sex: 'cock',
    color: 'Blue chequer',
    imageName: 'blue-pigeon',
  },
  {ringNumber: FANCIER_RINGS[3], name: 'Comet', sex: 'cock', color: 'Grizzle'},
  {ringNumber: FANCIER_RINGS[4], name: 'Jade', sex: 'hen', color: 'Blue pied'},
  {ringNumber: FANCIER_RINGS[5], sex: 'unknown', color: 'Dark chequer'},
  {
    ringNumber: FANCIER_RINGS[6],
    name: '追风',
    sex: 'cock',
    color: '雨点',
    imageName: 'portrait',
  },
  {
    ringNumber: FANCIER_RINGS[7],
    name: 'Morning Star',
    sex: 'hen',
    color: 'Mealy',
  },
  {
    ringNumber: UNCLAIMED_RING,
    name: 'Old Faithful',
    sex: 'cock',
    color: 'Blue bar',
  },
];

/** In the order of FANCIER_RINGS, followed by the pigeon of UNCLAIMED_RING. */
function getSamplePigeonId(index: number): string {
  return createSeedId(301 + index);
}

/** Runs the product's own notification code, then dates each notification at its cause. */
async function seedNotifications({database, now}: SeedContext): Promise<void> {
  await notifyArrivals(database, RACE_IDS.semiFinal);
  await notifyFollowers(database, [RACE_IDS.semiFinal], 'final');
  await notifyEntries(database, RACE_IDS.clubClassic);
  await notifyEntries(database, RACE_IDS.liveFinal);
  await notifyFollowers(database, [RACE_IDS.liveFinal], 'released');
  for (const ringNumber of FANCIER_RINGS) {
    await notifyArrivals(database, RACE_IDS.liveFinal, [
      getRingKey(ringNumber),
    ]);
  }
  await database.query(
    `UPDATE notifications
     SET is_read = NOT (notifications.kind = 'arrived' AND races.status = 'live'),
       created_at = CASE notifications.kind
         WHEN 'basketed' THEN least(races.basketing_at, $1::timestamptz - interval '2 hours')
         WHEN 'released' THEN races.release_at
         WHEN 'final' THEN races.closing_at
         ELSE (
           SELECT max(arrival_at) FROM pigeon_matches JOIN result_entries ON result_entries.id = result_id
           WHERE notification_id = notifications.id
         ) END
     FROM races WHERE races.id = notifications.race_id`,
    [now],
  );
}

export async function seedPigeons(context: SeedContext): Promise<void> {
  const {database} = context;
  for (const [index, {imageName, ...pigeon}] of SAMPLE_PIGEONS.entries()) {
    const photoUrl =
      imageName && (await seedImage(context, FANCIER_ID, imageName));
    await upsertPigeon(database, FANCIER_ID, getSamplePigeonId(index), {
      ...pigeon,
      photoUrl,
    });
  }
  for (const key of [
    'semiFinal',
    'qualifier',
    'sprint',
    'trainingFlight',
    'districtOpen',
  ] as const) {
    await claimRaceResults(database, FANCIER_ID, RACE_IDS[key]);
  }
  await database.query(
    'UPDATE result_entries SET claimed_by_user_id = $1 WHERE race_id = $2 AND ring_number = ANY ($3)',
    [FANCIER_ID, RACE_IDS.liveFinal, [FANCIER_RINGS[0], FANCIER_RINGS[2]]],
  );
  await upsertFollow(database, FANCIER_ID, {
    targetType: 'race',
    targetId: RACE_IDS.grandNational,
  });
  await seedNotifications(context);
  await recordExistingMatches(
    database,
    SAMPLE_PIGEONS.map((_, index) => getSamplePigeonId(index)),
  );
}
