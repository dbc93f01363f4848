import {act, screen, waitFor} from '@testing-library/react-native';
import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import {createMyRace} from '../../dev/api/myRaceApi';
import {createPigeon} from '../../dev/api/pigeonApi';
import {createRace, createResult} from '../../dev/api/raceApi';
import type {Race, ResultEntry} from '../../src/services/api/generated';
import * as numberFormat from '../../src/utils/numberFormat';
import {api, apiServer, requestLog, storeSession} from '../support/environment';
import {emitServerEvent} from '../support/fakeSocket';
import {
  fillField,
  pressControl,
  renderApp,
  setDeviceState,
} from '../support/renderApp';

let race: Race;

beforeEach(() => {
  race = createRace({entryCount: 100});
  api.races.records.races = [race];
});

/** Stores the next rank, whose ring is 2024-10-000000<rank>, and returns its result:added event. */
function storeResult(fields: Partial<ResultEntry> = {}) {
  race.arrivalCount += 1;
  race.resultsVersion += 1;
  const rank = race.arrivalCount;
  const entry = createResult({
    raceId: race.id,
    rank,
    ringNumber: `2024-10-000000${rank}`,
    ...fields,
  });
  api.races.records.results.push(entry);
  return {raceId: race.id, resultsVersion: race.resultsVersion, entry};
}

function storeMyResult(claimState: string) {
  api.myRaces.records.myResults.push({
    ...storeResult().entry,
    pigeonName: 'Silver Arrow',
    claimState,
  });
}

/** Returns once the refetch that follows joining the race's room has ended. */
async function openResults() {
  await renderApp(`races/${race.id}/results`);
  await screen.findByText('2024-10-0000001');
  await act(() => jest.advanceTimersByTimeAsync(2000));
}

function countPageRequests() {
  return requestLog.filter(request => request.includes('/results?')).length;
}

describe('live updates', () => {
  it('shows an arrival without requesting a page', async () => {
    storeResult();
    await openResults();

    await emitServerEvent('result:added', storeResult());

    expect(await screen.findByText('2024-10-0000002')).toBeOnTheScreen();
    expect(countPageRequests()).toBe(1);
  });

  it.each(['result:added', 'results:changed'])(
    'renders no unchanged row after %s',
    async eventName => {
      storeResult({speedMpm: 1200});
      await openResults();
      // Each render of a row formats its speed.
      const formatSpeed = jest.spyOn(numberFormat, 'formatSpeed').mockClear();

      await emitServerEvent(eventName, storeResult({speedMpm: 1100}));
      await screen.findByText('1100.000');

      expect(
        new Set(formatSpeed.mock.calls.map(([speedMpm]) => speedMpm)),
      ).toEqual(new Set([1100]));
    },
  );

  it('fetches the arrival that a version gap reveals', async () => {
    storeResult();
    await openResults();
    storeResult();

    await emitServerEvent('result:added', storeResult());

    expect(await screen.findByText('2024-10-0000002')).toBeOnTheScreen();
  });

  it('catches up after a reconnection', async () => {
    storeResult();
    await openResults();
    storeResult();

    await emitServerEvent('connect');

    expect(await screen.findByText('2024-10-0000002')).toBeOnTheScreen();
  });

  it('catches up on returning to the foreground', async () => {
    storeResult();
    await openResults();
    await setDeviceState({isForeground: false});
    storeResult();

    await setDeviceState({isForeground: true});

    expect(await screen.findByText('2024-10-0000002')).toBeOnTheScreen();
  });

  it('catches up when it is reopened while Home stays in the room', async () => {
    await storeSession();
    storeResult();
    api.myRaces.records.myRaces = [createMyRace({race})];
    await openResults();
    await pressControl('Back');
    await emitServerEvent('result:added', storeResult());

    await pressControl('Results');

    expect(await screen.findByText('2024-10-0000002')).toBeOnTheScreen();
  });

  it('retries a refetch that it has reported as failed', async () => {
    storeResult();
    await openResults();
    apiServer.use(
      handleOperation('get', '/races/{id}/results', () =>
        createProblemResponse(503, 'serviceUnavailable'),
      ),
    );
    await emitServerEvent('results:changed', storeResult());
    await screen.findByText('Newer results could not be loaded. Trying again.');

    apiServer.use(...api.races.handlers);

    expect(await screen.findByText('2024-10-0000002')).toBeOnTheScreen();
  });
});

it('lists only the rows that match a search', async () => {
  storeResult();
  storeResult({ownerName: 'Wang Fang'});
  await openResults();

  await fillField('Ring or owner', 'Wang');

  await waitFor(() =>
    expect(screen.getByTestId('result-row')).toHaveTextContent(/Wang Fang/),
  );
});

it('counts the prizes that are left in a live race', async () => {
  race.prizeCount = 3;
  storeResult();

  await openResults();

  expect(screen.getByText('2 prizes left')).toBeOnTheScreen();
});

describe('the result sheet', () => {
  it('shows the night hours that were deducted', async () => {
    storeResult({arrivalAt: '2026-11-15T00:00:00.000Z', speedMpm: 500});
    await openResults();

    await pressControl(/2024-10-0000001/);

    expect(
      await screen.findByLabelText('Night hours: − 9 h 20 min 0 s'),
    ).toBeOnTheScreen();
  });

  it('attributes a published speed to the organizer', async () => {
    storeResult({isSpeedPublished: true});
    await openResults();

    await pressControl(/2024-10-0000001/);

    expect(
      await screen.findByText('As published by the organizer'),
    ).toBeOnTheScreen();
  });
});

describe("the user's pigeons", () => {
  beforeEach(() => storeSession());

  it('claims every matching row with one tap', async () => {
    storeMyResult('claimable');
    storeMyResult('claimable');
    await openResults();

    await pressControl(/^Claim all/);

    expect(await screen.findAllByText('You · Silver Arrow')).toHaveLength(2);
  });

  it('offers Claim again after the claim is released', async () => {
    storeMyResult('claimed');
    await openResults();
    await pressControl(/You · Silver Arrow/);

    await pressControl('Release claim');

    expect(
      await screen.findByRole('button', {name: 'Claim 2024-10-0000001'}),
    ).toBeOnTheScreen();
  });

  it('marks a row that another user has claimed', async () => {
    storeMyResult('claimedByOther');

    await openResults();

    expect(
      await screen.findByText('Claimed by someone else'),
    ).toBeOnTheScreen();
  });

  it('lists a basketed pigeon without a result as still flying', async () => {
    storeResult();
    api.myRaces.records.pendingEntries = [
      {ringNumber: '2024-10-0123456', pigeonName: null},
    ];
    await openResults();

    await pressControl('Mine', 'tab');

    expect(await screen.findByText('Still flying')).toBeOnTheScreen();
  });

  it('opens Compose with a claimed result and its pigeon', async () => {
    storeMyResult('claimed');
    api.pigeons.records.pigeons = [
      createPigeon({ringNumber: '2024-10-0000001', name: 'Silver Arrow'}),
    ];
    await openResults();
    await pressControl(/You · Silver Arrow/);
    await screen.findByRole('button', {name: 'Post about it', busy: false});

    await pressControl('Post about it');

    await screen.findByDisplayValue(
      'Silver Arrow (2024-10-0000001) placed #1 in Jingyun Autumn Final at 1000.000 m/min.',
    );
    expect(screen.getByText('Silver Arrow')).toBeOnTheScreen();
  });
});
