import {ProblemError} from '../../http/problem.js';
import {defineRoute} from '../../http/route.js';
import {getSessionRoom} from '../../realtime/rooms.js';
import {findOrCreateUser} from '../users/queries.js';
import {
  codeRequestSchema,
  codeVerificationSchema,
  sessionSchema,
} from './schemas.js';
import {createSession, deleteSession} from './sessions.js';
import {consumeSignInCode, createSignInCode} from './signInCodes.js';
import {createSignInMail} from './signInMail.js';

const requestSignInCodeRoute = defineRoute({
  method: 'post',
  path: '/auth/request',
  operationId: 'requestSignInCode',
  summary: 'Email a sign-in code',
  access: 'public',
  body: codeRequestSchema,
  problems: {
    429: 'Too many codes were requested for the address or by the client.',
  },
  async handler(
    {body, request},
    {database, mailer, logger, codeSecret, consumeRateLimit},
  ) {
    await consumeRateLimit('codeRequestByClient', request.ip ?? '');
    await consumeRateLimit('codeRequestByEmail', body.email);
    const code = await createSignInCode(database, codeSecret, body.email);
    try {
      await mailer.sendMail(createSignInMail(body.email, code, body.language));
    } catch (error) {
      // An SMTP error's message can quote the recipient, so only its code is logged.
      logger.warn(
        {code: (error as NodeJS.ErrnoException).code},
        'SMTP delivery failed',
      );
      throw new ProblemError(
        503,
        'mailUnavailable',
        'SMTP server did not accept the message',
      );
    }
  },
});

const verifySignInCodeRoute = defineRoute({
  method: 'post',
  path: '/auth/verify',
  operationId: 'verifySignInCode',
  summary:
    'Exchange a sign-in code for a token, creating the account on first use',
  access: 'public',
  body: codeVerificationSchema,
  response: sessionSchema,
  problems: {429: 'The client made too many attempts.'},
  async handler({body, request}, {database, codeSecret, consumeRateLimit}) {
    await consumeRateLimit('codeVerificationByClient', request.ip ?? '');
    await consumeSignInCode(database, codeSecret, body.email, body.code);
    const user = await findOrCreateUser(database, body.email);
    return {token: await createSession(database, user.id), user};
  },
});

const revokeSessionRoute = defineRoute({
  method: 'delete',
  path: '/auth/session',
  operationId: 'revokeSession',
  summary: "Revoke the caller's token",
  access: 'account',
  async handler({caller}, {database, realtime}) {
    await deleteSession(database, caller.sessionId);
    realtime.in(getSessionRoom(caller.sessionId)).disconnectSockets();
  },
});

export const authRoutes = [
  requestSignInCodeRoute,
  verifySignInCodeRoute,
  revokeSessionRoute,
];
