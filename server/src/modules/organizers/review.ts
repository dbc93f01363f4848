import type pg from 'pg';
import type {Database} from '../../database/pool.js';
import {runTransaction} from '../../database/transaction.js';
import {createNotFoundError, ProblemError} from '../../http/problem.js';
import type {OrganizerStatus} from './schemas.js';

export type ReviewDecision =
  | {status: 'approved'; reason?: undefined}
  | {status: 'rejected' | 'suspended'; reason: string};

interface OrganizerReviewRecord {
  id: string;
  status: OrganizerStatus;
  reason: string | null;
  name: string;
  type: string;
  address: string;
  position: string;
  intro: string;
  logoUrl: string | null;
  ownerName: string | null;
  ownerEmail: string | null;
  createdAt: string;
}

/** The statuses from which each decision can be made. */
const PREVIOUS_STATUSES: Record<ReviewDecision['status'], OrganizerStatus[]> = {
  approved: ['pending', 'rejected', 'suspended'],
  rejected: ['pending'],
  suspended: ['approved'],
};

/** Lists organizers oldest first, with their owners' email addresses. For administrators only. */
export async function listOrganizersForReview(
  database: Database,
  status: OrganizerStatus | undefined,
): Promise<OrganizerReviewRecord[]> {
  const {rows} = await database.query<OrganizerReviewRecord>(
    `SELECT organizers.id, status, status_reason AS reason, name, type,
       concat_ws(', ', address_text, city, province) AS address, concat_ws(', ', lat, lng) AS position,
       intro, logo_url AS "logoUrl", users.display_name AS "ownerName", users.auth_subject AS "ownerEmail",
       organizers.created_at AS "createdAt"
     FROM organizers LEFT JOIN users ON users.id = organizers.owner_user_id
     WHERE $1::text IS NULL OR status = $1
     ORDER BY organizers.created_at, organizers.id`,
    [status],
  );
  return rows;
}

async function grantOrganizerRole(
  transaction: Database,
  organizerId: string,
): Promise<void> {
  const {rowCount} = await transaction.query(
    `UPDATE users SET role = 'organizer' WHERE organizer_id = $1 AND role <> 'admin'`,
    [organizerId],
  );
  if (rowCount === 0) {
    throw new ProblemError(
      409,
      'invalidOwner',
      `the owner of organizer ${organizerId} is an administrator or has deleted their account`,
    );
  }
}

/** Applies `decision` and returns the organizer's name. Approval also gives its owner the organizer role. */
export function reviewOrganizer(
  pool: pg.Pool,
  organizerId: string,
  {status, reason}: ReviewDecision,
): Promise<string> {
  return runTransaction(pool, async transaction => {
    const {rows} = await transaction.query<{
      name: string;
      status: OrganizerStatus;
    }>('SELECT name, status FROM organizers WHERE id = $1 FOR NO KEY UPDATE', [
      organizerId,
    ]);
    const [organizer] = rows;
    if (!organizer) {
      throw createNotFoundError('organizer', organizerId);
    }
    if (!PREVIOUS_STATUSES[status].includes(organizer.status)) {
      throw new ProblemError(
        409,
        'invalidTransition',
        `organizer ${organizerId} must be ${PREVIOUS_STATUSES[status].join(' or ')} to be ${status}, but is ${organizer.status}`,
      );
    }
    await transaction.query(
      'UPDATE organizers SET status = $2, status_reason = $3 WHERE id = $1',
      [organizerId, status, reason],
    );
    if (status === 'approved') {
      await grantOrganizerRole(transaction, organizerId);
    }
    return organizer.name;
  });
}
