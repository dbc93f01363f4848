import {io, type Socket} from 'socket.io-client';
import {onTestFinished} from 'vitest';

export function waitForEvent(socket: Socket, eventName: string) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** Returns a connected socket that is closed after the current test. */
export async function connectSocket(serverUrl: string, token?: string) {
  const socket = io(serverUrl, {
    transports: ['websocket'],
    auth: {token},
    forceNew: true,
  });
  onTestFinished(() => {
    socket.close();
  });
  await waitForEvent(socket, 'connect');
  return socket;
}
