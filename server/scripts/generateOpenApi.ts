import {writeFileSync} from 'node:fs';
import {createOpenApiDocument} from '../src/http/openApi.js';
import {eventSchemas} from '../src/realtime/events.js';
import {routes} from '../src/routes.js';

const document = createOpenApiDocument(routes, eventSchemas);
writeFileSync(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
