import {Platform} from 'react-native';
import {loadAdapter, NOTIFICATION} from './notifeeHarness';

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

if (Platform.OS === 'android') {
  it('stops the service with the ongoing notification', async () => {
    const {service, nativeModule} = loadAdapter();

    await service.cancelOngoingNotification('navigation');

    expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });
}
