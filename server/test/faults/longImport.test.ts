import {expect, it, vi} from 'vitest';
import {
  createRaceConsole,
  createResultsCsv,
  createRow,
} from '../support/raceConsole.js';
import {lockTable} from '../support/tableLock.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const CSV = createResultsCsv('1,2024-10-0123456,Li Wei,14:20:01');

/** Pauses an import while it holds its race's lock. */
async function startPausedImport() {
  const raceConsole = await createRaceConsole(server);
  const lock = await lockTable(server.database, 'pigeon_matches');
  const upload = raceConsole.importResults(CSV).expect(200).then();
  await lock.waitForBlockedStatement();
  async function finishImport() {
    await lock.releaseLock();
    await upload;
  }
  return {...raceConsole, finishImport};
}

it('serves other requests while more writes wait for the race than the pool has connections', async () => {
  const {addResults, finishImport} = await startPausedImport();
  const consumeRateLimit = vi.spyOn(server.context, 'consumeRateLimit');
  const writes = Promise.all(
    Array.from({length: 20}, (_, index) =>
      addResults(createRow(index, '15:00:00')).expect(200),
    ),
  );
  // The rate limit is a write's last step before its transaction.
  await expect.poll(() => consumeRateLimit).toHaveResolvedTimes(20);

  const response = await server.api.get('/races');

  await finishImport();
  await writes;
  expect(response.status).toBe(200);
});

it('previews a file while another is being imported', async () => {
  const {importResults, finishImport} = await startPausedImport();

  const response = await importResults(CSV, {dryRun: true});

  await finishImport();
  expect(response.body).toMatchObject({addedCount: 1, resultsVersion: 0});
});
