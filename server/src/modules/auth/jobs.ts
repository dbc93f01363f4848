import {deleteExpiredRateLimits} from '../../http/rateLimits.js';
import type {Job} from '../../scheduler.js';
import {deleteExpiredSessions} from './sessions.js';
import {deleteExpiredSignInCodes} from './signInCodes.js';

export const authJobs: Job[] = [
  {
    name: 'deleteExpiredCredentials',
    intervalMs: 3_600_000,
    async execute({database}) {
      await deleteExpiredSignInCodes(database);
      await deleteExpiredSessions(database);
      await deleteExpiredRateLimits(database);
    },
  },
];
