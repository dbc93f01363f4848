import {authJobs} from './modules/auth/jobs.js';
import {raceJobs} from './modules/races/jobs.js';
import {uploadJobs} from './modules/uploads/jobs.js';
import {weatherJobs} from './modules/weather/jobs.js';
import type {Job} from './scheduler.js';

export const jobs: Job[] = [
  ...authJobs,
  ...raceJobs,
  ...uploadJobs,
  ...weatherJobs,
];
