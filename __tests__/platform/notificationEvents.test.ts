import {Platform} from 'react-native';
import {loadAdapter} from './notifeeHarness';

const POSTED_NOTIFICATION = {id: 'navigation', data: {linkPath: 'races/1'}};
const PRESS_EVENT = {type: 1, detail: {notification: POSTED_NOTIFICATION}};
const ACTION_EVENT = {
  type: 2,
  detail: {notification: POSTED_NOTIFICATION, pressAction: {id: 'stop'}},
};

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

if (Platform.OS === 'android') {
  it('delivers the press that launched the app', async () => {
    const {service, nativeModule} = loadAdapter();
    const listener = jest.fn();
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    service.subscribeToPresses(listener);
    await jest.advanceTimersByTimeAsync(0);

    expect(listener.mock.calls).toEqual([['races/1']]);
  });
}
