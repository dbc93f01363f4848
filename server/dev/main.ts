import {randomBytes} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {createImageStorage} from '../src/clients/imageStorage.js';
import {applyMigrations} from '../src/database/migrations.js';
import {jobs} from '../src/jobs.js';
import {createLogger} from '../src/logger.js';
import {startServer} from '../src/server.js';
import {createDevelopmentApp} from './app.js';
import {
  createDatabaseIfAbsent,
  createDatabaseUrl,
  DatabaseUnreachableError,
  DEVELOPMENT_DATABASE_URL,
  dropDatabase,
  getDatabaseName,
} from './database.js';
import {createFakeForecastClient} from './fakeForecastClient.js';
import {createFakeMailer} from './fakeMailer.js';
import {createFakeRoutingClient} from './fakeRoutingClient.js';
import {simulatorJobs} from './raceSimulator.js';
import {seedDatabaseIfEmpty} from './seed/index.js';
import {getUploadDirectory} from './uploadDirectory.js';

// With --temporary, the server creates a new database and drops it at exit. End-to-end tests use this.
const {temporary: isTemporary} = parseArgs({
  options: {temporary: {type: 'boolean'}},
}).values;
const port = Number(process.env.PORT ?? 4000);
const databaseName = isTemporary
  ? `loftline_temporary_${port}`
  : getDatabaseName(DEVELOPMENT_DATABASE_URL);
const databaseUrl = createDatabaseUrl(databaseName);
const uploadDirectory = getUploadDirectory(databaseName);

try {
  if (isTemporary) {
    await dropDatabase(databaseName);
  }
  await createDatabaseIfAbsent(databaseName);
} catch (error) {
  console.error(
    error instanceof DatabaseUnreachableError ? error.message : error,
  );
  process.exit(1);
}

const logger = createLogger('warn');
const imageStorage = createImageStorage(uploadDirectory);
const forecastClient = createFakeForecastClient();
const mailer = createFakeMailer((email, code) =>
  console.log(`Sign-in code for ${email}: ${code}`),
);

await applyMigrations(databaseUrl, logger);
await seedDatabaseIfEmpty(databaseUrl, imageStorage, logger);

const server = await startServer({
  // Loopback by default, because /dev/mail gives any account's sign-in code to its caller.
  host: process.env.HOST ?? '127.0.0.1',
  port,
  databaseUrl,
  logger,
  mailer,
  forecastClient,
  routingClient: createFakeRoutingClient(),
  imageStorage,
  codeSecret: randomBytes(32).toString('hex'),
  operatorContact: 'support@loftline.test',
  trustedProxyCount: 0,
  rateLimitMultiplier: 1000,
  jobs: [...jobs, ...simulatorJobs],
  createRequestListener: context =>
    createDevelopmentApp(context, mailer, forecastClient),
});
console.log(`API listening on http://localhost:${server.port}`);

async function removeTemporaryData(): Promise<void> {
  await server.close();
  await dropDatabase(databaseName);
  await rm(uploadDirectory, {recursive: true, force: true});
}

if (isTemporary) {
  process.once('SIGTERM', () => void removeTemporaryData());
}
