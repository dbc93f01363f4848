import type {ImageStorage} from '../../src/clients/imageStorage.js';
import type {Database} from '../../src/database/pool.js';

export interface SeedContext {
  /** One transaction holds the whole seed. */
  database: Database;
  imageStorage: ImageStorage;
  /** Every seeded date is relative to this time. */
  now: Date;
}

export type SeedStep = (context: SeedContext) => Promise<void>;
