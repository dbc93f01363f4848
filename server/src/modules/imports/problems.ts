import {ProblemError} from '../../http/problem.js';
import type {ImportError} from './schemas.js';

const MAX_LISTED_ISSUE_COUNT = 500;
const MAX_VALUE_LENGTH = 80;

type FileProblemCode =
  | 'emptyFile'
  | 'unsupportedFile'
  | 'legacyWorkbook'
  | 'workbookTooLarge'
  | 'invalidEncoding'
  | 'headerNotFound'
  | 'tooManyRows';

/** Returns the first errors or warnings in line order, with long values cut. */
export function listFirstIssues<
  Issue extends {lineNumber: number; value: string},
>(issues: Issue[]): Issue[] {
  return issues
    .toSorted((first, second) => first.lineNumber - second.lineNumber)
    .slice(0, MAX_LISTED_ISSUE_COUNT)
    .map(issue => ({...issue, value: issue.value.slice(0, MAX_VALUE_LENGTH)}));
}

/** Refuses a file for a cause that has no line. */
export function createFileProblem(
  code: FileProblemCode,
  detail: string,
): ProblemError {
  return new ProblemError(422, code, detail, {errors: []});
}

export function createLinesProblem(
  errors: ImportError[],
  rowCount?: number,
): ProblemError {
  const invalidLineCount = new Set(errors.map(error => error.lineNumber)).size;
  return new ProblemError(
    422,
    'invalidRows',
    `file has ${errors.length} errors on ${invalidLineCount} lines`,
    {
      errors: listFirstIssues(errors),
      errorCount: errors.length,
      invalidLineCount,
      rowCount,
    },
  );
}
