import type {Job} from '../../scheduler.js';

export const uploadJobs: Job[] = [];
