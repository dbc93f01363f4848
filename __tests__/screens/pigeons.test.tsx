import {screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import {createCareerRace, createPigeon} from '../../dev/api/pigeonApi';
import {createRace, createResult} from '../../dev/api/raceApi';
import {
  api,
  apiServer,
  createPickedFile,
  platform,
  storeSession,
} from '../support/environment';
import {
  fillField,
  pressControl,
  renderApp,
  setDeviceState,
} from '../support/renderApp';

beforeEach(() => storeSession());

function refuseRingNumber() {
  apiServer.use(
    handleOperation('put', '/me/pigeons/{id}', () =>
      createProblemResponse(422, 'invalidRingNumber', 'ringNumber'),
    ),
  );
}

async function addPigeon(ringNumber: string) {
  await pressControl('Add pigeon');
  await fillField('Ring number', ringNumber);
  await pressControl('Save pigeon');
}

it('lists a pigeon after it is saved', async () => {
  await renderApp('pigeons');

  await addPigeon('2024-10-0123456');

  expect(
    await screen.findByRole('button', {name: '2024-10-0123456'}),
  ).toBeOnTheScreen();
});

it('uploads the photo before it saves the pigeon', async () => {
  await renderApp('pigeons/edit');
  platform.pickers.setNextSelection([createPickedFile()]);
  await pressControl('Add photo');
  await fillField('Ring number', '2024-10-0123456');

  await pressControl('Save pigeon');

  await waitFor(() =>
    expect(api.pigeons.records.pigeons).toMatchObject([
      {photoUrl: api.account.records.uploadUrls[0]},
    ]),
  );
});

it("shows the server's refusal in the form", async () => {
  refuseRingNumber();
  await renderApp('pigeons');

  await addPigeon('24-000965');

  expect(
    await screen.findByText(/^A ring number looks like/),
  ).toBeOnTheScreen();
});

it("announces a field's error to the screen reader", async () => {
  const announce = jest
    .mocked(AccessibilityInfo)
    .announceForAccessibility.mockClear();
  refuseRingNumber();
  await renderApp('pigeons');

  await addPigeon('24-000965');

  await waitFor(() =>
    expect(announce).toHaveBeenCalledWith(
      expect.stringMatching(/^A ring number looks like/),
    ),
  );
});

it('offers a keyboard that can type the letters of a foreign ring', async () => {
  await renderApp('pigeons/edit');

  const {keyboardType} = (await screen.findByLabelText('Ring number')).props;

  expect(['default', 'numbers-and-punctuation']).toContain(keyboardType);
});

it('marks a pigeon that is saved offline as waiting', async () => {
  await renderApp('pigeons');
  await setDeviceState({isOnline: false});

  await addPigeon('2024-10-0123456');

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

it('reopens the form with the values of an action that was refused after reconnecting', async () => {
  refuseRingNumber();
  await renderApp('pigeons');
  await setDeviceState({isOnline: false});
  await addPigeon('24-000965');
  await setDeviceState({isOnline: true});

  await pressControl('Not saved');
  await pressControl('Edit');

  expect(await screen.findByLabelText('Ring number')).toHaveDisplayValue(
    '24-000965',
  );
});

it('asks before discarding typed text', async () => {
  await renderApp('pigeons/edit');
  await fillField('Name', 'Silver Arrow');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('deletes a pigeon after confirmation', async () => {
  const pigeon = createPigeon();
  api.pigeons.records.pigeons = [pigeon];
  await renderApp(`pigeons/edit?pigeonId=${pigeon.id}`);

  await pressControl('Delete pigeon');
  await pressControl('Delete');

  await waitFor(() => expect(api.pigeons.records.pigeons).toEqual([]));
});

it('finds a pigeon in a large loft by ring digits without separators', async () => {
  api.pigeons.records.pigeons = Array.from({length: 300}, (_, index) =>
    createPigeon({ringNumber: `2024-10-${1_000_000 + index}`}),
  );
  await renderApp('pigeons');

  await fillField('Name, ring or color', '101000299');

  expect(
    await screen.findAllByRole('button', {name: /^2024-10-/}),
  ).toHaveLength(1);
});

it("keeps showing a pigeon's detail after its ring is corrected", async () => {
  api.pigeons.records.pigeons = [createPigeon()];
  await renderApp('rings/2024-10-0123456');
  await pressControl('Edit pigeon');
  await fillField('Ring number', '2024-10-0123465');

  await pressControl('Save pigeon');

  expect(await screen.findByText('2024-10-0123465')).toBeOnTheScreen();
});

it("leads from a pigeon's race history to the claim of its result", async () => {
  const race = createRace();
  const result = createResult({raceId: race.id});
  api.races.records.races = [race];
  api.races.records.results = [result];
  api.pigeons.records.careerRaces = [createCareerRace(race, result)];
  api.myRaces.records.myResults = [
    {...result, pigeonName: null, claimState: 'claimable'},
  ];
  await renderApp('rings/2024-10-0123456');

  await pressControl(/^Jingyun Autumn Final/);

  expect(
    await screen.findByRole('button', {name: 'Claim 2024-10-0123456'}),
  ).toBeOnTheScreen();
});
