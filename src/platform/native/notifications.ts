import notifee, {AuthorizationStatus, TriggerType} from '@notifee/react-native';
import type {NotificationService} from '../notifications';
import {
  prepareAlertNotification,
  prepareOngoingNotification,
} from './notificationsContent';
import {
  handleNotificationEvent,
  subscribeToActions,
  subscribeToPresses,
} from './notificationsEvents';

let isServiceRequested = false;
let finishServiceTask: (() => void) | undefined;
let lastServiceOperation = Promise.resolve();

/** Android keeps JavaScript timers running in the background until this task resolves. */
function runServiceTask(): Promise<void> {
  return new Promise(resolve => {
    finishServiceTask = resolve;
    // The task starts asynchronously, possibly after the service was stopped.
    if (!isServiceRequested) {
      resolve();
    }
  });
}

/** Runs operations in call order, because an update that arrives after the stop restarts the service. */
function enqueueServiceOperation(
  operation: () => Promise<void>,
): Promise<void> {
  lastServiceOperation = lastServiceOperation.then(operation, operation);
  return lastServiceOperation;
}

/** Call at module scope in the entry file: Android delivers events without mounting the app. */
export function registerNotificationHandlers(): void {
  notifee.registerForegroundService(runServiceTask);
  notifee.onBackgroundEvent(handleNotificationEvent);
  notifee.onForegroundEvent(event => void handleNotificationEvent(event));
}

export const notificationService: NotificationService = {
  async requestPermission() {
    const {authorizationStatus} = await notifee.requestPermission();
    return (
      authorizationStatus === AuthorizationStatus.AUTHORIZED ||
      authorizationStatus === AuthorizationStatus.PROVISIONAL
    );
  },

  async showNotification(notification) {
    await notifee.displayNotification(
      await prepareAlertNotification(notification),
    );
  },

  async scheduleNotification(notification, timeMs) {
    await notifee.createTriggerNotification(
      await prepareAlertNotification(notification),
      {type: TriggerType.TIMESTAMP, timestamp: timeMs},
    );
  },

  cancelNotification: id => notifee.cancelNotification(id),
  subscribeToPresses,
  subscribeToActions,

  showOngoingNotification: notification =>
    enqueueServiceOperation(async () => {
      isServiceRequested = true;
      await notifee.displayNotification(
        await prepareOngoingNotification(notification),
      );
    }),

  cancelOngoingNotification: id =>
    enqueueServiceOperation(async () => {
      isServiceRequested = false;
      finishServiceTask?.();
      await notifee.stopForegroundService();
      await notifee.cancelNotification(id);
    }),
};
