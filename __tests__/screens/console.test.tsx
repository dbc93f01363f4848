import {act, screen} from '@testing-library/react-native';
import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import {createRace} from '../../dev/api/raceApi';
import type {Race} from '../../src/services/api/generated';
import {api, apiServer, requestLog, setClock} from '../support/environment';
import {storeOrganizerSession} from '../support/organizerSession';
import {emitServerEvent} from '../support/fakeSocket';
import {
  fillField,
  pressControl,
  renderApp,
  setDeviceState,
} from '../support/renderApp';

beforeEach(storeOrganizerSession);

function storeRace(fields: Partial<Race>) {
  const race = createRace(fields);
  api.races.records.races.push(race);
  return race;
}

async function openRace(fields: Partial<Race>) {
  const race = storeRace(fields);
  await renderApp(`console/races/${race.id}`);
  return race;
}

async function openRaceForm() {
  const race = storeRace({status: 'draft'});
  await renderApp(`console/races/edit?raceId=${race.id}`);
  return race;
}

it('lists live races before drafts', async () => {
  storeRace({name: 'Winter Open', status: 'draft'});
  storeRace({name: 'Autumn Open', status: 'live'});

  await renderApp('console');

  const names = await screen.findAllByText(/ Open$/);
  expect(names.map(name => name.props.children)).toEqual([
    'Autumn Open',
    'Winter Open',
  ]);
});

describe('a race in the console', () => {
  it('counts the pending birds', async () => {
    await openRace({entryCount: 3286, arrivalCount: 412});

    expect(
      await screen.findByLabelText('Still flying: 2,874'),
    ).toBeOnTheScreen();
  });

  it('is hidden from another organizer', async () => {
    await openRace({organizerId: '00000000-0000-4000-8000-000000000999'});

    expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
  });

  it('is finished after a confirmation', async () => {
    await openRace({status: 'live'});

    await pressControl('Finish race');
    await pressControl('Yes, finish');

    expect(
      await screen.findByLabelText('Race status: Finished'),
    ).toBeOnTheScreen();
  });

  it('is not cancelled when the confirmation is declined', async () => {
    const race = await openRace({status: 'upcoming'});

    await pressControl('Cancel race');
    await pressControl('Keep the race');

    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(requestLog).not.toContain(`PUT /races/${race.id}/status`);
  });

  it('is deleted as a draft after a confirmation', async () => {
    await openRace({status: 'draft'});

    await pressControl('Delete draft');
    await pressControl('Delete');

    await screen.findByText('Draft deleted');
    expect(api.races.records.races).toEqual([]);
  });

  it('warns that publishing after the release time makes it live', async () => {
    setClock('2026-11-15T00:00:00Z');
    await openRace({status: 'draft', releaseAt: '2026-11-14T00:00:00.000Z'});

    await pressControl('Publish');

    expect(await screen.findByText(/goes live at once/)).toBeOnTheScreen();
  });

  it('returns from live to upcoming when it is postponed', async () => {
    await openRace({status: 'live', arrivalCount: 0});

    await pressControl('Postpone');
    await pressControl('Postpone release');

    expect(
      await screen.findByLabelText('Race status: Upcoming'),
    ).toBeOnTheScreen();
  });

  it('offers no result corrections once it is cancelled', async () => {
    await openRace({status: 'cancelled', arrivalCount: 1});

    await screen.findByText('Public race page');
    expect(screen.queryByText('Manage results')).not.toBeOnTheScreen();
  });

  it('cannot be postponed after the first result', async () => {
    await openRace({status: 'live', arrivalCount: 1});

    await screen.findByRole('button', {name: 'Finish race'});
    expect(
      screen.queryByRole('button', {name: 'Postpone'}),
    ).not.toBeOnTheScreen();
  });

  it('shows why a transition was refused', async () => {
    apiServer.use(
      handleOperation('put', '/races/{id}/status', () =>
        createProblemResponse(409, 'raceStatusConflict'),
      ),
    );
    await openRace({status: 'live'});

    await pressControl('Finish race');
    await pressControl('Yes, finish');

    expect(await screen.findByText(/no longer possible/)).toBeOnTheScreen();
  });

  it('shows a refused postponement beside its field', async () => {
    apiServer.use(
      handleOperation('post', '/races/{id}/postponement', () =>
        createProblemResponse(422, 'releaseNotLater', 'releaseAt'),
      ),
    );
    await openRace({status: 'upcoming'});

    await pressControl('Postpone');
    await pressControl('Postpone release');

    expect(
      await screen.findByText(/later than the current release/),
    ).toBeOnTheScreen();
  });

  it('cannot be published offline', async () => {
    await openRace({status: 'draft'});
    await screen.findByRole('button', {name: 'Publish'});

    await setDeviceState({isOnline: false});

    expect(screen.getByRole('button', {name: 'Publish'})).toBeDisabled();
  });
});

describe('the race form', () => {
  it('requires the name, both points and the release time', async () => {
    await renderApp('console/races/edit');

    await pressControl('Save draft');

    expect(await screen.findAllByText('Please fill this in.')).toHaveLength(4);
  });

  it('saves the proposed neutralization once it is enabled', async () => {
    api.console.records.raceDefaults.neutralization = {
      startTime: '22:30',
      endTime: '04:59',
    };
    const race = await openRaceForm();
    await pressControl('More');
    await pressControl('Deducted', 'tab');

    await pressControl('Save changes');

    await screen.findByText('Race saved');
    expect(race.neutralization).toEqual({startTime: '22:30', endTime: '04:59'});
  });

  it('asks for neutralization times when none are proposed', async () => {
    api.console.records.raceDefaults.neutralization = null;
    await openRaceForm();
    await pressControl('More');
    await pressControl('Deducted', 'tab');

    await pressControl('Save changes');

    expect(
      await screen.findByText(/^Choose when the night starts/),
    ).toBeOnTheScreen();
  });

  it('saves a time zone that was found by its city', async () => {
    api.console.records.timeZones = [
      {name: 'America/New_York', displayName: 'Eastern Time'},
    ];
    const race = await openRaceForm();
    await pressControl('More');
    await pressControl(/^Time zone/);
    await fillField('Search by city or zone', 'new york');
    await pressControl(/America\/New_York/);

    await pressControl('Save changes');

    await screen.findByText('Race saved');
    expect(race.timeZone).toBe('America/New_York');
  });

  it('expands "More" to show a refused field', async () => {
    apiServer.use(
      handleOperation('put', '/races/{id}', () =>
        createProblemResponse(422, 'closingBeforeRelease', 'closingAt'),
      ),
    );
    await openRaceForm();

    await pressControl('Save changes');

    expect(
      await screen.findByText('Clocking must close after the release.'),
    ).toBeOnTheScreen();
  });

  it('merges typed text with a change made on another phone', async () => {
    const race = await openRaceForm();
    await fillField('Race name', 'Winter Open');
    race.releaseAt = '2026-11-14T01:00:00.000Z';
    await emitServerEvent('race:status', {id: race.id, status: 'draft'});
    await screen.findByText('09:00');

    await pressControl('Save changes');

    await screen.findByText('Race saved');
    expect(race).toMatchObject({
      name: 'Winter Open',
      releaseAt: '2026-11-14T01:00:00.000Z',
    });
  });

  it('asks before discarding changes', async () => {
    await openRaceForm();
    await fillField('Race name', 'Winter Open');

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
