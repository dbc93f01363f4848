import {z} from 'zod';

export const idParamsSchema = z.object({id: z.uuid().toLowerCase()});
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** Outputs UTC with milliseconds, because PostgreSQL refuses offsets past 15:59 and rounds finer fractions. */
export const timestampSchema = z.iso
  .datetime({offset: true, abort: true})
  .overwrite(text => new Date(text).toISOString())
  .refine(
    text => text >= '1900' && text < '2200',
    'year must be between 1900 and 2199',
  );

/** Trimmed text whose length is counted in code points. PostgreSQL cannot store NUL. */
export function createTextSchema(
  minLength: number,
  maxLength: number,
): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => !text.includes('\0'), 'text must not contain NUL')
    .superRefine((text, context) => {
      const codePointCount = Array.from(text).length;
      if (codePointCount < minLength) {
        context.addIssue({
          code: 'too_small',
          origin: 'string',
          minimum: minLength,
          inclusive: true,
        });
      }
      if (codePointCount > maxLength) {
        context.addIssue({
          code: 'too_big',
          origin: 'string',
          maximum: maxLength,
          inclusive: true,
        });
      }
    })
    .meta({minLength, maxLength});
}

/** A number in a query string. Unlike z.coerce.number(), it refuses an empty value. */
export function createQueryNumberSchema(
  schema: z.ZodNumber,
): z.ZodType<number> {
  return z.preprocess(
    value =>
      typeof value === 'string' && value.trim() !== '' ? Number(value) : value,
    schema,
  );
}

export const languageSchema = z.enum(['en', 'zh-Hans']).meta({id: 'Language'});

export type Language = z.infer<typeof languageSchema>;
