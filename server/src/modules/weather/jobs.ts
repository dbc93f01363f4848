import type {Job} from '../../scheduler.js';

export const weatherJobs: Job[] = [];
