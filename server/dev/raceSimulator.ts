import type {Job} from '../src/scheduler.js';

export const simulatorJobs: Job[] = [];
