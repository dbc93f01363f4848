import {createHmac, randomInt} from 'node:crypto';
import type {Database} from '../../database/pool.js';
import {createFieldError} from '../../http/problem.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function hashCode(secret: string, email: string, code: string): Buffer {
  return createHmac('sha256', secret).update(`${email}:${code}`).digest();
}

/** Returns a new six-digit code for `email`, which replaces any earlier one. */
export async function createSignInCode(
  database: Database,
  secret: string,
  email: string,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await database.query(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`,
    [email, hashCode(secret, email, code), CODE_LIFETIME_MINUTES],
  );
  return code;
}

/**
 * Deletes the stored code when `code` matches it, and throws a 422 problem otherwise.
 * Call it outside a transaction: a rollback would undo the attempt count.
 */
export async function consumeSignInCode(
  database: Database,
  secret: string,
  email: string,
  code: string,
): Promise<void> {
  const attempt = await database.query(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email = $1 AND expires_at > now() AND attempt_count < $2`,
    [email, MAX_ATTEMPT_COUNT],
  );
  if (attempt.rowCount === 0) {
    throw createFieldError({
      field: 'code',
      code: 'codeExpired',
      detail: 'code is expired, used or out of attempts',
    });
  }
  const deletion = await database.query(
    'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
    [email, hashCode(secret, email, code)],
  );
  if (deletion.rowCount === 0) {
    throw createFieldError({
      field: 'code',
      code: 'codeIncorrect',
      detail: 'code does not match the emailed code',
    });
  }
}

export async function deleteExpiredSignInCodes(
  database: Database,
): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
}
