import {act} from '@testing-library/react-native';
import {EventEmitter} from 'node:events';

let serverEvents = new EventEmitter();

/** Replaces socket.io-client's `io` with a connected socket whose requests are all accepted. */
export function createFakeSocket() {
  const events = new EventEmitter();
  serverEvents = events;
  return {
    connected: true,
    on: (eventName, listener) => events.on(eventName, listener),
    emit: (_eventName, _raceId, acknowledge) => acknowledge?.(true),
    disconnect: () => events.removeAllListeners(),
  };
}

/** Delivers a Socket.IO event, such as result:added or connect, to the app. */
export async function emitServerEvent(eventName: string, payload?: object) {
  await act(async () => {
    serverEvents.emit(eventName, payload);
  });
}
