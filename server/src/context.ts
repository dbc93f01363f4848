import type pg from 'pg';
import type {Logger} from 'pino';
import type {ImageStorage} from './clients/imageStorage.js';
import type {Mailer} from './clients/mailer.js';
import type {RoutingClient} from './clients/routingClient.js';
import type {ConsumeRateLimit} from './http/rateLimits.js';
import type {ResultPageCache} from './modules/results/pageCache.js';
import type {ForecastCache} from './modules/weather/forecastCache.js';
import type {Realtime} from './realtime/types.js';

/** The dependencies of route handlers and jobs; one instance per process. */
export interface AppContext {
  database: pg.Pool;
  realtime: Realtime;
  logger: Logger;
  mailer: Mailer;
  routingClient: RoutingClient;
  imageStorage: ImageStorage;
  forecastCache: ForecastCache;
  resultPageCache: ResultPageCache;
  consumeRateLimit: ConsumeRateLimit;
  /** The HMAC key for sign-in codes. */
  codeSecret: string;
  /** The operator's public email address. */
  operatorContact: string;
  /** The number of reverse proxies between clients and this process. */
  trustedProxyCount: number;
}
