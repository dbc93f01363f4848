import {createStore, type StoreApi} from 'zustand';
import type {
  LocalNotification,
  NotificationService,
} from '../../src/platform/notifications';
import {removeById, upsertById} from '../../src/utils/collections';

export interface FakeNotification extends LocalNotification {
  scheduledTimeMs?: number;
}

interface FakeNotificationState {
  isAllowed: boolean;
  notifications: FakeNotification[];
}

export interface FakeNotificationService extends NotificationService {
  store: StoreApi<FakeNotificationState>;
  pressNotification(id: string): void;
}

export function createFakeNotificationService(): FakeNotificationService {
  const store = createStore<FakeNotificationState>(() => ({
    isAllowed: true,
    notifications: [],
  }));
  const pressListeners = new Set<(linkPath: string) => void>();

  function saveNotification(notification: FakeNotification): Promise<void> {
    store.setState(state => ({
      notifications: upsertById(state.notifications, notification),
    }));
    return Promise.resolve();
  }

  return {
    store,
    requestPermission: () => Promise.resolve(store.getState().isAllowed),
    showNotification: saveNotification,
    scheduleNotification: (notification, scheduledTimeMs) =>
      saveNotification({...notification, scheduledTimeMs}),
    cancelNotification(id) {
      store.setState(state => ({
        notifications: removeById(state.notifications, id),
      }));
      return Promise.resolve();
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    pressNotification(id) {
      const linkPath = store
        .getState()
        .notifications.find(notification => notification.id === id)?.linkPath;
      if (linkPath !== undefined) {
        pressListeners.forEach(listener => listener(linkPath));
      }
    },
  };
}
