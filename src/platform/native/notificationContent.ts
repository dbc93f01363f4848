import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {LocalNotification} from '../notifications';

/** A monochrome drawable in android/app/src/main/res. */
const SMALL_ICON = 'ic_notification';

/** `setNotificationCategories` replaces every category, so each call passes all of them. */
const iosCategories = new Map<string, IOSNotificationCategory>();

/** On Android, Notifee parses titles, bodies and action labels as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')
        .replace(/>/g, '&gt;')
        .replace(/\n/g, '<br>')
    : text;
}

/** Returns the id of the iOS category that holds the notification's buttons, if it has any. */
async function registerCategory({
  id,
  actions,
}: LocalNotification): Promise<string | undefined> {
  if (!actions) {
    return undefined;
  }
  iosCategories.set(id, {
    id,
    actions: actions.map(action => ({id: action.id, title: action.label})),
  });
  await notifee.setNotificationCategories([...iosCategories.values()]);
  return id;
}

// Notifee's validators refuse a key whose value is undefined, so optional keys are spread in.
async function prepareContent(
  notification: LocalNotification,
): Promise<Notification> {
  const {id, title, body, channel, linkPath, actions = []} = notification;
  const categoryId = await registerCategory(notification);
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: linkPath === undefined ? {} : {linkPath},
    android: {
      channelId: channel.id,
      smallIcon: SMALL_ICON,
      pressAction: {id: 'default'},
      actions: actions.map(action => ({
        title: escapeText(action.label),
        pressAction: {id: action.id},
      })),
      ...(body !== '' && {
        style: {type: AndroidStyle.BIGTEXT, text: escapeText(body)},
      }),
    },
    ios: categoryId === undefined ? {} : {categoryId},
  };
}

/** Registers the channel and category of a notification that has a banner and a sound, and returns its content. */
export async function prepareAlertNotification(
  notification: LocalNotification,
): Promise<Notification> {
  await notifee.createChannel({
    ...notification.channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const content = await prepareContent(notification);
  return {...content, ios: {...content.ios, sound: 'default'}};
}

/** Registers the channel and category of the silent foreground service notification, and returns its content. */
export async function prepareOngoingNotification(
  notification: LocalNotification,
): Promise<Notification> {
  await notifee.createChannel({
    ...notification.channel,
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });
  const content = await prepareContent(notification);
  return {
    ...content,
    android: {
      ...content.android,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      category: AndroidCategory.NAVIGATION,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
    },
    // iOS presents every update as a new notification unless it is passive.
    ios: {
      ...content.ios,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        list: true,
        banner: false,
        sound: false,
        badge: false,
      },
    },
  };
}
