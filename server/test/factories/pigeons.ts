import {randomUUID} from 'node:crypto';
import type {Pigeon, PigeonInput} from '../../src/modules/pigeons/schemas.js';
import type {TestUser} from './users.js';

export async function createPigeon(
  user: TestUser,
  fields: Partial<PigeonInput> = {},
): Promise<Pigeon> {
  const response = await user.api
    .put(`/me/pigeons/${randomUUID()}`)
    .send({ringNumber: '2024-10-0123456', ...fields})
    .expect(200);
  return response.body;
}
