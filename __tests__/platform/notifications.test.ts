import {Platform} from 'react-native';

const NOTIFICATION = {
  id: 'navigation',
  title: '350 m',
  body: 'To Jingyun',
  channel: {id: 'navigation', name: 'Navigation'},
  linkPath: 'navigation',
  actions: [{id: 'stop', label: 'Stop'}],
};
const POSTED_NOTIFICATION = {id: 'navigation', data: {linkPath: 'races/1'}};
const PRESS_EVENT = {type: 1, detail: {notification: POSTED_NOTIFICATION}};
const ACTION_EVENT = {
  type: 2,
  detail: {notification: POSTED_NOTIFICATION, pressAction: {id: 'stop'}},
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
function loadAdapter() {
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

describe('content', () => {
  it('shows the ongoing notification silently, with its action', async () => {
    const {service, getDisplayedContent} = loadAdapter();

    await service.showOngoingNotification(NOTIFICATION);

    expect(getDisplayedContent()[Platform.OS]).toMatchObject(
      Platform.select({
        android: {
          channelId: 'navigation',
          smallIcon: 'ic_notification',
          asForegroundService: true,
          // ServiceInfo.FOREGROUND_SERVICE_TYPE_LOCATION
          foregroundServiceTypes: [8],
          ongoing: true,
          onlyAlertOnce: true,
          pressAction: {id: 'default', launchActivity: 'default'},
          actions: [{title: 'Stop', pressAction: {id: 'stop'}}],
        },
        ios: {
          categoryId: 'navigation',
          interruptionLevel: 'passive',
          foregroundPresentationOptions: {banner: false, sound: false},
        },
      }),
    );
  });

  it("keeps users' markup as text", async () => {
    const {service, getDisplayedContent} = loadAdapter();

    await service.showNotification({
      ...NOTIFICATION,
      body: '<b>Li</b> & Sons\nHome',
    });

    expect(getDisplayedContent().body).toBe(
      Platform.select({
        android: '&lt;b&gt;Li&lt;/b&gt; &amp; Sons<br>Home',
        ios: '<b>Li</b> & Sons\nHome',
      }),
    );
  });

  it('shows a notification without a body, link or actions', async () => {
    const {service, getDisplayedContent} = loadAdapter();

    await service.showNotification({
      ...NOTIFICATION,
      body: '',
      linkPath: undefined,
      actions: undefined,
    });

    expect(getDisplayedContent().title).toBe('350 m');
  });

  it('schedules without an exact alarm', async () => {
    const {service, nativeModule} = loadAdapter();
    const timeMs = Date.now() + 3_600_000;

    await service.scheduleNotification(NOTIFICATION, timeMs);

    expect(nativeModule.createTriggerNotification.mock.lastCall?.[1]).toEqual({
      type: 0,
      timestamp: timeMs,
      repeatFrequency: -1,
    });
  });
});

it.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])(
  'reports the authorization status %d as %s',
  async (authorizationStatus, expected) => {
    const {service, nativeModule} = loadAdapter();
    nativeModule.requestPermission.mockResolvedValue({authorizationStatus});

    expect(await service.requestPermission()).toBe(expected);
  },
);

describe('foreground service', () => {
  it('cancels only after an earlier update has been displayed', async () => {
    const {service, nativeModule, cancelNotification} = loadAdapter();

    await Promise.all([
      service.showOngoingNotification(NOTIFICATION),
      service.cancelOngoingNotification('navigation'),
    ]);

    expect(cancelNotification.mock.invocationCallOrder[0]).toBeGreaterThan(
      nativeModule.displayNotification.mock.invocationCallOrder[0],
    );
  });

  it('cancels after a failed update', async () => {
    const {service, nativeModule, cancelNotification} = loadAdapter();
    nativeModule.displayNotification.mockRejectedValue(
      new Error('display failed'),
    );
    await expect(service.showOngoingNotification(NOTIFICATION)).rejects.toThrow(
      'display failed',
    );

    await service.cancelOngoingNotification('navigation');

    expect(cancelNotification).toHaveBeenCalledWith('navigation');
  });

  it('runs its task until the notification is cancelled', async () => {
    const {service, runServiceTask} = loadAdapter();
    const handleCompletion = jest.fn();
    await service.showOngoingNotification(NOTIFICATION);
    runServiceTask().then(handleCompletion);
    await service.showOngoingNotification(NOTIFICATION);
    expect(handleCompletion).not.toHaveBeenCalled();

    await service.cancelOngoingNotification('navigation');

    expect(handleCompletion).toHaveBeenCalled();
  });

  it('ends a task that starts after the cancellation', async () => {
    const {service, runServiceTask} = loadAdapter();
    await service.showOngoingNotification(NOTIFICATION);
    await service.cancelOngoingNotification('navigation');

    await expect(runServiceTask()).resolves.toBeUndefined();
  });
});

describe('events', () => {
  it.each(['emitForegroundEvent', 'emitBackgroundEvent'] as const)(
    'delivers an action from %s',
    async emitterName => {
      const adapter = loadAdapter();
      const listener = jest.fn();
      adapter.service.subscribeToActions(listener);

      await adapter[emitterName](ACTION_EVENT);

      expect(listener.mock.calls).toEqual([['stop']]);
    },
  );

  it('removes the notification of a killed process when its action is pressed', async () => {
    const {emitBackgroundEvent, cancelNotification} = loadAdapter();

    await emitBackgroundEvent(ACTION_EVENT);

    expect(cancelNotification).toHaveBeenCalledWith('navigation');
  });

  it('delivers a press that preceded the subscription exactly once', async () => {
    const {service, nativeModule, emitBackgroundEvent} = loadAdapter();
    const listener = jest.fn();
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    await emitBackgroundEvent(PRESS_EVENT);

    const unsubscribe = service.subscribeToPresses(listener);
    unsubscribe();
    service.subscribeToPresses(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([['races/1']]);
  });
});

if (Platform.OS === 'ios') {
  it('keeps the buttons of earlier notifications registered', async () => {
    const {service, nativeModule} = loadAdapter();
    await service.showOngoingNotification(NOTIFICATION);

    await service.showNotification({...NOTIFICATION, id: 'alert'});

    expect(nativeModule.setNotificationCategories).toHaveBeenLastCalledWith([
      {id: 'navigation', actions: [{id: 'stop', title: 'Stop'}]},
      {id: 'alert', actions: [{id: 'stop', title: 'Stop'}]},
    ]);
  });
}

if (Platform.OS === 'android') {
  it('creates the channel of a notification', async () => {
    const {service, nativeModule} = loadAdapter();

    await service.showNotification(NOTIFICATION);

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({id: 'navigation', name: 'Navigation'}),
    );
  });

  it('stops the service with the ongoing notification', async () => {
    const {service, nativeModule} = loadAdapter();

    await service.cancelOngoingNotification('navigation');

    expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  it('delivers the press that launched the app', async () => {
    const {service, nativeModule} = loadAdapter();
    const listener = jest.fn();
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    service.subscribeToPresses(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([['races/1']]);
  });
}
