import {TZDate} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {millisecondsInMinute} from 'date-fns/constants';
import {format} from 'date-fns/format';
import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';
import type {Database} from '../../src/database/pool.js';
import {
  createFlightCalculator,
  type RaceTiming,
} from '../../src/modules/arrivals/speed.js';
import {computeDistanceM} from '../../src/modules/geometry/greatCircle.js';
import type {ResultEntry} from '../../src/modules/results/schemas.js';
import {
  computePseudoRandom,
  createSampleEntries,
  type SampleEntry,
} from './sampleEntries.js';
import {SAMPLE_RACES, type SampleRace} from './sampleRaces.js';
import type {SeedContext} from './seedStep.js';
import {createSeedId} from './users.js';

export {FANCIER_RINGS, UNCLAIMED_RING} from './sampleRaces.js';

type RaceKey = keyof typeof SAMPLE_RACES;
type SampleResult = SampleEntry &
  Pick<ResultEntry, 'rank' | 'arrivalAt' | 'distanceM' | 'speedMpm'>;

const TIME_ZONE = 'Asia/Shanghai';
const UTC_OFFSET = '+08:00';
/** In a club race, each loft is up to this much nearer than the race's loft point. */
const LOFT_SPREAD_M = 18_000;
const RACE_KEYS = Object.keys(SAMPLE_RACES) as RaceKey[];

export const RACE_IDS = Object.fromEntries(
  RACE_KEYS.map((key, index) => [key, createSeedId(201 + index)]),
) as Record<RaceKey, string>;

function createLocalTime(date: Date, dayOffset: number, time: string): Date {
  const day = format(
    addDays(new TZDate(date, TIME_ZONE), dayOffset),
    'yyyy-MM-dd',
  );
  return new Date(`${day}T${time}${UTC_OFFSET}`);
}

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

/** Maps a share of the arrivals to a share of their time span: a slow start, a peak and, once finished, a long tail. */
function computeTimeFraction(
  {status}: SampleRace,
  arrivalFraction: number,
): number {
  const fraction = arrivalFraction ** 0.55;
  return status === 'live'
    ? fraction
    : 0.35 * fraction + 0.65 * arrivalFraction ** 7;
}

function createSampleResults(
  race: SampleRace,
  timing: RaceTiming,
  entries: SampleEntry[],
): SampleResult[] {
  if (!race.results) {
    return [];
  }
  const {count, firstSpeedMpm, lastSpeedMpm} = race.results;
  const computeFlight = createFlightCalculator(timing);
  const releaseAt = new Date(timing.releaseAt);
  const night = timing.neutralization && {
    startMs: createLocalTime(
      releaseAt,
      0,
      timing.neutralization.startTime,
    ).getTime(),
    endMs: createLocalTime(
      releaseAt,
      1,
      timing.neutralization.endTime,
    ).getTime(),
  };
  return entries.slice(0, count).map((entry, index) => {
    const ownerSerial = Number(entry.ringNumber.slice(-7, -2));
    const distanceM =
      race.organizer.type === 'oneLoft'
        ? null
        : timing.distanceM -
          Math.round(computePseudoRandom(ownerSerial, 1) * LOFT_SPREAD_M);
    const timeFraction = computeTimeFraction(
      race,
      (index + 0.9 * computePseudoRandom(index, 0)) / count,
    );
    const minutesPerMeter =
      (1 - timeFraction) / firstSpeedMpm + timeFraction / lastSpeedMpm;
    let arrivalMs =
      releaseAt.getTime() +
      Math.round(
        (distanceM ?? timing.distanceM) *
          minutesPerMeter *
          millisecondsInMinute,
      );
    if (night && arrivalMs > night.startMs) {
      arrivalMs += night.endMs - night.startMs;
    }
    return {
      ...entry,
      rank: index + 1,
      arrivalAt: new Date(arrivalMs).toISOString(),
      distanceM,
      speedMpm: computeFlight(arrivalMs, distanceM).speedMpm,
    };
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
