import {createApp} from './app.js';
import {createMetNorwayClient} from './clients/forecastClient.js';
import {createImageStorage} from './clients/imageStorage.js';
import {createSmtpMailer} from './clients/mailer.js';
import {createOsrmClient} from './clients/routingClient.js';
import {environmentSchema, readEnvironment} from './environment.js';
import {jobs} from './jobs.js';
import {createLogger} from './logger.js';
import {startServer} from './server.js';

const environment = readEnvironment(environmentSchema);
const logger = createLogger(environment.LOG_LEVEL);

const server = await startServer({
  host: environment.HOST,
  port: environment.PORT,
  databaseUrl: environment.DATABASE_URL,
  logger,
  mailer: createSmtpMailer({
    url: environment.SMTP_URL,
    from: environment.MAIL_FROM,
  }),
  forecastClient: createMetNorwayClient({
    url: environment.FORECAST_URL,
    contact: environment.OPERATOR_CONTACT,
  }),
  routingClient: createOsrmClient({url: environment.OSRM_URL}),
  imageStorage: createImageStorage(environment.UPLOAD_DIRECTORY),
  codeSecret: environment.CODE_SECRET,
  operatorContact: environment.OPERATOR_CONTACT,
  trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
  rateLimitMultiplier: 1,
  jobs,
  createRequestListener: createApp,
});
logger.info({port: server.port}, 'server listening');

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => {
    logger.info({signal}, 'server shutting down');
    void server.close();
  });
}
