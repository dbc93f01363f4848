import {createAdapter} from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type {Logger} from 'pino';
import {Server} from 'socket.io';
import type {Database} from '../database/pool.js';
import {findCaller} from '../modules/auth/sessions.js';
import {reconnectClientsAfterAdapterLoss} from './adapterRecovery.js';
import {handleRaceRoomRequests} from './raceRooms.js';
import {getSessionRoom, getUserRoom} from './rooms.js';
import type {Realtime} from './types.js';

/** One connection listens and one publishes; a larger pool reorders events. */
export const ADAPTER_CONNECTION_COUNT = 2;
const CLOSE_RETRY_INTERVAL_MS = 250;

interface RealtimeOptions {
  database: Database;
  adapterPool: pg.Pool;
  logger: Logger;
}

/** The PostgreSQL adapter delivers each event to the sockets of every process. */
export function createRealtime({
  database,
  adapterPool,
  logger,
}: RealtimeOptions): Realtime {
  const realtime: Realtime = new Server({
    serveClient: false,
    transports: ['websocket'],
    maxHttpBufferSize: 10_000,
    adapter: createAdapter(adapterPool, {
      // The adapter's default of 8000 drops a payload that is exactly at the NOTIFY limit.
      payloadThreshold: 7900,
      errorHandler: error => logger.warn({error}, 'Socket.IO adapter failed'),
    }),
  });

  realtime.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== 'string') {
      next();
      return;
    }
    findCaller(database, token).then(
      caller => {
        socket.data.caller = caller;
        next();
      },
      (error: unknown) => {
        logger.error({error}, 'socket authentication failed');
        // A client retries after a closed transport, but not after a middleware error.
        socket.conn.close();
      },
    );
  });

  realtime.on('connection', socket => {
    const {caller} = socket.data;
    if (caller) {
      void socket.join([
        getUserRoom(caller.id),
        getSessionRoom(caller.sessionId),
      ]);
    }
    handleRaceRoomRequests(database, logger, socket);
  });
  reconnectClientsAfterAdapterLoss(realtime, adapterPool);
  return realtime;
}

/** Also closes the attached HTTP server, and awaits its running requests. */
export async function closeRealtime(
  realtime: Realtime,
  adapterPool: pg.Pool,
): Promise<void> {
  await realtime.close();
  // An adapter that is closed while it connects keeps that connection, so the pool would never end.
  const timer = setInterval(
    () => void realtime.sockets.adapter.close(),
    CLOSE_RETRY_INTERVAL_MS,
  );
  await adapterPool.end();
  clearInterval(timer);
}
