import type {z} from 'zod';
import {ProblemError, type FieldError} from './problem.js';

const MAX_FIELD_ERROR_COUNT = 100;

function classifyIssue(
  issue: z.core.$ZodIssue,
): Pick<FieldError, 'code' | 'limit'> {
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'string'
        ? {code: 'required'}
        : {code: 'tooSmall', limit: Number(issue.minimum)};
    case 'too_big':
      return {
        code: issue.origin === 'string' ? 'tooLong' : 'tooLarge',
        limit: Number(issue.maximum),
      };
    case 'custom':
      return {code: String(issue.params?.code ?? 'invalid')};
    default:
      return {code: issue.input === undefined ? 'required' : 'invalid'};
  }
}

/**
 * Returns the parsed `input`, or throws a 422 problem that names each invalid field.
 * A refinement sets its field error's code with `params: {code}`.
 */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, {reportInput: true});
  if (result.success) {
    return result.data;
  }
  const fieldErrors = result.error.issues
    .slice(0, MAX_FIELD_ERROR_COUNT)
    .map(issue => ({
      field: issue.path.join('.'),
      detail: issue.message,
      ...classifyIssue(issue),
    }));
  const detail = fieldErrors
    .map(error => `${error.field}: ${error.detail}`)
    .join('; ');
  throw new ProblemError(422, 'invalidInput', detail, {fieldErrors});
}
