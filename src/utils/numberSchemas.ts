import {z} from 'zod';

type RangeSchema = z.ZodType<number, number>;
type NumberFieldSchema = z.ZodType<number | null, string>;

/** Parses typed digits, full-width ones included. An empty field gives null. */
function createNumberSchema(
  pattern: RegExp,
  rangeSchema: RangeSchema,
): NumberFieldSchema {
  return z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(pattern)
    .transform(text => (text === '' ? null : Number(text.replace(',', '.'))))
    .pipe(rangeSchema.nullable());
}

export function createIntegerSchema(
  rangeSchema: RangeSchema,
): NumberFieldSchema {
  return createNumberSchema(/^\d*$/, rangeSchema);
}

/** Accepts a decimal point or a decimal comma. */
export function createDecimalSchema(
  rangeSchema: RangeSchema,
): NumberFieldSchema {
  return createNumberSchema(/^(\d+([.,]\d*)?)?$/, rangeSchema);
}
