import {screen, waitFor} from '@testing-library/react-native';
import {createSavedLine, createTrainingRelease} from '../../dev/api/lineApi';
import {createRace} from '../../dev/api/raceApi';
import type {Race, TrainingRelease} from '../../src/services/api/generated';
import {api, platform, setClock, storeSession} from '../support/environment';
import {
  fillField,
  pressControl,
  renderApp,
  setDeviceState,
} from '../support/renderApp';

beforeEach(async () => {
  setClock('2026-11-14T01:40:00Z');
  await storeSession({loftLat: 40, loftLng: 116});
});

async function openDrawMyLine(raceFields: Partial<Race> = {}) {
  const race = createRace({releaseLat: 39, releaseLng: 116, ...raceFields});
  api.races.records.races = [race];
  await renderApp(`lines/draw?raceId=${race.id}`);
  await screen.findByText('Bearing');
}

async function openLineOptions() {
  api.lines.records.savedLines = [createSavedLine({name: 'Julu long toss'})];
  await renderApp('lines');
  await pressControl('Options for Julu long toss');
}

async function openReleaseForm(fields: Partial<TrainingRelease> = {}) {
  const release = createTrainingRelease(fields);
  api.lines.records.trainingReleases = [release];
  await renderApp(`training-releases/edit?releaseId=${release.id}`);
}

describe('lines', () => {
  it("starts Draw My Line from the race's release point and the user's loft", async () => {
    await openDrawMyLine();

    expect(screen.getByText('111.195')).toBeOnTheScreen();
  });

  it('warns about a line of over 2,000 km', async () => {
    await openDrawMyLine({releaseLat: 20});

    expect(screen.getByText(/longer than 2,000 km/)).toBeOnTheScreen();
  });

  it("sets the release point to the phone's position", async () => {
    await openDrawMyLine();

    await pressControl('Release at my position');

    expect(
      await screen.findByRole('button', {
        name: 'Release: 39.745° N, 116.765° E',
      }),
    ).toBeOnTheScreen();
  });

  it('removes the location message when a point is set another way', async () => {
    platform.location.store.setState({foregroundPermission: 'denied'});
    await openDrawMyLine();
    await pressControl('Release at my position');
    const message = await screen.findByText(/^Allow location/);

    await pressControl(/^Release:/);
    await fillField('Latitude', '38');
    await pressControl('Use this point');

    await waitFor(() => expect(message).not.toBeOnTheScreen());
  });

  it('takes the release point from a coordinate pair in one field', async () => {
    await openDrawMyLine();

    await pressControl(/^Release:/);
    await fillField('Latitude', '37.22, 115.04');
    await pressControl('Use this point');

    expect(
      await screen.findByRole('button', {
        name: 'Release: 37.220° N, 115.040° E',
      }),
    ).toBeOnTheScreen();
  });

  it('leaves the point picker empty for a link with an invalid latitude', async () => {
    await renderApp('pick-point/release?lat=north&lng=116');

    expect(await screen.findByLabelText('Latitude')).toHaveDisplayValue('');
  });

  it('opens a line that is saved offline and marks it as waiting', async () => {
    await openDrawMyLine();
    await setDeviceState({isOnline: false});

    await pressControl('Save line');
    await pressControl('Save');

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  it('renames a saved line', async () => {
    await openLineOptions();

    await pressControl('Rename');
    await fillField('Line name', 'Sunday toss');
    await pressControl('Save');

    await waitFor(() =>
      expect(api.lines.records.savedLines).toMatchObject([
        {name: 'Sunday toss'},
      ]),
    );
  });

  it('deletes a saved line after confirmation', async () => {
    await openLineOptions();

    await pressControl('Delete line');
    await pressControl('Delete');

    await waitFor(() => expect(api.lines.records.savedLines).toEqual([]));
  });
});

describe('training releases', () => {
  it('lists a release that is saved offline with its distance', async () => {
    await renderApp('training-releases');
    await setDeviceState({isOnline: false});

    await pressControl('Log a release');
    await pressControl(/^Release point/);
    await fillField('Latitude', '39');
    await fillField('Longitude', '116');
    await pressControl('Use this point');
    await fillField('Birds released', '40');
    await pressControl('Save release');

    expect(
      await screen.findByRole('button', {name: /111 km N · 40 birds/}),
    ).toHaveTextContent(/Waiting to send/);
  });

  it('asks for the loft when the profile has none', async () => {
    await storeSession();

    await renderApp('training-releases/edit');

    expect(
      await screen.findByRole('link', {name: 'Set loft'}),
    ).toBeOnTheScreen();
  });

  it('shows the not-found screen for an unknown releaseId', async () => {
    await renderApp(
      `training-releases/edit?releaseId=${createTrainingRelease().id}`,
    );

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });

  it('refuses more than 500 birds', async () => {
    await openReleaseForm();

    await fillField('Birds released', '501');
    await pressControl('Save release');

    expect(await screen.findByText('Enter 500 or less.')).toBeOnTheScreen();
  });

  it("keeps the loft of its day and the arrival's seconds when it is edited", async () => {
    const storedFields = {
      loftLat: 41,
      firstArrivalAt: '2026-11-14T01:20:37.000Z',
    };
    await openReleaseForm(storedFields);

    await fillField('Birds released', '39');
    await pressControl('Save release');

    await waitFor(() =>
      expect(api.lines.records.trainingReleases).toMatchObject([
        {...storedFields, birdCount: 39},
      ]),
    );
  });

  it('records the current time as the first arrival with one tap', async () => {
    api.lines.records.trainingReleases = [createTrainingRelease()];
    await renderApp('training-releases');

    await pressControl('First bird home now');

    await waitFor(() =>
      expect(api.lines.records.trainingReleases[0]?.firstArrivalAt).toMatch(
        /^2026-11-14T01:4/,
      ),
    );
  });

  it('deletes a release after confirmation', async () => {
    await openReleaseForm();

    await pressControl('Delete release');
    await pressControl('Delete');

    await waitFor(() => expect(api.lines.records.trainingReleases).toEqual([]));
  });
});
