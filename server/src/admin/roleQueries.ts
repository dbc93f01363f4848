import type {Database} from '../database/pool.js';
import {createNotFoundError, ProblemError} from '../http/problem.js';
import type {User} from '../modules/users/schemas.js';

interface AdminRecord {
  id: string;
  name: string;
  email: string;
}

export async function listAdmins(database: Database): Promise<AdminRecord[]> {
  const {rows} = await database.query<AdminRecord>(
    `SELECT id, display_name AS name, auth_subject AS email FROM users WHERE role = 'admin' ORDER BY email`,
  );
  return rows;
}

/** Throws a problem unless the account of `email` exists and has `expectedRole`. */
export async function changeRole(
  database: Database,
  email: string,
  {expectedRole, newRole}: {expectedRole: User['role']; newRole: User['role']},
): Promise<void> {
  // The SELECT sees the row as it was before the update.
  const {rows} = await database.query<Pick<User, 'role'>>(
    `WITH change AS (UPDATE users SET role = $3 WHERE auth_subject = $1 AND role = $2)
     SELECT role FROM users WHERE auth_subject = $1`,
    [email.toLowerCase(), expectedRole, newRole],
  );
  if (!rows[0]) {
    throw createNotFoundError('user', email);
  }
  if (rows[0].role !== expectedRole) {
    throw new ProblemError(
      409,
      'unexpectedRole',
      `user ${email} must have the role ${expectedRole}, but has ${rows[0].role}`,
    );
  }
}
