import type {Request} from 'express';
import type {Database} from '../../database/pool.js';
import {ProblemError} from '../../http/problem.js';
import {findCaller, type Caller} from './sessions.js';

export interface OrganizerCaller extends Caller {
  organizerId: string;
}

export interface CallerByAccess {
  /** The token is ignored, so the response is the same for every caller. */
  public: undefined;
  /** Open to visitors; a token identifies the caller. */
  optional: Caller | undefined;
  /** Any signed-in user, suspended or not. */
  account: Caller;
  /** A signed-in user. A suspended user can read but not write. */
  user: Caller;
  /** A user with the organizer role whose organizer is approved. */
  organizer: OrganizerCaller;
}

export type Access = keyof CallerByAccess;

/** Returns the caller of `request`, or throws a 401 or 403 problem when `access` does not admit them. */
export async function authorizeRequest(
  database: Database,
  request: Request,
  access: Access,
): Promise<Caller | undefined> {
  const {authorization} = request.headers;
  if (access === 'public' || (access === 'optional' && !authorization)) {
    return undefined;
  }
  const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const caller = token ? await findCaller(database, token) : undefined;
  if (!caller) {
    throw new ProblemError(
      401,
      'unauthorized',
      'bearer token is missing, revoked or expired',
    );
  }
  if (caller.isSuspended && request.method !== 'GET' && access !== 'account') {
    throw new ProblemError(
      403,
      'accountSuspended',
      `user ${caller.id} is suspended`,
    );
  }
  if (access === 'organizer' && caller.organizerId === null) {
    throw new ProblemError(
      403,
      'forbidden',
      `user ${caller.id} is not an approved organizer`,
    );
  }
  return caller;
}
