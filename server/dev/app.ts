import cors from 'cors';
import express, {type Express} from 'express';
import {z} from 'zod';
import {createApp} from '../src/app.js';
import type {AppContext} from '../src/context.js';
import {createErrorHandler} from '../src/http/errorHandler.js';
import {createNotFoundError} from '../src/http/problem.js';
import {parseInput} from '../src/http/validation.js';
import type {FakeForecastClient} from './fakeForecastClient.js';
import type {FakeMailer} from './fakeMailer.js';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Adds CORS for the browser preview, and the routes that control the fakes, in front of the production app. */
export function createDevelopmentApp(
  context: AppContext,
  mailer: FakeMailer,
  forecastClient: FakeForecastClient,
): Express {
  const app = express();
  app.use(cors({origin: PREVIEW_ORIGIN_PATTERN, maxAge: 3600}));

  app.get('/dev/mail', (request, response) => {
    const {to} = parseInput(z.object({to: z.string()}), request.query);
    const code = mailer.findLatestCode(to);
    if (!code) {
      throw createNotFoundError('mail to', to);
    }
    response.json({code});
  });

  app.put('/dev/forecast', express.json(), (request, response) => {
    forecastClient.isAvailable = parseInput(
      z.object({isAvailable: z.boolean()}),
      request.body,
    ).isAvailable;
    response.status(204).end();
  });

  app.use(createApp(context));
  app.use(createErrorHandler(context.logger));
  return app;
}
