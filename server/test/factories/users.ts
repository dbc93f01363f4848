import {randomUUID} from 'node:crypto';
import supertest from 'supertest';
import {createSession} from '../../src/modules/auth/sessions.js';
import type {TestServer} from '../support/testServer.js';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates a signed-in user whose `api` sends their bearer token. */
export async function createUser(
  server: Pick<TestServer, 'database' | 'url'>,
  {displayName = 'Li Wei', role = 'fancier'} = {},
) {
  const id: string = randomUUID();
  const email = createEmail();
  await server.database.query(
    'INSERT INTO users (id, auth_subject, display_name, role) VALUES ($1, $2, $3, $4)',
    [id, email, displayName, role],
  );
  const token = await createSession(server.database, id);
  return {
    id,
    email,
    token,
    api: supertest.agent(server.url).auth(token, {type: 'bearer'}),
  };
}

/** Creates an organizer and returns its signed-in owner. */
export async function createOrganizerUser(
  server: Pick<TestServer, 'database' | 'url'>,
  {
    name = 'Jingyun One-Loft',
    type = 'oneLoft',
    province = 'Beijing',
    city = 'Tongzhou',
    status = 'approved',
  } = {},
) {
  const isApplicant = status === 'pending' || status === 'rejected';
  const user = await createUser(server, {
    role: isApplicant ? 'fancier' : 'organizer',
  });
  const organizerId: string = randomUUID();
  await server.database.query(
    `INSERT INTO organizers (id, name, type, province, city, address_text, lat, lng, owner_user_id, status)
     VALUES ($1, $2, $3, $4, $5, '18 Chaobai Road', 39.8, 116.8, $6, $7)`,
    [organizerId, name, type, province, city, user.id, status],
  );
  await server.database.query(
    'UPDATE users SET organizer_id = $1 WHERE id = $2',
    [organizerId, user.id],
  );
  return {...user, organizerId};
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;
export type TestOrganizerUser = Awaited<ReturnType<typeof createOrganizerUser>>;
