import {expect, it} from 'vitest';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it("disables JIT compilation before a connection's first query", async () => {
  const {rows} = await server.database.query('SHOW jit');

  expect(rows).toEqual([{jit: 'off'}]);
});
