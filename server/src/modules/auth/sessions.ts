import {createHash, randomBytes} from 'node:crypto';
import type {Database} from '../../database/pool.js';
import type {User} from '../users/schemas.js';

const IDLE_TIMEOUT = '180 days';

export interface Caller {
  /** The user's id. */
  id: string;
  sessionId: string;
  role: User['role'];
  /** Null unless the role is organizer and the organizer is approved. */
  organizerId: string | null;
  isSuspended: boolean;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the new session's bearer token; only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.query(
    'INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)',
    [hashToken(token), userId],
  );
  return token;
}

/** Also records the session's use, at most once an hour so that most reads write nothing. */
export async function findCaller(
  database: Database,
  token: string,
): Promise<Caller | undefined> {
  // Every signed-in request runs this statement; a name lets each connection reuse its plan.
  const {rows} = await database.query<Caller>({
    name: 'findCaller',
    text: `WITH session AS (
       SELECT id, user_id, last_used_at FROM sessions
       WHERE token_hash = $1 AND last_used_at > now() - $2::interval
     ), renewal AS (
       UPDATE sessions SET last_used_at = now()
       FROM session
       WHERE sessions.id = session.id AND session.last_used_at < now() - interval '1 hour'
     )
     SELECT users.id, session.id AS "sessionId", users.role, organizers.id AS "organizerId",
       users.suspended_at IS NOT NULL AS "isSuspended"
     FROM session
     JOIN users ON users.id = session.user_id
     LEFT JOIN organizers ON organizers.id = users.organizer_id
       AND organizers.status = 'approved' AND users.role = 'organizer'`,
    values: [hashToken(token), IDLE_TIMEOUT],
  });
  return rows[0];
}

export async function deleteSession(
  database: Database,
  sessionId: string,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.query(
    'DELETE FROM sessions WHERE last_used_at <= now() - $1::interval',
    [IDLE_TIMEOUT],
  );
}
