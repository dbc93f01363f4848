import type {RaceInput} from '../../src/modules/races/schemas.js';
import type {ResultEntry} from '../../src/modules/results/schemas.js';
import {createRaceInput} from '../factories/races.js';
import {createOrganizerUser} from '../factories/users.js';
import {connectSocket} from './sockets.js';
import type {TestServer} from './testServer.js';

export function createRing(index: number) {
  return `2024-10-${String(index).padStart(7, '0')}`;
}

export function createResultsCsv(...lines: string[]) {
  return ['rank,ring,owner,arrival', ...lines].join('\n');
}

/** Returns a manual row for `createRing(ringIndex)` that arrives at `time` on the release day. */
export function createRow(ringIndex: number, time: string, fields = {}) {
  return {
    ringNumber: createRing(ringIndex),
    ownerName: 'Li Wei',
    arrivalAt: `2026-11-14T${time}+08:00`,
    ...fields,
  };
}

/** Creates an organizer and their 500 km race, released on 2026-11-14 at 06:00, and returns their requests on it. */
export async function createRaceConsole(
  server: TestServer,
  {status = 'live', ...fields}: Partial<RaceInput> & {status?: string} = {},
) {
  const {api} = await createOrganizerUser(server);
  const {body: race} = await api
    .post('/races')
    .send(createRaceInput(fields))
    .expect(201);
  await server.database.query('UPDATE races SET status = $2 WHERE id = $1', [
    race.id,
    status,
  ]);
  const path = `/races/${race.id}`;
  const createUploader =
    (target: string) =>
    (file: string | Buffer, query = {}) =>
      api
        .post(`${path}/${target}/import`)
        .query(query)
        .attach('file', Buffer.from(file), 'sheet');
  const listResults = async (): Promise<
    (ResultEntry & {isClaimed: boolean})[]
  > =>
    (await api.get(`${path}/results/managed?limit=200`).expect(200)).body.items;
  return {
    api,
    path,
    raceId: race.id as string,
    importResults: createUploader('results'),
    importEntries: createUploader('entries'),
    addResults: (...rows: object[]) => api.post(`${path}/results`).send({rows}),
    listResults,
    listRanks: async () =>
      (await listResults()).map(result => [result.rank, result.ringNumber]),
    getRace: async () => (await api.get(path).expect(200)).body,
    async joinRoom() {
      const socket = await connectSocket(server.url);
      await socket.emitWithAck('race:join', race.id);
      return socket;
    },
  };
}

/** The race has provisional rows for ring 1 at 14:20 and ring 2 at 14:30; `resultPath` addresses the first. */
export async function createRaceWithResults(server: TestServer) {
  const raceConsole = await createRaceConsole(server);
  const {body} = await raceConsole
    .addResults(createRow(1, '14:20:00'), createRow(2, '14:30:00'))
    .expect(200);
  return {...raceConsole, resultPath: `/results/${body.items[0].id}`};
}
