import type {Database} from '../../database/pool.js';
import {createNotFoundError} from '../../http/problem.js';
import type {ReportReason, ReportTarget} from './schemas.js';

/** The open reports of one target. */
interface ReportGroup extends ReportTarget {
  reportedUserId: string;
  reportedUserName: string;
  reportedTexts: string[];
  photoUrls: string[];
  reasons: ReportReason[];
  reportCount: number;
  firstReportedAt: string;
}

const TARGET_QUERIES: Record<ReportTarget['targetType'], string> = {
  post: 'SELECT author_user_id AS "userId", text FROM posts WHERE id = $1 AND NOT deleted',
  comment:
    'SELECT author_user_id AS "userId", text FROM comments WHERE id = $1 AND NOT deleted',
  user: 'SELECT id AS "userId", display_name AS text FROM users WHERE id = $1',
};

/** A user has at most one open report of a target; sending another replaces its reason. */
export async function upsertReport(
  database: Database,
  reporterUserId: string,
  {targetType, targetId}: ReportTarget,
  reason: ReportReason,
): Promise<void> {
  const {rows} = await database.query<{userId: string; text: string}>(
    TARGET_QUERIES[targetType],
    [targetId],
  );
  const [target] = rows;
  if (!target) {
    throw createNotFoundError(targetType, targetId);
  }
  await database.query(
    `INSERT INTO reports (reporter_user_id, target_type, target_id, reported_user_id, reported_text, reason)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (target_type, target_id, reporter_user_id) WHERE resolved_at IS NULL
     DO UPDATE SET reason = excluded.reason`,
    [reporterUserId, targetType, targetId, target.userId, target.text, reason],
  );
}

/** Lists the most reported targets first, then the oldest. */
export async function listOpenReports(
  database: Database,
): Promise<ReportGroup[]> {
  const {rows} = await database.query<ReportGroup>(
    `SELECT target_type AS "targetType", target_id AS "targetId", users.id AS "reportedUserId",
       users.display_name AS "reportedUserName", array_agg(DISTINCT reported_text) AS "reportedTexts",
       CASE target_type
         WHEN 'user' THEN array_remove(ARRAY[users.avatar_url], NULL)
         ELSE ARRAY(SELECT url FROM post_photos WHERE post_id = target_id ORDER BY position)
       END AS "photoUrls",
       array_agg(DISTINCT reason) AS reasons, count(*) AS "reportCount",
       min(reports.created_at) AS "firstReportedAt"
     FROM reports JOIN users ON users.id = reported_user_id
     WHERE resolved_at IS NULL
     GROUP BY target_type, target_id, users.id
     ORDER BY "reportCount" DESC, "firstReportedAt"`,
  );
  return rows;
}

/** Returns the number of reports that were open. */
export async function resolveReports(
  database: Database,
  {targetType, targetId}: ReportTarget,
): Promise<number> {
  const {rowCount} = await database.query(
    `UPDATE reports SET resolved_at = now()
     WHERE target_type = $1 AND target_id = $2 AND resolved_at IS NULL`,
    [targetType, targetId],
  );
  return rowCount ?? 0;
}
