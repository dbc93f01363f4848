import {z} from 'zod';
import {isConstraintViolation} from '../../database/errors.js';
import type {Database} from '../../database/pool.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import {createFieldError} from '../../http/problem.js';
import {createTextSchema} from '../../http/schemas.js';
import {getRingKey} from '../rings/ringNumber.js';
import type {Pigeon, PigeonInput} from './schemas.js';

const PIGEON_COLUMNS = `
  id, user_id AS "userId", ring_number AS "ringNumber", name, sex, color, photo_url AS "photoUrl"`;

/** Lists by descending ring key, which puts the youngest Chinese rings before older ones. */
export async function listPigeons(
  database: Database,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Pigeon>> {
  const [beforeRingKey] =
    decodeCursor(cursor, z.tuple([createTextSchema(1, 64)])) ?? [];
  const {rows} = await database.query<Pigeon>(
    `SELECT ${PIGEON_COLUMNS} FROM pigeons
     WHERE user_id = $1 AND ($2::text IS NULL OR ring_key < $2)
     ORDER BY ring_key DESC
     LIMIT $3`,
    [userId, beforeRingKey, limit + 1],
  );
  return createPage(rows, limit, pigeon => [getRingKey(pigeon.ringNumber)]);
}

/** Returns undefined when `id` belongs to another user. */
export async function upsertPigeon(
  database: Database,
  userId: string,
  id: string,
  input: PigeonInput,
): Promise<Pigeon | undefined> {
  try {
    const {rows} = await database.query<Pigeon>(
      `INSERT INTO pigeons (id, user_id, ring_number, name, sex, color, photo_url)
       VALUES ($1, $2, $3, nullif($4, ''), $5, nullif($6, ''), $7)
       ON CONFLICT (id) DO UPDATE
       SET ring_number = excluded.ring_number, name = excluded.name, sex = excluded.sex,
         color = excluded.color, photo_url = excluded.photo_url
       WHERE pigeons.user_id = excluded.user_id
       RETURNING ${PIGEON_COLUMNS}`,
      [
        id,
        userId,
        input.ringNumber,
        input.name,
        input.sex,
        input.color,
        input.photoUrl,
      ],
    );
    return rows[0];
  } catch (error) {
    if (isConstraintViolation(error, 'pigeons_unique_ring')) {
      const detail = `ringNumber ${input.ringNumber} is already one of the caller's pigeons`;
      throw createFieldError(
        {field: 'ringNumber', code: 'duplicatePigeon', detail},
        409,
      );
    }
    throw error;
  }
}

/** Adds the rings that the race's basketing list has under `ownerName`, and returns those that the user lacked. */
export async function insertOwnerPigeons(
  database: Database,
  userId: string,
  raceId: string,
  ownerName: string,
): Promise<Pigeon[]> {
  const {rows} = await database.query<Pigeon>(
    `INSERT INTO pigeons (id, user_id, ring_number)
     SELECT gen_random_uuid(), $1, ring_number FROM race_entries
     WHERE race_id = $2 AND owner_name = $3
       -- Redundant, but the search index serves it.
       AND expand_owner_name(owner_name) = expand_owner_name($3)
     ON CONFLICT (user_id, ring_key) DO NOTHING
     RETURNING ${PIGEON_COLUMNS}`,
    [userId, raceId, ownerName],
  );
  return rows;
}
