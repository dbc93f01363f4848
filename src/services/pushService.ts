import {v4 as createUuid} from 'uuid';
import {getPlatform} from '../platform/appPlatform';
import type {Unsubscribe} from '../platform/device';
import type {PushMessage, PushService} from '../platform/push';
import {listMyNotifications, saveDeviceToken} from './api/generated';
import {convertToPushMessage, getRaceChannel} from './pushMessages';
import {addRealtimeListener} from './socket';

const DEVICE_TOKEN_KEY = 'deviceToken';
const MAX_MESSAGE_COUNT = 10;

/** No vendor issues a token, so it is a random id of this installation. */
async function getDeviceToken(): Promise<string> {
  const {keyValueStorage} = getPlatform();
  const token =
    (await keyValueStorage.getItem(DEVICE_TOKEN_KEY)) ?? createUuid();
  await keyValueStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

function subscribeToMessages(
  listener: (message: PushMessage) => void,
): Unsubscribe {
  const controller = new AbortController();
  const knownIds = new Set<string>();

  async function deliverNewMessages(): Promise<void> {
    // After a failed request the messages stay unknown, and the next event delivers them.
    const {data} = await listMyNotifications({
      query: {limit: MAX_MESSAGE_COUNT},
      signal: controller.signal,
      throwOnError: false,
    });
    const notifications = data?.items ?? [];
    // The first event announces the newest notification; older ones predate this subscription.
    const newNotifications =
      knownIds.size === 0
        ? notifications.slice(0, 1)
        : notifications.filter(({id}) => !knownIds.has(id));
    notifications.forEach(({id}) => knownIds.add(id));
    newNotifications
      .filter(({isRead}) => !isRead)
      .reverse()
      .forEach(notification => listener(convertToPushMessage(notification)));
  }

  const removeListener = addRealtimeListener(({type}) => {
    if (type === 'notificationsChanged') {
      void deliverNewMessages();
    }
  });
  return () => {
    removeListener();
    controller.abort();
  };
}

/** Receives messages over the socket, so only while the app is running. */
export const socketPushService: PushService = {
  async register() {
    const isAllowed = await getPlatform().notifications.requestPermission();
    await saveDeviceToken({body: {token: await getDeviceToken()}});
    return isAllowed;
  },
  onMessage: subscribeToMessages,
  showLocal: (title, body, linkPath) =>
    getPlatform().notifications.showNotification({
      id: createUuid(),
      title,
      body,
      linkPath,
      channel: getRaceChannel(),
    }),
};
