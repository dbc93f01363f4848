import type {Database} from '../../database/pool.js';
import {createNotFoundError, ProblemError} from '../../http/problem.js';
import type {Caller} from '../auth/sessions.js';
import {upsertFollow} from '../follows/queries.js';

interface ClaimTarget {
  raceId: string;
  organizerId: string;
  ringKey: string;
  claimedByUserId: string | null;
}

async function findClaimTarget(
  database: Database,
  resultId: string,
): Promise<ClaimTarget | undefined> {
  const {rows} = await database.query<ClaimTarget>(
    `SELECT race_id AS "raceId", organizer_id AS "organizerId", ring_key AS "ringKey",
       claimed_by_user_id AS "claimedByUserId"
     FROM result_entries JOIN races ON races.id = result_entries.race_id
     WHERE result_entries.id = $1`,
    [resultId],
  );
  return rows[0];
}

/** Claims the result and follows its race. Repeating the user's own claim is not an error. */
export async function claimResult(
  transaction: Database,
  userId: string,
  resultId: string,
): Promise<void> {
  const target = await findClaimTarget(transaction, resultId);
  if (!target) {
    throw createNotFoundError('result', resultId);
  }
  // The lock makes a concurrent deletion of the pigeon wait, so that its trigger releases this claim.
  const {rowCount: pigeonCount} = await transaction.query(
    'SELECT 1 FROM pigeons WHERE user_id = $1 AND ring_key = $2 FOR SHARE',
    [userId, target.ringKey],
  );
  if (pigeonCount === 0) {
    throw new ProblemError(
      403,
      'ringNotOwned',
      `the ring of result ${resultId} is not one of the caller's pigeons`,
    );
  }
  const {rowCount: claimCount} = await transaction.query(
    `UPDATE result_entries SET claimed_by_user_id = $1
     WHERE id = $2 AND ring_key = $3 AND (claimed_by_user_id IS NULL OR claimed_by_user_id = $1)`,
    [userId, resultId, target.ringKey],
  );
  if (claimCount === 0) {
    throw new ProblemError(
      409,
      'alreadyClaimed',
      `result ${resultId} is claimed by another user`,
    );
  }
  await upsertFollow(transaction, userId, {
    targetType: 'race',
    targetId: target.raceId,
  });
}

/** Claims every unclaimed result of the user's pigeons in the race, and follows the race when there is one. */
export async function claimRaceResults(
  transaction: Database,
  userId: string,
  raceId: string,
): Promise<void> {
  // Waiting for the race's lock prevents a deadlock with an import that updates the same rows in another order.
  await transaction.query('SELECT 1 FROM races WHERE id = $1 FOR SHARE', [
    raceId,
  ]);
  const {rowCount: claimCount} = await transaction.query(
    `UPDATE result_entries SET claimed_by_user_id = $1
     WHERE race_id = $2 AND claimed_by_user_id IS NULL
       AND ring_key IN (SELECT ring_key FROM pigeons WHERE user_id = $1 FOR SHARE)`,
    [userId, raceId],
  );
  if (claimCount !== 0) {
    await upsertFollow(transaction, userId, {
      targetType: 'race',
      targetId: raceId,
    });
  }
}

/** An absent result or claim is not an error, so a queued release can be sent twice. */
export async function releaseClaim(
  database: Database,
  caller: Caller,
  resultId: string,
): Promise<void> {
  const target = await findClaimTarget(database, resultId);
  if (!target?.claimedByUserId) {
    return;
  }
  if (
    target.claimedByUserId !== caller.id &&
    target.organizerId !== caller.organizerId
  ) {
    throw new ProblemError(
      403,
      'forbidden',
      `the claim on result ${resultId} belongs to another user`,
    );
  }
  await database.query(
    'UPDATE result_entries SET claimed_by_user_id = NULL WHERE id = $1 AND claimed_by_user_id = $2',
    [resultId, target.claimedByUserId],
  );
}
