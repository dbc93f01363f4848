import {act, screen} from '@testing-library/react-native';
import {createPigeon} from '../../dev/api/pigeonApi';
import {
  createRace,
  createResult,
  FAKE_ORGANIZER_ID,
} from '../../dev/api/raceApi';
import {api, platform, setClock, storeSession} from '../support/environment';
import {emitServerEvent} from '../support/fakeSocket';
import {pressControl, renderApp} from '../support/renderApp';

describe('Races', () => {
  beforeEach(() => {
    setClock('2026-11-07T13:00:00+08:00');
    api.races.records.races = ['08', '10', '14', '28'].map(day =>
      createRace({
        name: `Cup ${day}`,
        status: 'upcoming',
        releaseAt: `2026-11-${day}T07:00:00+08:00`,
      }),
    );
  });

  it('groups races under one heading for each period', async () => {
    await renderApp('races');
    await screen.findByText('Cup 28');

    const headings = screen
      .getAllByRole('heading')
      .map(heading => heading.props.children);

    expect(headings).toEqual([
      'Races',
      'Tomorrow',
      'Next 7 days',
      'November 2026',
    ]);
  });

  it('shows the card of the race that is selected on the map', async () => {
    await renderApp('races');
    await pressControl('Map');

    await pressControl('Next race');

    expect(screen.getByText(/^Cup/)).toHaveTextContent('Cup 10');
  });
});

describe('Race Detail', () => {
  async function openRace() {
    const race = createRace();
    api.races.records.races = [race];
    await renderApp(`races/${race.id}`);
    await screen.findByRole('heading', {name: race.name});
    return race;
  }

  it('shows a cancellation without a refresh', async () => {
    const race = await openRace();
    race.status = 'cancelled';

    await emitServerEvent('race:status', {id: race.id, status: 'cancelled'});

    expect(
      await screen.findByText('The organizer cancelled this race.'),
    ).toBeOnTheScreen();
  });

  it('shares the race as text with its link', async () => {
    const shareText = jest.spyOn(platform.shareSheet, 'shareText');
    const race = await openRace();

    await pressControl('Share');

    expect(shareText).toHaveBeenCalledWith(
      `Jingyun Autumn Final by Jingyun One-Loft: 500 km on 14 Nov 2026\nloftline://races/${race.id}`,
    );
  });

  it.each([
    ['its organizer', FAKE_ORGANIZER_ID, 1],
    ['another organizer', '00000000-0000-4000-8000-000000000102', 0],
  ])(
    'gives %s (%s) %i Manage buttons',
    async (_description, organizerId, expectedCount) => {
      await storeSession({
        role: 'organizer',
        organizerStatus: 'approved',
        organizerId,
      });

      await openRace();

      expect(screen.queryAllByRole('button', {name: 'Manage'})).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('the basketing list', () => {
  const ENTRY = {
    ringNumber: '2024-10-0123456',
    ownerName: 'Li Wei',
    rank: null,
    arrivalAt: null,
  };

  async function openEntries(search = '') {
    const race = createRace();
    api.races.records.races = [race];
    api.imports.records.entries = [ENTRY];
    await renderApp(`races/${race.id}/entries?search=${search}`);
    await screen.findByText('Still flying');
    return race;
  }

  it('shows the rank of an arrival without a refresh', async () => {
    const race = await openEntries();
    await act(() => jest.advanceTimersByTimeAsync(2000));
    api.imports.records.entries = [{...ENTRY, rank: 1}];

    await emitServerEvent('result:added', {
      raceId: race.id,
      resultsVersion: 1,
      entry: createResult({raceId: race.id}),
    });

    expect(await screen.findByText('Rank 1')).toBeOnTheScreen();
  });

  it("does not offer to add an owner's pigeons that the user already has", async () => {
    await storeSession();
    api.pigeons.records.pigeons = [createPigeon()];

    await openEntries('Li');
    await screen.findByText('You · Li Wei');

    expect(screen.queryByText(/^Add all birds/)).not.toBeOnTheScreen();
  });
});
