import {isAxiosError} from 'axios';
import type {Problem} from './generated';
import {zProblem} from './generated/zod.gen';

/** A reverse proxy refuses an oversized upload with its own page, before the server receives the request. */
const PROXY_SIZE_PROBLEM: Problem = {
  status: 413,
  code: 'fileTooLarge',
  title: 'Content Too Large',
  detail: 'a proxy refused the size of the request body',
};

/** Returns the server's problem, or undefined when `error` has no problem response, as after a timeout. */
export function getProblem(error: unknown): Problem | undefined {
  if (!isAxiosError(error) || !error.response) {
    return undefined;
  }
  return (
    zProblem.safeParse(error.response.data).data ??
    (error.response.status === 413 ? PROXY_SIZE_PROBLEM : undefined)
  );
}

/** Returns the problem of a 4xx response that repeating the request cannot change. */
export function getPermanentProblem(error: unknown): Problem | undefined {
  const problem = getProblem(error);
  return problem &&
    problem.status < 500 &&
    problem.status !== 401 &&
    problem.status !== 429
    ? problem
    : undefined;
}

/** True for a 404, and for the malformed id of a truncated link, which names no record either. */
export function isNotFoundError(error: unknown): boolean {
  const problem = getProblem(error);
  return problem?.status === 404 || problem?.fieldErrors?.[0]?.field === 'id';
}
