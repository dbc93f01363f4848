import {setTimeout} from 'node:timers/promises';
import type {AppContext} from './context.js';

/** Every process runs every job, so `execute` must be safe to run concurrently. */
export interface Job {
  name: string;
  intervalMs: number;
  execute(context: AppContext): Promise<void>;
}

async function repeatJob(
  job: Job,
  context: AppContext,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await job.execute(context);
    } catch (error) {
      context.logger.error({error, job: job.name}, 'job failed');
    }
    // The timer rejects only when `signal` aborts, which ends the loop.
    await setTimeout(job.intervalMs, undefined, {signal}).catch(
      () => undefined,
    );
  }
}

/** Runs each job now and again after each interval. The returned function stops them and awaits running ones. */
export function startJobs(
  jobs: Job[],
  context: AppContext,
): () => Promise<void> {
  const controller = new AbortController();
  const loops = jobs.map(job => repeatJob(job, context, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
