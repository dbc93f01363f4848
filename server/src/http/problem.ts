import {z} from 'zod';

const fieldErrorSchema = z
  .object({
    field: z
      .string()
      .describe('Dot-separated path, such as rows.0.ringNumber.'),
    code: z.string(),
    detail: z.string(),
    limit: z.number().optional().describe('The bound that the value violates.'),
  })
  .meta({id: 'FieldError'});

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z
      .string()
      .describe('Stable identifier that selects the translated message.'),
    detail: z.string(),
    fieldErrors: z.array(fieldErrorSchema).optional(),
  })
  .meta({id: 'Problem', description: 'An RFC 9457 problem.'});

export type FieldError = z.infer<typeof fieldErrorSchema>;

/** The error handler sends this as an RFC 9457 problem, with `extensions` as additional members. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly extensions: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}

export function createNotFoundError(
  entityName: string,
  id: string,
): ProblemError {
  return new ProblemError(
    404,
    'notFound',
    `${entityName} ${id} does not exist`,
  );
}

/** Returns a problem that the app shows beside the form field `fieldError.field`. */
export function createFieldError(
  fieldError: FieldError,
  status = 422,
): ProblemError {
  return new ProblemError(status, fieldError.code, fieldError.detail, {
    fieldErrors: [fieldError],
  });
}
