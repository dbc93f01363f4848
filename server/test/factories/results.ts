import {RESULT_COLUMNS} from '../../src/modules/results/queries.js';
import type {ResultEntry} from '../../src/modules/results/schemas.js';
import type {TestServer} from '../support/testServer.js';

type ResultFields = Partial<
  Pick<
    ResultEntry,
    'rank' | 'ringNumber' | 'ownerName' | 'arrivalAt' | 'speedMpm'
  > & {claimedByUserId: string}
>;

/**
 * Inserts results and updates the race's counters, without events or notifications.
 * Ranks default to 1, 2, … and rings to 2024-10-0123456, 2024-10-0123457, …
 */
export async function createResults(
  server: Pick<TestServer, 'database'>,
  race: {id: string},
  fieldsList: ResultFields[],
): Promise<ResultEntry[]> {
  const records = fieldsList.map((fields, index) => ({
    rank: index + 1,
    ringNumber: `2024-10-0${123456 + index}`,
    ownerName: 'Li Wei',
    arrivalAt: '2026-11-14T14:20:00+08:00',
    speedMpm: 1000,
    ...fields,
  }));
  const {rows} = await server.database.query(
    `INSERT INTO result_entries (race_id, rank, ring_number, owner_name, arrival_at, speed_mpm, claimed_by_user_id)
     SELECT $1, * FROM json_to_recordset($2) AS records (rank integer, "ringNumber" text, "ownerName" text,
       "arrivalAt" timestamptz, "speedMpm" double precision, "claimedByUserId" uuid)
     RETURNING ${RESULT_COLUMNS}`,
    [race.id, JSON.stringify(records)],
  );
  await server.database.query(
    `UPDATE races SET results_version = results_version + 1,
       (arrival_count, first_arrival_at) = (SELECT count(*), min(arrival_at) FROM result_entries WHERE race_id = $1)
     WHERE id = $1`,
    [race.id],
  );
  return rows;
}

export async function createResult(
  server: Pick<TestServer, 'database'>,
  race: {id: string},
  fields: ResultFields = {},
) {
  const [result] = await createResults(server, race, [fields]);
  return result as ResultEntry;
}
