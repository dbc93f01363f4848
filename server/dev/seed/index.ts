import type {Logger} from 'pino';
import type {ImageStorage} from '../../src/clients/imageStorage.js';
import {createPool} from '../../src/database/pool.js';
import {runTransaction} from '../../src/database/transaction.js';
import {seedFeed} from './feed.js';
import {seedLines} from './lines.js';
import {seedNews} from './news.js';
import {seedOrganizers} from './organizers.js';
import {seedPigeons} from './pigeons.js';
import {seedRaceForecasts} from './raceForecasts.js';
import {seedRaces} from './races.js';
import type {SeedStep} from './seedStep.js';
import {seedTrainingReleases} from './trainingReleases.js';
import {seedUsers} from './users.js';

const SEED_STEPS: SeedStep[] = [
  seedUsers,
  seedOrganizers,
  seedRaces,
  seedRaceForecasts,
  seedPigeons,
  seedLines,
  seedTrainingReleases,
  seedNews,
  seedFeed,
];

export async function seedDatabaseIfEmpty(
  databaseUrl: string,
  imageStorage: ImageStorage,
  logger: Logger,
): Promise<void> {
  const pool = createPool(databaseUrl, logger);
  try {
    const {rowCount} = await pool.query('SELECT 1 FROM users LIMIT 1');
    if (rowCount === 0) {
      const now = new Date();
      await runTransaction(pool, async database => {
        for (const runStep of SEED_STEPS) {
          await runStep({database, imageStorage, now});
        }
      });
      await pool.query('ANALYZE');
    }
  } finally {
    await pool.end();
  }
}
