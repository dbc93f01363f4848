import type {Job} from '../../scheduler.js';
import {evictForecasts} from './forecastQueries.js';
import {listReleasesWithoutForecast} from './raceForecastQueries.js';
import {storeRaceForecast} from './raceWeather.js';

const MAX_STORED_FORECAST_COUNT = 50_000;

/** Runs apart from the job that starts races, so a slow or failing source never delays a race going live. */
export const storeRaceForecastsJob: Job = {
  name: 'storeRaceForecasts',
  intervalMs: 15_000,
  async execute(context) {
    for (const race of await listReleasesWithoutForecast(context.database)) {
      try {
        await storeRaceForecast(context, race);
      } catch (error) {
        context.logger.warn(
          {error, raceId: race.id},
          'race forecast was not stored',
        );
      }
    }
  },
};

const evictForecastsJob: Job = {
  name: 'evictForecasts',
  intervalMs: 600_000,
  execute: ({database}) => evictForecasts(database, MAX_STORED_FORECAST_COUNT),
};

export const weatherJobs = [storeRaceForecastsJob, evictForecastsJob];
