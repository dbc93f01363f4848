import {Platform} from 'react-native';
import {loadAdapter, NOTIFICATION} from './notifeeHarness';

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
}
