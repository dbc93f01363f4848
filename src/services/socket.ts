import {io, type Socket} from 'socket.io-client';
import {getPlatform} from '../platform/appPlatform';
import type {Unsubscribe} from '../platform/device';
import type {
  RaceStatusEvent,
  ResultAddedEvent,
  ResultsChangedEvent,
} from './api/generated';

interface ServerEvents {
  'race:status': (event: RaceStatusEvent) => void;
  'result:added': (event: ResultAddedEvent) => void;
  'results:changed': (event: ResultsChangedEvent) => void;
  'notifications:changed': () => void;
}

interface ClientEvents {
  'race:join': (
    raceId: string,
    acknowledge: (isAccepted: boolean) => void,
  ) => void;
  'race:leave': (raceId: string) => void;
}

export type RealtimeEvent =
  /** Events before `connected` and `raceJoined` were missed, so their listeners refetch. */
  | {type: 'connected'}
  | {type: 'raceJoined'; raceId: string}
  | {type: 'raceStatus'; raceId: string; status: RaceStatusEvent['status']}
  | ({type: 'resultAdded'} & ResultAddedEvent)
  | ({type: 'resultsChanged'} & ResultsChangedEvent)
  | {type: 'notificationsChanged'};

let socket: Socket<ServerEvents, ClientEvents> | undefined;
const listeners = new Set<(event: RealtimeEvent) => void>();
const subscriberCountsByRaceId = new Map<string, number>();

function dispatchEvent(event: RealtimeEvent): void {
  listeners.forEach(listener => listener(event));
}

function requestRaceRoom(raceId: string): void {
  if (socket?.connected) {
    socket.emit('race:join', raceId, () =>
      dispatchEvent({type: 'raceJoined', raceId}),
    );
  }
}

/** Opens the connection, which reconnects with backoff until the returned function closes it. */
export function connectSocket(token: string | undefined): Unsubscribe {
  const connection: Socket<ServerEvents, ClientEvents> = io(
    getPlatform().apiUrl,
    {
      transports: ['websocket'],
      auth: {token},
      forceNew: true,
    },
  );
  socket = connection;
  connection.on('connect', () => {
    dispatchEvent({type: 'connected'});
    [...subscriberCountsByRaceId.keys()].forEach(requestRaceRoom);
  });
  connection.on('race:status', ({id, status}) =>
    dispatchEvent({type: 'raceStatus', raceId: id, status}),
  );
  connection.on('result:added', event =>
    dispatchEvent({type: 'resultAdded', ...event}),
  );
  connection.on('results:changed', event =>
    dispatchEvent({type: 'resultsChanged', ...event}),
  );
  connection.on('notifications:changed', () =>
    dispatchEvent({type: 'notificationsChanged'}),
  );
  return () => connection.disconnect();
}

/** A listener outlives the connection, which is replaced at sign-in and sign-out. */
export function addRealtimeListener(
  listener: (event: RealtimeEvent) => void,
): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Stays in the race's room, across reconnections, until its last subscriber leaves. */
export function joinRaceRoom(raceId: string): Unsubscribe {
  const subscriberCount = subscriberCountsByRaceId.get(raceId) ?? 0;
  subscriberCountsByRaceId.set(raceId, subscriberCount + 1);
  if (subscriberCount === 0) {
    requestRaceRoom(raceId);
  }
  return () => {
    const remainingCount = (subscriberCountsByRaceId.get(raceId) ?? 1) - 1;
    if (remainingCount > 0) {
      subscriberCountsByRaceId.set(raceId, remainingCount);
      return;
    }
    subscriberCountsByRaceId.delete(raceId);
    if (socket?.connected) {
      socket.emit('race:leave', raceId);
    }
  };
}
