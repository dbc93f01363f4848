import {setTimeout} from 'node:timers/promises';
import type pg from 'pg';
import type {Realtime} from './types.js';

const PROBE_INTERVAL_MS = 500;
/** The adapter retries its LISTEN connection within 3 seconds and reports no event when it succeeds. */
const ADAPTER_RECONNECTION_MS = 3500;

async function waitForDatabase(pool: pg.Pool): Promise<void> {
  while (!pool.ending) {
    try {
      await pool.query('SELECT 1');
      return;
    } catch {
      await setTimeout(PROBE_INTERVAL_MS, undefined, {ref: false});
    }
  }
}

/**
 * Events from other processes are lost while the adapter is disconnected, although clients stay connected.
 * Closing their transports afterwards makes them reconnect, and a client refetches after every reconnection.
 */
export function reconnectClientsAfterAdapterLoss(
  realtime: Realtime,
  adapterPool: pg.Pool,
): void {
  let lossCount = 0;

  async function handleConnectionLoss(): Promise<void> {
    lossCount += 1;
    const lossNumber = lossCount;
    await waitForDatabase(adapterPool);
    await setTimeout(ADAPTER_RECONNECTION_MS, undefined, {ref: false});
    if (lossNumber === lossCount) {
      realtime.sockets.sockets.forEach(socket => socket.conn.close());
    }
  }

  adapterPool.on('connect', client =>
    client.once('error', () => void handleConnectionLoss()),
  );
}
