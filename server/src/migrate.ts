import {applyMigrations} from './database/migrations.js';
import {environmentSchema, readEnvironment} from './environment.js';
import {createLogger} from './logger.js';

const environment = readEnvironment(
  environmentSchema.pick({DATABASE_URL: true, LOG_LEVEL: true}),
);
const logger = createLogger(environment.LOG_LEVEL);

const migrationNames = await applyMigrations(environment.DATABASE_URL, logger);
logger.info({migrationNames}, 'migrations applied');
