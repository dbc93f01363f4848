import {z} from 'zod';
import type {Database} from '../../database/pool.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import {RACE_COLUMNS} from '../races/queries.js';
import type {Race} from '../races/schemas.js';
import {RESULT_COLUMNS} from '../results/queries.js';
import {getRingKey} from '../rings/ringNumber.js';
import {
  SUMMARY_PIGEON_COUNT,
  type MyRace,
  type MyRaceDetail,
  type MyResult,
  type PendingEntry,
} from './schemas.js';

type RaceSummary = Omit<MyRace, 'race'>;

const EMPTY_SUMMARY: RaceSummary = {
  entryCount: 0,
  arrivalCount: 0,
  bestRank: null,
  claimableCount: 0,
  bestClaimableRank: null,
  topRanks: [],
  pendingPigeonLabels: [],
};

async function listFollowedRaces(
  database: Database,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Race>> {
  const [cursorGroup, cursorTime, cursorId] =
    decodeCursor(cursor, z.tuple([z.int32(), z.int(), z.uuid()])) ?? [];
  const {rows} = await database.query<
    Race & {sortGroup: number; sortTime: number}
  >(
    `SELECT ${RACE_COLUMNS}, sort_group AS "sortGroup", sort_time AS "sortTime"
     FROM follows
     JOIN races ON races.id = follows.target_id
     JOIN organizers ON organizers.id = races.organizer_id
     CROSS JOIN LATERAL (
       SELECT CASE races.status WHEN 'live' THEN 0 WHEN 'upcoming' THEN 1 ELSE 2 END,
         (extract(epoch FROM races.release_at) * CASE races.status WHEN 'upcoming' THEN 1000 ELSE -1000 END)::bigint
     ) AS sort_key (sort_group, sort_time)
     WHERE follows.user_id = $1 AND follows.target_type = 'race'
       AND ($2::integer IS NULL OR (sort_group, sort_time, races.id) > ($2, $3::bigint, $4::uuid))
     ORDER BY sort_group, sort_time, races.id
     LIMIT $5`,
    [userId, cursorGroup, cursorTime, cursorId, limit + 1],
  );
  const page = createPage(rows, limit, row => [
    row.sortGroup,
    row.sortTime,
    row.id,
  ]);
  return {
    ...page,
    items: page.items.map(({sortGroup, sortTime, ...race}) => race),
  };
}

/** A race without any of the user's pigeons is absent from the map. */
async function summarizeRaces(
  database: Database,
  userId: string,
  raceIds: string[],
): Promise<Map<string, RaceSummary>> {
  const {rows} = await database.query<RaceSummary & {raceId: string}>(
    `SELECT race_id AS "raceId", count(*) AS "entryCount", count(rank) AS "arrivalCount",
       min(rank) FILTER (WHERE claimed_by_user_id = $1) AS "bestRank",
       count(rank) FILTER (WHERE claimed_by_user_id IS NULL) AS "claimableCount",
       min(rank) FILTER (WHERE claimed_by_user_id IS NULL) AS "bestClaimableRank",
       coalesce((array_agg(rank ORDER BY rank) FILTER (WHERE rank IS NOT NULL))[:$3], '{}') AS "topRanks",
       coalesce(
         (array_agg(coalesce(name, ring_number) ORDER BY name, ring_key) FILTER (WHERE rank IS NULL))[:$3], '{}'
       ) AS "pendingPigeonLabels"
     FROM pigeons
     CROSS JOIN LATERAL (
       SELECT race_id, rank, claimed_by_user_id
       FROM (SELECT race_id FROM race_entries WHERE ring_key = pigeons.ring_key) AS entries
       FULL JOIN (
         SELECT race_id, rank, claimed_by_user_id FROM result_entries WHERE ring_key = pigeons.ring_key
       ) AS results USING (race_id)
     ) AS flights
     WHERE pigeons.user_id = $1 AND race_id = ANY ($2)
     GROUP BY race_id`,
    [userId, raceIds, SUMMARY_PIGEON_COUNT],
  );
  return new Map(rows.map(({raceId, ...summary}) => [raceId, summary]));
}

/** Lists live races, then upcoming ones soonest first, then earlier ones latest first. */
export async function listMyRaces(
  database: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<MyRace>> {
  const {items: races, nextCursor} = await listFollowedRaces(
    database,
    userId,
    pageQuery,
  );
  const summaries = await summarizeRaces(
    database,
    userId,
    races.map(race => race.id),
  );
  return {
    items: races.map(race => ({
      race,
      ...(summaries.get(race.id) ?? EMPTY_SUMMARY),
    })),
    nextCursor,
  };
}

export async function getMyRaceDetail(
  database: Database,
  userId: string,
  raceId: string,
): Promise<MyRaceDetail> {
  const {rows: results} = await database.query<MyResult>(
    `SELECT ${RESULT_COLUMNS}, pigeons.name AS "pigeonName",
       CASE WHEN claimed_by_user_id IS NULL THEN 'claimable'
         WHEN claimed_by_user_id = $1 THEN 'claimed'
         ELSE 'claimedByOther' END AS "claimState"
     FROM pigeons JOIN result_entries USING (ring_key)
     WHERE pigeons.user_id = $1 AND result_entries.race_id = $2
     ORDER BY result_entries.rank, result_entries.id`,
    [userId, raceId],
  );
  // Excluding the rings just read lists each pigeon once, even when it arrives between the two statements.
  const {rows: pendingEntries} = await database.query<PendingEntry>(
    `SELECT pigeons.ring_number AS "ringNumber", pigeons.name AS "pigeonName"
     FROM pigeons
     -- LIMIT forces one lookup a pigeon; a plain join can be planned as a scan of the whole basketing list.
     CROSS JOIN LATERAL (
       SELECT 1 FROM race_entries WHERE race_id = $2 AND ring_key = pigeons.ring_key LIMIT 1
     ) AS entry
     WHERE pigeons.user_id = $1 AND ring_key <> ALL ($3)
     ORDER BY pigeons.name, ring_key`,
    [userId, raceId, results.map(result => getRingKey(result.ringNumber))],
  );
  return {results, pendingEntries};
}
