import type {Logger} from 'pino';
import {z} from 'zod';
import type {Database} from '../database/pool.js';
import {getRaceRoom} from './rooms.js';
import type {RealtimeSocket} from './types.js';

const MAX_ROOM_COUNT = 200;
const raceIdSchema = z.uuid().toLowerCase();

function sendAcknowledgement(acknowledge: unknown, isAccepted: boolean): void {
  if (typeof acknowledge === 'function') {
    (acknowledge as (isAccepted: boolean) => void)(isAccepted);
  }
}

async function joinRaceRoom(
  database: Database,
  socket: RealtimeSocket,
  input: unknown,
): Promise<boolean> {
  const raceId = raceIdSchema.safeParse(input).data;
  if (!raceId || socket.rooms.size >= MAX_ROOM_COUNT) {
    return false;
  }
  const {rowCount} = await database.query(
    `SELECT 1 FROM races WHERE id = $1 AND (status <> 'draft' OR organizer_id = $2)`,
    [raceId, socket.data.caller?.organizerId],
  );
  if (rowCount === 0) {
    return false;
  }
  await socket.join(getRaceRoom(raceId));
  return true;
}

async function leaveRaceRoom(
  socket: RealtimeSocket,
  input: unknown,
): Promise<boolean> {
  const raceId = raceIdSchema.safeParse(input).data;
  if (raceId) {
    await socket.leave(getRaceRoom(raceId));
  }
  return raceId !== undefined;
}

/** Each request is acknowledged with true, or with false when the race is unknown or another organizer's draft. */
export function handleRaceRoomRequests(
  database: Database,
  logger: Logger,
  socket: RealtimeSocket,
): void {
  // Requests run in sequence; otherwise a leave could overtake a join that awaits the database.
  let lastRequest = Promise.resolve();
  function enqueueRequest(
    execute: () => Promise<boolean>,
    acknowledge: unknown,
  ): void {
    lastRequest = lastRequest.then(execute).then(
      isAccepted => sendAcknowledgement(acknowledge, isAccepted),
      (error: unknown) => {
        logger.error({error}, 'race room request failed');
        // Closing the transport makes the client reconnect and join again.
        socket.conn.close();
      },
    );
  }
  socket.on('race:join', (raceId, acknowledge) => {
    enqueueRequest(() => joinRaceRoom(database, socket, raceId), acknowledge);
  });
  socket.on('race:leave', (raceId, acknowledge) => {
    enqueueRequest(() => leaveRaceRoom(socket, raceId), acknowledge);
  });
}
