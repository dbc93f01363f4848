import pg from 'pg';
import {expect, it, onTestFinished, vi} from 'vitest';
import {createRaceDay, createRingNumber} from '../factories/raceDay.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function createOwners(ringNumbers: string[]) {
  await server.database.query(
    `WITH owners AS (INSERT INTO users (auth_subject) SELECT unnest($1::text[]) RETURNING id, auth_subject)
     INSERT INTO pigeons (id, user_id, ring_number) SELECT gen_random_uuid(), id, auth_subject FROM owners`,
    [ringNumbers],
  );
}

it.each(['importEntries', 'importResults'] as const)(
  '%s notifies 3,000 users of 26,000 rows in one statement',
  async operationId => {
    const day = await createRaceDay(server);
    const ringNumbers = Array.from({length: 26_000}, createRingNumber);
    await createOwners(ringNumbers.slice(0, 3000));
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');
    onTestFinished(() => querySpy.mockRestore());

    await day[operationId](ringNumbers);

    const statementCount = querySpy.mock.calls.filter(([text]) =>
      /notifications|pigeon|follows/.test(text),
    ).length;
    const {rowCount: notificationCount} = await server.database.query(
      'SELECT 1 FROM notifications WHERE race_id = $1',
      [day.race.id],
    );
    expect({statementCount, notificationCount}).toEqual({
      statementCount: 1,
      notificationCount: 3000,
    });
  },
);
