import {randomBytes} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import {afterAll, inject} from 'vitest';
import {
  createDatabaseIfAbsent,
  createDatabaseUrl,
  dropDatabase,
} from '../../dev/database.js';
import {createFakeForecastClient} from '../../dev/fakeForecastClient.js';
import {createFakeMailer} from '../../dev/fakeMailer.js';
import {createFakeRoutingClient} from '../../dev/fakeRoutingClient.js';
import {createApp} from '../../src/app.js';
import {createImageStorage} from '../../src/clients/imageStorage.js';
import {createLogger} from '../../src/logger.js';
import {startServer, type ServerOptions} from '../../src/server.js';

/** Returns the URL of an empty, migrated database that is dropped after the test file. Call it at module scope. */
async function createTestDatabase() {
  const databaseName = `loftline_test_${randomBytes(4).toString('hex')}`;
  await createDatabaseIfAbsent(databaseName, inject('templateDatabaseName'));
  afterAll(() => dropDatabase(databaseName));
  return createDatabaseUrl(databaseName);
}

/**
 * Starts the production app on fake clients, without jobs, and stops it after the test file.
 * Call it at module scope. Pass another server's `databaseUrl` to add a second instance.
 */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
  const databaseUrl = overrides.databaseUrl ?? (await createTestDatabase());
  const uploadDirectory = await mkdtemp(
    path.join(tmpdir(), 'loftline-uploads-'),
  );
  const mailer = createFakeMailer();
  const forecastClient = createFakeForecastClient();
  const {port, context, close} = await startServer({
    host: '127.0.0.1',
    port: 0,
    databaseUrl,
    logger: createLogger('error'),
    mailer,
    forecastClient,
    routingClient: createFakeRoutingClient(),
    imageStorage: createImageStorage(uploadDirectory),
    codeSecret: 'test-secret',
    operatorContact: 'operator@example.com',
    trustedProxyCount: 0,
    rateLimitMultiplier: 1000,
    jobs: [],
    createRequestListener: createApp,
    ...overrides,
  });
  afterAll(async () => {
    await close();
    await rm(uploadDirectory, {recursive: true});
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    url,
    databaseUrl,
    uploadDirectory,
    context,
    database: context.database,
    mailer,
    forecastClient,
    /** Sends requests as a visitor. */
    api: supertest(url),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
