import {act, screen, waitFor} from '@testing-library/react-native';
import {createMyRace} from '../../dev/api/myRaceApi';
import {createNotification} from '../../dev/api/notificationApi';
import {createRace} from '../../dev/api/raceApi';
import {
  createArrivalEstimate,
  createRaceWeather,
} from '../../dev/api/weatherApi';
import type {Race} from '../../src/services/api/generated';
import {scheduleReminder} from '../../src/store/arrivalReminderStore';
import {api, platform, setClock, storeSession} from '../support/environment';
import {emitServerEvent} from '../support/fakeSocket';
import {pressControl, renderApp, setDeviceState} from '../support/renderApp';

let race: Race;

beforeEach(() => {
  race = createRace();
  api.races.records.races = [race];
});

function listLocalNotifications() {
  return platform.notifications.store.getState().notifications;
}

describe('push messages', () => {
  beforeEach(() => storeSession());

  async function receiveInBackground() {
    await renderApp('me');
    await setDeviceState({isForeground: false});
    api.notifications.records.notifications = [
      createNotification({raceId: race.id}),
      createNotification({kind: 'released'}),
    ];
    await emitServerEvent('notifications:changed');
    await waitFor(() => expect(listLocalNotifications()).not.toHaveLength(0));
  }

  it('shows only the new message as a local notification in the background', async () => {
    await receiveInBackground();

    expect(listLocalNotifications()).toMatchObject([
      {title: 'Silver Arrow is home', body: 'Jingyun Autumn Final\nRank 4'},
    ]);
  });

  it('opens Results when the local notification is pressed', async () => {
    await receiveInBackground();

    await act(async () =>
      platform.notifications.pressNotification(listLocalNotifications()[0].id),
    );

    expect(
      await screen.findByRole('heading', {name: 'Results'}),
    ).toBeOnTheScreen();
  });

  it('opens the screen of the notification that launched the app', async () => {
    jest
      .spyOn(platform.notifications, 'subscribeToPresses')
      .mockImplementationOnce(listener => {
        listener(`races/${race.id}/results`);
        return () => undefined;
      });

    await renderApp('');

    expect(
      await screen.findByRole('heading', {name: 'Results'}),
    ).toBeOnTheScreen();
  });

  it('clears the unread count once the inbox was opened', async () => {
    api.notifications.records.notifications = [createNotification()];
    await renderApp('');
    await pressControl('Notifications, 1 unread');
    await screen.findByText('Silver Arrow is home');

    await pressControl('Back');

    expect(
      await screen.findByRole('button', {name: 'Notifications'}),
    ).toBeOnTheScreen();
  });
});

describe('the arrival reminder', () => {
  const ARRIVAL_AT = '2026-11-14T13:00:00+08:00';

  async function openRace(now = '2026-11-14T07:00:00+08:00') {
    setClock(now);
    api.weather.records.raceWeather = createRaceWeather({
      arrivalEstimate: createArrivalEstimate(race.releaseAt, {
        window: {earliestAt: ARRIVAL_AT, latestAt: ARRIVAL_AT},
      }),
    });
    await renderApp(`races/${race.id}`);
    await screen.findByText('First arrivals');
  }

  it('is scheduled at the earliest estimated arrival', async () => {
    await openRace();

    await pressControl('Remind me at 13:00');

    expect(listLocalNotifications()).toMatchObject([
      {scheduledTimeMs: Date.parse(ARRIVAL_AT)},
    ]);
  });

  it('is cancelled by a second press', async () => {
    await openRace();
    await pressControl('Remind me at 13:00');

    await pressControl('Reminder set for 13:00');

    expect(listLocalNotifications()).toEqual([]);
  });

  it('is not scheduled when the permission is denied', async () => {
    platform.notifications.store.setState({isAllowed: false});
    await openRace();

    await pressControl('Remind me at 13:00');

    expect(listLocalNotifications()).toEqual([]);
  });

  it('is not offered after the estimated arrival', async () => {
    await openRace('2026-11-14T13:01:00+08:00');

    expect(screen.queryByText(/^Remind me/)).not.toBeOnTheScreen();
  });

  it.each([
    ['a cancellation', {status: 'cancelled'}],
    ['the first arrival', {arrivalCount: 1}],
  ])('is cancelled when Race Detail learns of %s', async (_change, fields) => {
    await openRace();
    await pressControl('Remind me at 13:00');
    Object.assign(race, fields);

    await emitServerEvent('connect');

    await waitFor(() => expect(listLocalNotifications()).toEqual([]));
  });

  it('is cancelled when My Races learns of a postponement', async () => {
    await storeSession();
    api.myRaces.records.myRaces = [createMyRace({race})];
    await renderApp('my-races');
    await screen.findByText('Live');
    await scheduleReminder(race, '2126-11-14T06:00:00.000Z');
    race.status = 'upcoming';
    race.releaseAt = '2126-11-15T00:00:00.000Z';

    await emitServerEvent('race:status', {id: race.id, status: 'upcoming'});

    await waitFor(() => expect(listLocalNotifications()).toEqual([]));
  });
});
