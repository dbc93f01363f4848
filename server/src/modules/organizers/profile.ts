import type {Database} from '../../database/pool.js';
import {getOnlyRow} from '../../database/rows.js';
import {ProblemError} from '../../http/problem.js';
import {OWN_ORGANIZER_COLUMNS} from './queries.js';
import type {OrganizerInput, OwnOrganizer} from './schemas.js';

/** Returns parameters $1 to $10 of the statements in this file. */
function listProfileParameters(
  userId: string,
  input: OrganizerInput,
): unknown[] {
  return [
    userId,
    input.name,
    input.type,
    input.province,
    input.city,
    input.addressText,
    input.lat,
    input.lng,
    input.intro ?? '',
    input.logoUrl,
  ];
}

/** Creates the user's application, or replaces a pending or rejected one. Throws a 409 problem once it was approved. */
export async function upsertApplication(
  database: Database,
  userId: string,
  input: OrganizerInput,
): Promise<OwnOrganizer> {
  const {rows} = await database.query<OwnOrganizer>(
    `WITH application AS (
       INSERT INTO organizers (owner_user_id, name, type, province, city, address_text, lat, lng, intro, logo_url)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
       ON CONFLICT (owner_user_id) DO UPDATE
       SET name = $2, type = $3, province = $4, city = $5, address_text = $6, lat = $7, lng = $8,
         intro = $9, logo_url = $10, status = 'pending', status_reason = NULL
       WHERE organizers.status IN ('pending', 'rejected')
       RETURNING ${OWN_ORGANIZER_COLUMNS}
     ), owner AS (
       UPDATE users SET organizer_id = application.id FROM application WHERE users.id = $1
     )
     SELECT * FROM application`,
    listProfileParameters(userId, input),
  );
  if (!rows[0]) {
    throw new ProblemError(
      409,
      'alreadyOrganizer',
      `user ${userId} already owns an approved or suspended organizer`,
    );
  }
  return rows[0];
}

export async function updateOwnOrganizer(
  database: Database,
  userId: string,
  input: OrganizerInput,
): Promise<OwnOrganizer> {
  return getOnlyRow(
    await database.query<OwnOrganizer>(
      `UPDATE organizers
       SET name = $2, type = $3, province = $4, city = $5, address_text = $6, lat = $7, lng = $8,
         intro = $9, logo_url = $10
       WHERE owner_user_id = $1
       RETURNING ${OWN_ORGANIZER_COLUMNS}`,
      listProfileParameters(userId, input),
    ),
  );
}
