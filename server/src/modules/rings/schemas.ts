import {z} from 'zod';
import {normalizeRingNumber} from './ringNumber.js';

/** Accepts a ring number as typed and outputs its stored form. */
export const ringNumberSchema = z
  .string()
  .trim()
  .min(1)
  .max(64)
  .transform((input, context) => {
    const ringNumber = normalizeRingNumber(input);
    if (ringNumber === undefined) {
      context.addIssue({
        code: 'custom',
        message: `ringNumber must have the form 2024-10-0123456, received ${input}`,
        params: {code: 'invalidRingNumber'},
      });
      return z.NEVER;
    }
    return ringNumber;
  });
