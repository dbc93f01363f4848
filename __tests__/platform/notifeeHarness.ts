export const NOTIFICATION = {
  id: 'navigation',
  title: '350 m',
  body: 'To Jingyun',
  channel: {id: 'navigation', name: 'Navigation'},
  linkPath: 'navigation',
  actions: [{id: 'stop', label: 'Stop'}],
};
const NATIVE_METHOD_NAMES = [
  'addListener',
  'removeListeners',
  'cancelAllNotificationsWithIds',
  'cancelNotification',
  'createChannel',
  'createTriggerNotification',
  'displayNotification',
  'getInitialNotification',
  'requestPermission',
  'setNotificationCategories',
  'stopForegroundService',
];

/** Loads a new adapter above Notifee's real JavaScript, whose validators therefore check every option. */
export function loadAdapter() {
  jest.resetModules();
  const nativeModule = Object.fromEntries(
    NATIVE_METHOD_NAMES.map(name => [name, jest.fn().mockResolvedValue(null)]),
  );
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    ...nativeModule,
    ANDROID_API_LEVEL: 36,
  };
  const notifee = jest.requireActual('@notifee/react-native').default;
  const spies = {
    registerService: jest.spyOn(notifee, 'registerForegroundService'),
    onBackgroundEvent: jest.spyOn(notifee, 'onBackgroundEvent'),
    onForegroundEvent: jest.spyOn(notifee, 'onForegroundEvent'),
  };
  const adapter = jest.requireActual('../../src/platform/native/notifications');
  adapter.registerNotificationHandlers();
  return {
    service: adapter.notificationService,
    nativeModule,
    cancelNotification: jest.spyOn(notifee, 'cancelNotification'),
    runServiceTask: spies.registerService.mock.lastCall?.[0],
    emitBackgroundEvent: spies.onBackgroundEvent.mock.lastCall?.[0],
    emitForegroundEvent: spies.onForegroundEvent.mock.lastCall?.[0],
    getDisplayedContent: () =>
      nativeModule.displayNotification.mock.lastCall?.[0],
  };
}
