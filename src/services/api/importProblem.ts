import {isAxiosError} from 'axios';
import type {ImportProblem} from './generated';
import {zImportProblem} from './generated/zod.gen';

/** Returns the problem of a refused file, or undefined for a failure that the file did not cause. */
export function getImportProblem(error: unknown): ImportProblem | undefined {
  const problem = isAxiosError(error)
    ? zImportProblem.safeParse(error.response?.data).data
    : undefined;
  return problem?.status === 413 || problem?.status === 422
    ? problem
    : undefined;
}
