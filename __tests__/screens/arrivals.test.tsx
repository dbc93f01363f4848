import {act, screen, waitFor} from '@testing-library/react-native';
import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import {createRace, createResult} from '../../dev/api/raceApi';
import type {Race, ResultEntry} from '../../src/services/api/generated';
import {refreshRaceResults} from '../../src/hooks/arrivals/refreshRaceResults';
import {api, apiServer, requestLog, setClock} from '../support/environment';
import {storeOrganizerSession} from '../support/organizerSession';
import {fillField, pressControl, renderApp} from '../support/renderApp';

beforeEach(async () => {
  setClock('2026-11-14T15:00:00+08:00');
  await storeOrganizerSession();
});

function storeRace(fields: Partial<Race> = {}) {
  const race = createRace(fields);
  api.races.records.races.push(race);
  return `console/races/${race.id}`;
}

function storeResult(fields: Partial<ResultEntry> = {}) {
  const result = createResult(fields);
  api.races.records.results.push(result);
  return result.id;
}

function refuseArrival(status: number, code: string, field: string) {
  apiServer.use(
    handleOperation('post', '/races/{id}/results', () =>
      createProblemResponse(status, code, field),
    ),
  );
}

async function typeArrival(raceFields: Partial<Race> = {}) {
  await renderApp(storeRace(raceFields));
  await fillField('Ring number', '2024-10-0123456');
  await fillField('Owner', 'Li Wei');
  await fillField('Arrival time', '142005');
}

it('sends a typed time on the release day, in the time of the race', async () => {
  await typeArrival();

  await pressControl('Add arrival');

  await screen.findByText('Last added · rank 1');
  expect(api.races.records.results).toMatchObject([
    {arrivalAt: '2026-11-14T14:20:05+08:00'},
  ]);
});

it('sends a time that is typed on day 2 with that day', async () => {
  setClock('2026-11-15T15:00:00+08:00');
  await typeArrival({arrivalCount: 412});

  await pressControl('Add arrival');

  await screen.findByText(/^Last added/);
  expect(api.races.records.results).toMatchObject([
    {arrivalAt: '2026-11-15T14:20:05+08:00'},
  ]);
});

it('requires the day of a first result that is typed on day 2', async () => {
  setClock('2026-11-15T15:00:00+08:00');
  await typeArrival({arrivalCount: 0});

  await pressControl('Add arrival');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
});

it('keeps a chosen earlier day for the next arrival', async () => {
  setClock('2026-11-15T15:00:00+08:00');
  await typeArrival({arrivalCount: 0});
  await pressControl(/^Arrival day/);
  await pressControl(/^Release day/, 'radio');

  await pressControl('Add arrival');

  await screen.findByText(/^Last added/);
  expect(
    screen.getByRole('button', {name: /^Day, distance, rank/}),
  ).toHaveTextContent(/Yesterday/);
});

it('empties the form for the next arrival', async () => {
  await typeArrival();

  await pressControl('Add arrival');

  await waitFor(() =>
    expect(screen.getByLabelText('Ring number')).toHaveDisplayValue(''),
  );
});

it('takes the day and time from the clock button', async () => {
  await typeArrival();
  setClock('2026-11-15T07:15:00+08:00');

  await pressControl('Use the time now');
  await pressControl('Add arrival');

  await screen.findByText('Last added · rank 1');
  expect(api.races.records.results[0]?.arrivalAt).toMatch(
    /^2026-11-15T07:1\d:\d\d\+08:00$/,
  );
});

it('completes the owner from the basketing list', async () => {
  api.imports.records.entries.push({
    ringNumber: '2026-03-0772415',
    ownerName: 'Zhao Guiying',
    rank: null,
    arrivalAt: null,
  });
  await renderApp(storeRace({hasEntryList: true}));
  await fillField('Ring number', '415');

  await pressControl(/2026-03-0772415/);

  expect(screen.getByLabelText('Owner')).toHaveDisplayValue('Zhao Guiying');
});

it('warns of a ring that is not in the basketing list', async () => {
  await renderApp(storeRace({hasEntryList: true}));

  await fillField('Ring number', '415');

  expect(
    await screen.findByText('No ring on the basketing list matches.'),
  ).toBeOnTheScreen();
});

it('shows why the server refused the time', async () => {
  refuseArrival(422, 'arrivalBeforeRelease', 'rows.0.arrivalAt');
  await typeArrival();

  await pressControl('Add arrival');

  expect(
    await screen.findByText('The arrival must be after the release.'),
  ).toBeOnTheScreen();
});

it("asks before it replaces a ring's result", async () => {
  refuseArrival(409, 'ringHasResult', 'rows.0.ringNumber');
  await typeArrival();

  await pressControl('Add arrival');

  expect(
    await screen.findByRole('button', {name: 'Replace result'}),
  ).toBeOnTheScreen();
});

it('keeps the milliseconds and the provisional rank when only the owner is edited', async () => {
  const resultId = storeResult({
    arrivalAt: '2026-11-14T06:20:00.312Z',
    isProvisional: true,
  });
  await renderApp(`${storeRace()}/results/${resultId}`);
  await fillField('Owner', 'Li Wen');

  await pressControl('Save result');

  await screen.findByText('Result saved');
  expect(api.races.records.results).toMatchObject([
    {
      ownerName: 'Li Wen',
      arrivalAt: '2026-11-14T14:20:00.312+08:00',
      isProvisional: true,
    },
  ]);
});

it('merges typed text with a correction made on another phone', async () => {
  const resultId = storeResult();
  await renderApp(`${storeRace()}/results/${resultId}`);
  await fillField('Owner', 'Li Wen');
  api.races.records.results = [
    createResult({id: resultId, arrivalAt: '2026-11-14T07:00:00.000Z'}),
  ];

  await act(refreshRaceResults);

  await screen.findByDisplayValue('15:00:00');
  expect(screen.getByLabelText('Owner')).toHaveDisplayValue('Li Wen');
});

it('shows an arrival after an offset change in the new offset', async () => {
  storeResult({arrivalAt: '2026-10-25T06:15:00.000Z'});
  const racePath = storeRace({
    releaseAt: '2026-10-24T06:00:00.000Z',
    utcOffset: '+02:00',
    offsetChange: {startsAt: '2026-10-25T01:00:00.000Z', utcOffset: '+01:00'},
  });

  await renderApp(`${racePath}/results`);

  expect(await screen.findByText('Sun 07:15:00')).toBeOnTheScreen();
});

it('removes a deleted result from the list', async () => {
  storeResult();
  await renderApp(`${storeRace()}/results`);
  await pressControl(/2024-10-0123456/);

  await pressControl('Delete result');
  await pressControl('Delete');

  expect(await screen.findByText('No birds home yet')).toBeOnTheScreen();
});

it('releases a claim after a confirmation', async () => {
  const resultId = storeResult();
  api.imports.records.claimedResultIds.push(resultId);
  await renderApp(`${storeRace()}/results/${resultId}`);

  await pressControl('Release');
  await pressControl('Release claim');

  await screen.findByText('Claim released');
  expect(requestLog).toContain(`DELETE /results/${resultId}/claim`);
});
