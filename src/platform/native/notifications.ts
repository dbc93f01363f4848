import notifee, {AuthorizationStatus, TriggerType} from '@notifee/react-native';
import type {NotificationService} from '../notifications';
import {
  cancelOngoingNotification,
  runServiceTask,
  showOngoingNotification,
} from './foregroundService';
import {prepareAlertNotification} from './notificationContent';
import {
  handleNotificationEvent,
  subscribeToActions,
  subscribeToPresses,
} from './notificationEvents';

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
  showOngoingNotification,
  cancelOngoingNotification,
};
