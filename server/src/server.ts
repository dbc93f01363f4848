import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {ForecastClient} from './clients/forecastClient.js';
import type {AppContext} from './context.js';
import {createPool} from './database/pool.js';
import {predeclareProperties} from './http/predeclareProperties.js';
import {createRateLimiter} from './http/rateLimits.js';
import {createResultPageCache} from './modules/results/pageCache.js';
import {createForecastCache} from './modules/weather/forecastCache.js';
import {
  ADAPTER_CONNECTION_COUNT,
  closeRealtime,
  createRealtime,
} from './realtime/server.js';
import {startJobs, type Job} from './scheduler.js';

// Longer than a reverse proxy's usual 60 s, so the proxy never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

type CreatedByServer =
  | 'database'
  | 'realtime'
  | 'forecastCache'
  | 'resultPageCache'
  | 'consumeRateLimit';

export interface ServerOptions extends Omit<AppContext, CreatedByServer> {
  host: string;
  /** 0 selects a free port. */
  port: number;
  databaseUrl: string;
  forecastClient: ForecastClient;
  rateLimitMultiplier: number;
  jobs: Job[];
  createRequestListener: (context: AppContext) => RequestListener;
}

export interface RunningServer {
  port: number;
  context: AppContext;
  /** Stops accepting connections, awaits running requests and jobs, then closes the pools. */
  close: () => Promise<void>;
}

export async function startServer(
  options: ServerOptions,
): Promise<RunningServer> {
  const {
    host,
    port,
    databaseUrl,
    forecastClient,
    rateLimitMultiplier,
    jobs,
    createRequestListener,
    ...dependencies
  } = options;
  const {logger} = dependencies;
  const database = createPool(databaseUrl, logger);
  const adapterPool = createPool(databaseUrl, logger, ADAPTER_CONNECTION_COUNT);
  const realtime = createRealtime({database, adapterPool, logger});
  const context: AppContext = {
    ...dependencies,
    database,
    realtime,
    forecastCache: createForecastCache(database, forecastClient, logger),
    resultPageCache: createResultPageCache(database),
    consumeRateLimit: createRateLimiter(database, rateLimitMultiplier),
  };

  const httpServer = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    predeclareProperties(createRequestListener(context)),
  );
  realtime.attach(httpServer);
  await once(httpServer.listen(port, host), 'listening');
  const stopJobs = startJobs(jobs, context);

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    async close() {
      await stopJobs();
      await closeRealtime(realtime, adapterPool);
      await database.end();
    },
  };
}
