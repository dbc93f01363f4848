import type {Job} from '../../scheduler.js';

export const raceJobs: Job[] = [];
