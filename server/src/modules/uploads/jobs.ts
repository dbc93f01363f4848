import type {Job} from '../../scheduler.js';
import {deleteExpiredImages} from './cleanup.js';

export const uploadJobs: Job[] = [
  {
    name: 'deleteExpiredImages',
    intervalMs: 6 * 3_600_000,
    execute: ({database, imageStorage}) =>
      deleteExpiredImages(database, imageStorage),
  },
];
