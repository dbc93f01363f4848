import {isAxiosError} from 'axios';
import i18next, {t} from 'i18next';
import type {z} from 'zod';
import type {FieldError, Problem} from './api/generated';
import {getProblem} from './api/problem';

/** Returns the translation `errors.<code>`, or a general sentence for a code that this version does not know. */
export function describeErrorCode({
  code,
  limit,
}: Pick<FieldError, 'code' | 'limit'>): string {
  return i18next.t(`errors.${code}`, {
    limit,
    defaultValue: t('errors.unknown'),
  });
}

export function describeProblem(
  problem: Pick<Problem, 'code' | 'fieldErrors'>,
): string {
  return describeErrorCode(problem.fieldErrors?.[0] ?? problem);
}

export function describeError(error: unknown): string {
  const problem = getProblem(error);
  if (problem) {
    return describeProblem(problem);
  }
  return isAxiosError(error) ? t('errors.noConnection') : t('errors.unknown');
}

/** The zod error map of every form. A refinement supplies its own translated message. */
export function describeValidationIssue(issue: z.core.$ZodRawIssue): string {
  const isEmpty =
    issue.input === undefined || issue.input === null || issue.input === '';
  if (isEmpty) {
    return t('errors.required');
  }
  switch (issue.code) {
    case 'too_small':
      return t('errors.tooSmall', {limit: Number(issue.minimum)});
    case 'too_big':
      return t(
        issue.origin === 'string' ? 'errors.tooLong' : 'errors.tooLarge',
        {limit: Number(issue.maximum)},
      );
    case 'invalid_format':
      return t(
        issue.format === 'email' ? 'errors.invalidEmail' : 'errors.invalid',
      );
    default:
      return t('errors.invalid');
  }
}
