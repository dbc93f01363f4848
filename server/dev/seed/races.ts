import {roundToNearestMinutes} from 'date-fns';
import {millisecondsInMinute} from 'date-fns/constants';
import type {Database} from '../../src/database/pool.js';
import {computeDistanceM} from '../../src/modules/geometry/greatCircle.js';
import {createLocalTime, TIME_ZONE} from './localTime.js';
import {createSampleEntries} from './sampleEntries.js';
import {SAMPLE_RACES, type SampleRace} from './sampleRaces.js';
import {createSampleResults, type SampleResult} from './sampleResults.js';
import {createSeedId} from './seedId.js';
import type {SeedContext} from './seedStep.js';

type RaceKey = keyof typeof SAMPLE_RACES;

const RACE_KEYS = Object.keys(SAMPLE_RACES) as RaceKey[];

export const RACE_IDS = Object.fromEntries(
  RACE_KEYS.map((key, index) => [key, createSeedId(201 + index)]),
) as Record<RaceKey, string>;

function computeReleaseTime(
  {release, results}: SampleRace,
  distanceM: number,
  now: Date,
): Date {
  if (release) {
    return createLocalTime(now, ...release);
  }
  const lastFlightTimeMs = results
    ? (distanceM / results.lastSpeedMpm) * millisecondsInMinute
    : 0;
  return roundToNearestMinutes(now.getTime() - lastFlightTimeMs, {
    roundingMethod: 'floor',
  });
}

async function insertResults(
  database: Database,
  raceId: string,
  results: SampleResult[],
): Promise<void> {
  await database.query(
    `WITH inserted AS (
       INSERT INTO result_entries (race_id, rank, ring_number, owner_name, arrival_at, distance_m, speed_mpm)
       SELECT $1, * FROM json_to_recordset($2) AS results (rank integer, "ringNumber" text, "ownerName" text,
         "arrivalAt" timestamptz, "distanceM" double precision, "speedMpm" double precision)
       RETURNING arrival_at
     )
     UPDATE races SET results_version = 1,
       (arrival_count, first_arrival_at) = (SELECT count(*), min(arrival_at) FROM inserted)
     WHERE id = $1`,
    [raceId, JSON.stringify(results)],
  );
}

async function seedRace(
  {database, now}: SeedContext,
  raceId: string,
  race: SampleRace,
): Promise<void> {
  const {
    organizer,
    site,
    neutralization = null,
    isEntryCountTyped = false,
  } = race;
  const distanceM = computeDistanceM(site, organizer);
  const releaseAt = computeReleaseTime(race, distanceM, now);
  await database.query(
    `INSERT INTO races (id, organizer_id, name, kind, status, release_site_name, release_lat, release_lng,
       end_lat, end_lng, release_at, basketing_at, closing_at, time_zone, distance_m,
       neutralization_start_time, neutralization_end_time, speed_decimal_count, prize_count,
       entry_count, has_entry_list)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21)`,
    [
      raceId,
      organizer.id,
      race.name,
      race.kind ?? 'race',
      race.status,
      site.name,
      site.lat,
      site.lng,
      organizer.lat,
      organizer.lng,
      releaseAt,
      createLocalTime(releaseAt, -1, '14:00'),
      createLocalTime(releaseAt, 1, '18:00'),
      TIME_ZONE,
      distanceM,
      neutralization?.startTime,
      neutralization?.endTime,
      race.speedDecimalCount ?? 3,
      race.prizeCount,
      race.entryCount,
      !isEntryCountTyped,
    ],
  );
  const entries = createSampleEntries(race);
  if (!isEntryCountTyped) {
    await database.query(
      `INSERT INTO race_entries (race_id, ring_number, owner_name)
       SELECT $1, * FROM json_to_recordset($2) AS entries ("ringNumber" text, "ownerName" text)`,
      [raceId, JSON.stringify(entries)],
    );
  }
  const timing = {
    releaseAt: releaseAt.toISOString(),
    timeZone: TIME_ZONE,
    neutralization,
    distanceM,
  };
  await insertResults(
    database,
    raceId,
    createSampleResults(race, timing, entries),
  );
}

export async function seedRaces(context: SeedContext): Promise<void> {
  for (const key of RACE_KEYS) {
    await seedRace(context, RACE_IDS[key], SAMPLE_RACES[key]);
  }
}
