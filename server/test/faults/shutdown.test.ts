import {createServer} from 'node:http';
import {expect, it} from 'vitest';
import {createPool} from '../../src/database/pool.js';
import {closeRealtime, createRealtime} from '../../src/realtime/server.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it("closes the adapter's connections while it is still connecting", async () => {
  const {database, logger} = server.context;
  const adapterPool = createPool(server.databaseUrl, logger);
  const realtime = createRealtime({database, adapterPool, logger});
  realtime.attach(createServer());

  await closeRealtime(realtime, adapterPool);

  expect(adapterPool.totalCount).toBe(0);
});
