import {z} from 'zod';
import {createSubstringPattern} from '../../database/likePattern.js';
import type {Database} from '../../database/pool.js';
import {getOnlyRow} from '../../database/rows.js';
import {createPage, decodeCursor} from '../../http/pagination.js';
import {createNotFoundError} from '../../http/problem.js';
import {normalizeProvince} from './provinces.js';
import type {
  DirectoryPage,
  DirectoryQuery,
  Organizer,
  OwnOrganizer,
  ProvinceCount,
} from './schemas.js';

/** Selects an Organizer from `organizers`. Parameter $1 must be the caller's user id, or null for a visitor. */
const ORGANIZER_COLUMNS = `
  id, name, type, province, city, address_text AS "addressText", lat, lng, intro, logo_url AS "logoUrl",
  owner_user_id AS "ownerUserId", follower_count AS "followerCount", status,
  EXISTS (
    SELECT 1 FROM follows WHERE user_id = $1 AND target_type = 'organizer' AND target_id = organizers.id
  ) AS "isFollowed"`;

export const OWN_ORGANIZER_COLUMNS = `${ORGANIZER_COLUMNS}, status_reason AS "statusReason"`;

/** Lists approved organizers, the most followed first. */
export async function listOrganizers(
  database: Database,
  callerId: string | undefined,
  {type, province, search = '', cursor, limit}: DirectoryQuery,
): Promise<DirectoryPage> {
  const [cursorFollowerCount, cursorId] =
    decodeCursor(cursor, z.tuple([z.int32(), z.uuid()])) ?? [];
  const wordPatterns = search
    .normalize('NFKC')
    .split(/\s+/)
    .filter(word => word !== '')
    .map(createSubstringPattern);
  const {organizers, totalCount} = getOnlyRow(
    await database.query<{organizers: Organizer[]; totalCount: number}>(
      `WITH matches AS NOT MATERIALIZED (
         SELECT * FROM organizers
         WHERE status = 'approved'
           AND ($2::text IS NULL OR type = $2)
           AND ($3::text[] IS NULL OR lower(province) IN (SELECT lower(unnest($3))))
           AND (search_text ILIKE ALL ($4) OR province = $5)
       ), page AS (
         SELECT ${ORGANIZER_COLUMNS} FROM matches AS organizers
         WHERE $6::integer IS NULL OR (follower_count, id) < ($6, $7::uuid)
         ORDER BY follower_count DESC, id DESC
         LIMIT $8
       )
       SELECT coalesce(json_agg(page ORDER BY "followerCount" DESC, id DESC), '[]') AS organizers,
         (SELECT count(*) FROM matches) AS "totalCount"
       FROM page`,
      [
        callerId,
        type,
        province,
        wordPatterns,
        normalizeProvince(search),
        cursorFollowerCount,
        cursorId,
        limit + 1,
      ],
    ),
  );
  return {
    ...createPage(organizers, limit, ({followerCount, id}) => [
      followerCount,
      id,
    ]),
    totalCount,
  };
}

/** Lists the provinces that have an approved organizer. Names that differ only in letter case are one province. */
export async function listProvinceCounts(
  database: Database,
): Promise<ProvinceCount[]> {
  const {rows} = await database.query<ProvinceCount>(
    `SELECT (array_agg(province COLLATE "C" ORDER BY organizer_count DESC, province COLLATE "C"))[1] AS province,
       sum(organizer_count)::integer AS "organizerCount"
     FROM (
       SELECT province, count(*) AS organizer_count FROM organizers WHERE status = 'approved' GROUP BY province
     ) AS spellings
     GROUP BY lower(province)
     ORDER BY "organizerCount" DESC, province`,
  );
  return rows;
}

/** A suspended organizer stays reachable from its races, without its intro, street address or logo. */
export async function getPublicOrganizer(
  database: Database,
  callerId: string | undefined,
  organizerId: string,
): Promise<Organizer> {
  const {rows} = await database.query<Organizer>(
    `SELECT ${ORGANIZER_COLUMNS} FROM organizers WHERE id = $2 AND status IN ('approved', 'suspended')`,
    [callerId, organizerId],
  );
  const [organizer] = rows;
  if (!organizer) {
    throw createNotFoundError('organizer', organizerId);
  }
  return organizer.status === 'suspended'
    ? {...organizer, intro: '', addressText: '', logoUrl: null}
    : organizer;
}

export async function findOwnOrganizer(
  database: Database,
  userId: string,
): Promise<OwnOrganizer | undefined> {
  const {rows} = await database.query<OwnOrganizer>(
    `SELECT ${OWN_ORGANIZER_COLUMNS} FROM organizers WHERE owner_user_id = $1`,
    [userId],
  );
  return rows[0];
}
