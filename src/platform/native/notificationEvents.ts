import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {Unsubscribe} from '../device';
import type {NotificationActionListener} from '../notifications';

const pressListeners = new Set<(linkPath: string) => void>();
const actionListeners = new Set<NotificationActionListener>();
/** The link of the latest press that had no listener. */
let pendingLinkPath: string | undefined;
let isLaunchHandled = false;

function emitPress(notification: Notification | undefined): void {
  const linkPath = notification?.data?.linkPath;
  if (typeof linkPath !== 'string') {
    return;
  }
  if (pressListeners.size === 0) {
    pendingLinkPath = linkPath;
  }
  pressListeners.forEach(listener => listener(linkPath));
}

export async function handleNotificationEvent({
  type,
  detail: {notification, pressAction},
}: Event): Promise<void> {
  if (type === EventType.PRESS) {
    emitPress(notification);
  }
  if (type === EventType.ACTION_PRESS && pressAction && notification?.id) {
    // Without a listener, the notification belongs to a process that was killed.
    if (actionListeners.size === 0) {
      await notifee.cancelNotification(notification.id);
    }
    await Promise.all(
      [...actionListeners].map(listener => listener(pressAction.id)),
    );
  }
}

export function subscribeToPresses(
  listener: (linkPath: string) => void,
): Unsubscribe {
  pressListeners.add(listener);
  if (pendingLinkPath !== undefined) {
    listener(pendingLinkPath);
    pendingLinkPath = undefined;
  } else if (!isLaunchHandled && Platform.OS === 'android') {
    // iOS reports the launching press as an event, so reading it there would open the link twice.
    void notifee
      .getInitialNotification()
      .then(initial => emitPress(initial?.notification));
  }
  isLaunchHandled = true;
  return () => pressListeners.delete(listener);
}

export function subscribeToActions(
  listener: NotificationActionListener,
): Unsubscribe {
  actionListeners.add(listener);
  return () => actionListeners.delete(listener);
}
