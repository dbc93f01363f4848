import {loadAdapter, NOTIFICATION} from './notifeeHarness';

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
