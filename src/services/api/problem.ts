import {isAxiosError} from 'axios';
import type {Problem} from './generated';
import {zProblem} from './generated/zod.gen';

/** Returns the server's problem, or undefined when `error` has no problem response, as after a timeout. */
export function getProblem(error: unknown): Problem | undefined {
  return isAxiosError(error)
    ? zProblem.safeParse(error.response?.data).data
    : undefined;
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
