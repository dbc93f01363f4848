import {expect, it} from 'vitest';
import openApiDocument from '../../openapi.json' with {type: 'json'};
import {createOrganizerUser, createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';
import {EXPECTATIONS} from './expectations.js';
import {createFixture} from './fixture.js';

const server = await startTestServer();

const operations = Object.values(openApiDocument.paths).flatMap(pathItem =>
  Object.entries(pathItem).map(([method, {operationId}]) => ({
    method,
    operationId,
  })),
);

it.each(operations)(
  '$operationId admits only its intended callers',
  async ({method, operationId}) => {
    expect(
      EXPECTATIONS,
      'every operation needs an entry in expectations.ts',
    ).toHaveProperty(operationId);
    const [expectedStatuses, pathTemplate, body] = EXPECTATIONS[operationId];
    const {organizer, values} = await createFixture(server);
    const path = pathTemplate.replace(
      /\{(\w+)\}/g,
      (_match, name) => values[name],
    );

    async function requestStatus({api}) {
      const request = api[method](path);
      const response = await (Buffer.isBuffer(body)
        ? request.attach('file', body, 'file')
        : request.send(body));
      return response.status;
    }

    const statuses = [
      await requestStatus(server),
      await requestStatus(await createUser(server)),
      await requestStatus(await createOrganizerUser(server)),
    ];
    await server.database.query(
      `UPDATE organizers SET status = 'suspended' WHERE id = $1`,
      [organizer.organizerId],
    );
    statuses.push(await requestStatus(organizer));

    expect(statuses).toEqual(expectedStatuses);
  },
);
