import type {Unsubscribe} from './device';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The Android channel; its name appears in the system settings. */
  channel: {id: string; name: string};
  /** The path that a press opens, such as races/<id>. */
  linkPath?: string;
  /** Buttons that act without opening the app. */
  actions?: {id: string; label: string}[];
}

export type NotificationActionListener = (actionId: string) => Promise<void>;

export interface NotificationService {
  /** Resolves with whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  showNotification(notification: LocalNotification): Promise<void>;
  /** `timeMs` must be in the future. Delivery can be a few minutes late. */
  scheduleNotification(
    notification: LocalNotification,
    timeMs: number,
  ): Promise<void>;
  /** Removes a shown or scheduled notification. */
  cancelNotification(id: string): Promise<void>;
  /** Also reports a press that occurred before the subscription, such as the one that launched the app. */
  subscribeToPresses(listener: (linkPath: string) => void): Unsubscribe;
  subscribeToActions(listener: NotificationActionListener): Unsubscribe;
  /**
   * Shows or silently updates the one persistent notification. On Android it runs the location
   * foreground service, so the first call requires the location permission and the app in the foreground.
   */
  showOngoingNotification(notification: LocalNotification): Promise<void>;
  /** Also stops the foreground service. */
  cancelOngoingNotification(id: string): Promise<void>;
}
