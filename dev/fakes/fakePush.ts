import type {PushMessage, PushService} from '../../src/platform/push';
import {socketPushService} from '../../src/services/pushService';

export interface FakePushService extends PushService {
  emitMessage(message: PushMessage): void;
}

/** Adds scripted messages to those that the server sends over the socket. */
export function createFakePushService(): FakePushService {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    ...socketPushService,
    onMessage(listener) {
      listeners.add(listener);
      const unsubscribe = socketPushService.onMessage(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    emitMessage: message => listeners.forEach(listener => listener(message)),
  };
}
