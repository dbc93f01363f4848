import notifee from '@notifee/react-native';
import type {LocalNotification} from '../notifications';
import {prepareOngoingNotification} from './notificationContent';

let isServiceRequested = false;
let finishServiceTask: (() => void) | undefined;
let lastServiceOperation = Promise.resolve();

/** Android keeps JavaScript timers running in the background until this task resolves. */
export function runServiceTask(): Promise<void> {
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

export function showOngoingNotification(
  notification: LocalNotification,
): Promise<void> {
  return enqueueServiceOperation(async () => {
    isServiceRequested = true;
    await notifee.displayNotification(
      await prepareOngoingNotification(notification),
    );
  });
}

export function cancelOngoingNotification(id: string): Promise<void> {
  return enqueueServiceOperation(async () => {
    isServiceRequested = false;
    finishServiceTask?.();
    await notifee.stopForegroundService();
    await notifee.cancelNotification(id);
  });
}
