import type {ForecastCache} from '../../src/modules/weather/forecastCache.js';
import {
  RACE_RELEASE_COLUMNS,
  type RaceRelease,
} from '../../src/modules/weather/raceForecastQueries.js';
import {storeRaceForecast} from '../../src/modules/weather/raceWeather.js';
import {createFakeEntries} from '../fakeForecastClient.js';
import type {SeedContext} from './seedStep.js';

/** Gives each released race the forecast that the job would have stored at its release. */
export async function seedRaceForecasts({
  database,
}: SeedContext): Promise<void> {
  const {rows: races} = await database.query<RaceRelease>(
    `SELECT ${RACE_RELEASE_COLUMNS} FROM races WHERE status IN ('live', 'finished')`,
  );
  for (const race of races) {
    const forecastCache: ForecastCache = {
      getForecast: point =>
        Promise.resolve({
          entries: createFakeEntries(point, Date.parse(race.releaseAt)),
          fetchedAt: race.releaseAt,
        }),
    };
    await storeRaceForecast({database, forecastCache}, race);
  }
}
