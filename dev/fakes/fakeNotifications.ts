import {createStore, type StoreApi} from 'zustand';
import type {
  LocalNotification,
  NotificationActionListener,
  NotificationService,
} from '../../src/platform/notifications';
import {removeById, upsertById} from '../../src/utils/collections';

export interface FakeNotification extends LocalNotification {
  scheduledTimeMs?: number;
  isOngoing?: boolean;
}

interface FakeNotificationState {
  isAllowed: boolean;
  notifications: FakeNotification[];
  isForegroundServiceRunning: boolean;
}

export interface FakeNotificationService extends NotificationService {
  store: StoreApi<FakeNotificationState>;
  pressNotification(id: string): void;
  pressAction(actionId: string): Promise<void>;
}

export function createFakeNotificationService(): FakeNotificationService {
  const store = createStore<FakeNotificationState>(() => ({
    isAllowed: true,
    notifications: [],
    isForegroundServiceRunning: false,
  }));
  const pressListeners = new Set<(linkPath: string) => void>();
  const actionListeners = new Set<NotificationActionListener>();

  function saveNotification(notification: FakeNotification): Promise<void> {
    store.setState(state => ({
      notifications: upsertById(state.notifications, notification),
    }));
    return Promise.resolve();
  }

  function cancelNotification(id: string): Promise<void> {
    store.setState(state => ({
      notifications: removeById(state.notifications, id),
    }));
    return Promise.resolve();
  }

  return {
    store,
    requestPermission: () => Promise.resolve(store.getState().isAllowed),
    showNotification: saveNotification,
    scheduleNotification: (notification, scheduledTimeMs) =>
      saveNotification({...notification, scheduledTimeMs}),
    cancelNotification,
    showOngoingNotification(notification) {
      store.setState({isForegroundServiceRunning: true});
      return saveNotification({...notification, isOngoing: true});
    },
    cancelOngoingNotification(id) {
      store.setState({isForegroundServiceRunning: false});
      return cancelNotification(id);
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    subscribeToActions(listener) {
      actionListeners.add(listener);
      return () => actionListeners.delete(listener);
    },
    pressNotification(id) {
      const linkPath = store
        .getState()
        .notifications.find(notification => notification.id === id)?.linkPath;
      if (linkPath !== undefined) {
        pressListeners.forEach(listener => listener(linkPath));
      }
    },
    async pressAction(actionId) {
      await Promise.all(
        [...actionListeners].map(listener => listener(actionId)),
      );
    },
  };
}
