import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createMyRace} from '../../dev/api/myRaceApi';
import {createRace} from '../../dev/api/raceApi';
import {api, requestLog, storeSession} from '../support/environment';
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
  api.myRaces.records.myRaces = [myRace];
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

async function unfollowRace(card) {
  await act(async () =>
    fireEvent(card, 'accessibilityAction', {
      nativeEvent: {actionName: 'unfollow'},
    }),
  );
}

it('makes three requests for 40 followed races', async () => {
  api.myRaces.records.myRaces = Array.from({length: 40}, () => createMyRace());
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

  expect(await screen.findByLabelText('Birds home: 3 of 5')).toBeOnTheScreen();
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

  await unfollowRace(card);

  expect(
    await screen.findByText('Follow a race to track it here.'),
  ).toBeOnTheScreen();
});

it('restores the row and its counts by Undo', async () => {
  const card = await openMyRacesOffline();
  await unfollowRace(card);

  await pressControl('Undo');

  expect(await screen.findByLabelText('Birds home: 3 of 5')).toBeOnTheScreen();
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
