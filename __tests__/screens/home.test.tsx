import {screen, waitFor} from '@testing-library/react-native';
import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import {createMyRace} from '../../dev/api/myRaceApi';
import {createNewsItem} from '../../dev/api/organizerApi';
import {createRace, createResult} from '../../dev/api/raceApi';
import {api, apiServer, requestLog, storeSession} from '../support/environment';
import {emitServerEvent} from '../support/fakeSocket';
import {
  pressControl,
  renderApp,
  restartApp,
  setDeviceState,
} from '../support/renderApp';

function storeHomeContent(followedRaceCount = 1) {
  api.myRaces.records.myRaces = Array.from({length: followedRaceCount}, () =>
    createMyRace({race: createRace({name: 'Autumn Final'})}),
  );
  api.races.records.races = [
    createRace({name: 'Autumn Final'}),
    createRace({name: 'Club Classic', status: 'upcoming'}),
  ];
  api.organizers.records.news = [createNewsItem({title: 'First tosses'})];
}

async function waitForHomeContent() {
  await screen.findByText('Autumn Final');
  await screen.findByText('Club Classic');
  await screen.findByText('First tosses');
}

/** Omits GET /me, with which the session refreshes the account on any screen. */
function listContentRequests() {
  return requestLog
    .map(entry => entry.split('?')[0])
    .filter(entry => entry !== 'GET /me')
    .sort();
}

it('makes three requests for a user who follows 40 races', async () => {
  await storeSession();
  storeHomeContent(40);

  await renderApp('');
  await waitForHomeContent();

  expect(listContentRequests()).toEqual([
    'GET /me/races',
    'GET /news',
    'GET /races',
  ]);
});

it('makes three requests for a visitor', async () => {
  storeHomeContent();

  await renderApp('');
  await waitForHomeContent();

  expect(listContentRequests()).toEqual([
    'GET /news',
    'GET /races',
    'GET /races',
  ]);
});

it('shows the cached content after a cold start without a network', async () => {
  await storeSession();
  storeHomeContent();
  await renderApp('');
  await waitForHomeContent();
  await setDeviceState({isOnline: false});
  const requestCount = requestLog.length;

  await restartApp('');

  await waitForHomeContent();
  expect(requestLog).toHaveLength(requestCount);
});

it('opens a race from the carousel', async () => {
  storeHomeContent();
  await renderApp('');

  await pressControl(/Club Classic/);

  expect(
    await screen.findByRole('button', {name: /draw my line/i}),
  ).toBeOnTheScreen();
});

it('selects Upcoming in Races when See all is pressed', async () => {
  await renderApp('races');
  await pressControl('Finished', 'tab');
  await pressControl('Home', 'tab');

  await pressControl(/Upcoming races/);

  expect(await screen.findByRole('tab', {name: 'Upcoming'})).toBeSelected();
});

it('says that there are no upcoming races on an empty server', async () => {
  await renderApp('');

  expect(await screen.findByText('No upcoming races')).toBeOnTheScreen();
});

it('loads the upcoming races again after a failure', async () => {
  await storeSession();
  storeHomeContent();
  apiServer.use(
    handleOperation('get', '/races', () =>
      createProblemResponse(429, 'rateLimited'),
    ),
  );
  await renderApp('');
  await screen.findByText('This did not load');
  apiServer.resetHandlers();

  await pressControl('Try again');

  expect(await screen.findByText('Club Classic')).toBeOnTheScreen();
});

it('reloads every section with one button when none has loaded', async () => {
  storeHomeContent();
  const refuseRequest = () => createProblemResponse(429, 'rateLimited');
  apiServer.use(
    handleOperation('get', '/races', refuseRequest),
    handleOperation('get', '/news', refuseRequest),
  );
  await renderApp('');
  await waitFor(() => expect(screen.queryByText('News')).not.toBeOnTheScreen());
  apiServer.resetHandlers();

  await pressControl('Try again');

  await waitForHomeContent();
  expect(screen.queryByText('This did not load')).not.toBeOnTheScreen();
});

describe('the live card', () => {
  beforeEach(() => storeSession());

  it('names three of 300 pending pigeons', async () => {
    api.myRaces.records.myRaces = [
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
    const race = createRace({entryCount: 3286, arrivalCount: 412});
    api.myRaces.records.myRaces = [createMyRace({race, entryCount: 5})];
    await renderApp('');
    await screen.findByText('412 of 3,286 home');

    await emitServerEvent('result:added', {
      raceId: race.id,
      resultsVersion: 1,
      entry: createResult({raceId: race.id}),
    });

    expect(await screen.findByText('413 of 3,286 home')).toBeOnTheScreen();
  });

  it('refetches the arrival count after a version gap', async () => {
    const race = createRace({entryCount: 3286, arrivalCount: 412});
    api.myRaces.records.latestLiveRace = race;
    await renderApp('');
    await screen.findByText('412 of 3,286');
    race.arrivalCount = 414;

    await emitServerEvent('result:added', {
      raceId: race.id,
      resultsVersion: 2,
      entry: createResult({raceId: race.id}),
    });

    expect(await screen.findByText('414 of 3,286')).toBeOnTheScreen();
  });
});
