import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createMyRace, createNotification} from '../../dev/api/pigeonApi';
import {createRace, createResult} from '../../dev/api/raceApi';
import {scheduleReminder} from '../../src/store/arrivalReminderStore';
import {api, platform, requestLog, storeSession} from '../support/environment';
import {emitServerEvent} from '../support/fakeSocket';
import {
  pressControl,
  renderApp,
  restartApp,
  setDeviceState,
} from '../support/renderApp';

beforeEach(() => storeSession());

function followLiveRace() {
  const myRace = createMyRace({
    race: createRace({entryCount: 3286, arrivalCount: 412}),
    entryCount: 5,
    arrivalCount: 3,
    claimableCount: 3,
    bestClaimableRank: 4,
    topRanks: [4, 6, 238],
    pendingPigeonLabels: ['Comet', 'Jade'],
  });
  api.pigeons.records.myRaces = [myRace];
  api.races.records.races = [myRace.race];
  return myRace.race;
}

async function openMyRacesOffline() {
  followLiveRace();
  await renderApp('my-races');
  const card = await screen.findByRole('button', {
    name: /^Jingyun Autumn Final/,
  });
  await setDeviceState({isOnline: false});
  return card;
}

function listLocalNotifications() {
  return platform.notifications.store.getState().notifications;
}

describe('My Races', () => {
  it('makes three requests for 40 followed races', async () => {
    api.pigeons.records.myRaces = Array.from({length: 40}, () =>
      createMyRace(),
    );
    await renderApp('my-races');
    await screen.findAllByText('Jingyun Autumn Final');

    await emitServerEvent('connect');
    await act(() => jest.advanceTimersByTimeAsync(3000));

    await waitFor(() =>
      expect([...requestLog].sort()).toEqual([
        'GET /me',
        'GET /me/races?cursor=',
        'PUT /me/device-token',
      ]),
    );
  });

  it('shows the cached counts after an offline restart', async () => {
    await openMyRacesOffline();

    await restartApp('my-races');

    expect(
      await screen.findByLabelText('Birds home: 3 of 5'),
    ).toBeOnTheScreen();
  });

  it('shows the best rank of a claim that waits in the queue', async () => {
    await openMyRacesOffline();

    await pressControl('Claim all 3 results in Jingyun Autumn Final');

    expect(
      await screen.findByLabelText('Best rank: 4 of 3,286'),
    ).toBeOnTheScreen();
  });

  it('unfollows by the accessibility action', async () => {
    const card = await openMyRacesOffline();

    await act(async () =>
      fireEvent(card, 'accessibilityAction', {
        nativeEvent: {actionName: 'unfollow'},
      }),
    );

    expect(
      await screen.findByText('Follow a race to track it here.'),
    ).toBeOnTheScreen();
  });

  it('restores the row and its counts by Undo', async () => {
    const card = await openMyRacesOffline();
    await act(async () =>
      fireEvent(card, 'accessibilityAction', {
        nativeEvent: {actionName: 'unfollow'},
      }),
    );

    await pressControl('Undo');

    expect(
      await screen.findByLabelText('Birds home: 3 of 5'),
    ).toBeOnTheScreen();
  });

  it('refetches after the socket reconnects', async () => {
    await renderApp('my-races');
    await screen.findByText('Follow a race to track it here.');
    await emitServerEvent('connect');
    followLiveRace();

    await emitServerEvent('connect');

    expect(
      await screen.findByText('Still flying: Comet, Jade'),
    ).toBeOnTheScreen();
  });
});

describe("Home's live card", () => {
  it('names three of 300 pending pigeons', async () => {
    api.pigeons.records.myRaces = [
      createMyRace({
        entryCount: 300,
        pendingPigeonLabels: ['Ash', 'Birch', 'Cedar', 'Elm'],
      }),
    ];

    await renderApp('');

    expect(
      await screen.findByText('Still flying: Ash, Birch, Cedar and 297 more'),
    ).toBeOnTheScreen();
  });

  it("counts another owner's arrival from the event alone", async () => {
    const race = followLiveRace();
    await renderApp('');
    await screen.findByText('412 of 3,286 home');

    await emitServerEvent('result:added', {
      raceId: race.id,
      resultsVersion: 1,
      entry: createResult({raceId: race.id}),
    });

    expect(await screen.findByText('413 of 3,286 home')).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  async function receiveInBackground() {
    const race = followLiveRace();
    await renderApp('me');
    await setDeviceState({isForeground: false});
    api.pigeons.records.notifications = [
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
    const race = followLiveRace();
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
    api.pigeons.records.notifications = [createNotification()];
    await renderApp('');
    await pressControl('Notifications, 1 unread');
    await screen.findByText('Silver Arrow is home');

    await pressControl('Back');

    expect(
      await screen.findByRole('button', {name: 'Notifications'}),
    ).toBeOnTheScreen();
  });

  it('cancels the arrival reminder of a postponed race', async () => {
    const race = followLiveRace();
    await renderApp('my-races');
    await screen.findByText('Live');
    await scheduleReminder(race, '2126-11-14T06:00:00.000Z');
    api.pigeons.records.myRaces = [
      createMyRace({
        race: {
          ...race,
          status: 'upcoming',
          releaseAt: '2126-11-15T00:00:00.000Z',
        },
      }),
    ];

    await emitServerEvent('race:status', {id: race.id, status: 'upcoming'});

    await waitFor(() => expect(listLocalNotifications()).toEqual([]));
  });
});
