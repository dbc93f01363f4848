import type {DefaultEventsMap, Server, Socket} from 'socket.io';
import type {Caller} from '../modules/auth/sessions.js';
import type {ClientEvents, ServerEvents} from './events.js';

interface SocketData {
  /** Undefined for a visitor. */
  caller?: Caller;
}

export type Realtime = Server<
  ClientEvents,
  ServerEvents,
  DefaultEventsMap,
  SocketData
>;
export type RealtimeSocket = Socket<
  ClientEvents,
  ServerEvents,
  DefaultEventsMap,
  SocketData
>;
