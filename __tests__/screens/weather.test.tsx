import {act, fireEvent, screen} from '@testing-library/react-native';
import {createRace} from '../../dev/api/raceApi';
import {
  createArrivalEstimate,
  createLineWeather,
  createRaceWeather,
} from '../../dev/api/weatherApi';
import type {
  ArrivalEstimate,
  Race,
  RaceWeather,
} from '../../src/services/api/generated';
import {api, requestLog, setClock} from '../support/environment';
import {pressControl, renderApp, restartApp} from '../support/renderApp';

const NOW = '2026-11-13T23:30:00.000Z';
const LINE_PATH =
  'lines/weather?startLat=35.75&startLng=114.3&endLat=39.8&endLng=116.8';
const HEADWIND_HOUR = createArrivalEstimate('2026-11-13T23:00:00.000Z', {
  meanTailwindMps: -1.2,
});
const BEST_HOUR = createArrivalEstimate('2026-11-14T00:00:00.000Z', {
  isBest: true,
});

beforeEach(() => setClock(NOW));

function storeLineWeather(
  estimates: ArrivalEstimate[] = [HEADWIND_HOUR, BEST_HOUR],
) {
  api.weather.records.lineWeather = createLineWeather(NOW, estimates);
}

/** Returns the link path of the race. */
function storeRace(
  weatherFields: Partial<RaceWeather>,
  raceFields: Partial<Race> = {},
) {
  const race = createRace(raceFields);
  api.races.records.races = [race];
  api.weather.records.raceWeather = createRaceWeather(weatherFields);
  return `races/${race.id}`;
}

async function moveSlider(hourIndex: number) {
  const slider = await screen.findByLabelText('Release time');
  await act(async () => fireEvent(slider, 'valueChange', hourIndex));
}

describe('Weather Along Line', () => {
  it('opens at the next best hour', async () => {
    storeLineWeather();

    await renderApp(LINE_PATH);

    expect(await screen.findByText('Best hour')).toBeOnTheScreen();
  });

  it('shows the hour that the slider selects', async () => {
    storeLineWeather();
    await renderApp(LINE_PATH);

    await moveSlider(0);

    expect(
      screen.getByLabelText(
        '125 km: Clear, 14°, wind 4.4 m/s from SSW, Head 1.2 m/s',
      ),
    ).toBeOnTheScreen();
  });

  it('makes no request when the slider moves', async () => {
    storeLineWeather();
    await renderApp(LINE_PATH);

    await moveSlider(0);

    expect(
      requestLog.filter(entry => entry.startsWith('GET /weather')),
    ).toHaveLength(1);
  });

  it('warns when the wind is too strong for an estimate', async () => {
    storeLineWeather([
      {...HEADWIND_HOUR, status: 'windTooStrong', window: null},
    ]);

    await renderApp(LINE_PATH);

    expect(await screen.findByText(/wind is too strong/)).toBeOnTheScreen();
  });

  it('loads the forecast when it is requested again after an outage', async () => {
    await renderApp(LINE_PATH);
    await screen.findByText('Weather unavailable');
    storeLineWeather();

    await pressControl('Try again');

    expect(await screen.findAllByRole('row')).toHaveLength(4);
  });

  it('shows the cached forecast after a restart during an outage', async () => {
    storeLineWeather();
    await renderApp(LINE_PATH);
    await screen.findAllByRole('row');
    api.weather.records.lineWeather = undefined;

    await restartApp(LINE_PATH);

    expect(await screen.findAllByRole('row')).toHaveLength(4);
  });

  it("shows a finished race's stored estimate in the race's time", async () => {
    const racePath = storeRace(
      {
        status: 'stored',
        weather: createLineWeather(NOW, [BEST_HOUR]),
        arrivalEstimate: HEADWIND_HOUR,
      },
      {status: 'finished'},
    );

    await renderApp(`${racePath}/weather`);

    expect(await screen.findByText('13:00 – 13:30')).toBeOnTheScreen();
  });
});

describe('Race Detail chips', () => {
  it('show the current hour of a live race', async () => {
    await renderApp(
      storeRace({
        status: 'current',
        weather: createLineWeather(NOW, [HEADWIND_HOUR, BEST_HOUR]),
      }),
    );

    expect(await screen.findAllByText('Head 1.2 m/s')).toHaveLength(2);
  });

  it('show the time of a forecast that is older than three hours', async () => {
    const weather = createLineWeather('2026-11-13T20:15:00.000Z', [
      HEADWIND_HOUR,
    ]);

    await renderApp(storeRace({status: 'current', weather}));

    expect(await screen.findByText('As of 04:15')).toBeOnTheScreen();
  });

  it('say when a release beyond the forecast will have one', async () => {
    await renderApp(
      storeRace(
        {status: 'beyondForecast', availableAt: '2026-11-21T23:00:00.000Z'},
        {status: 'upcoming'},
      ),
    );

    expect(await screen.findByText('Forecast on 22 Nov')).toBeOnTheScreen();
  });
});
