import {z} from 'zod';
import {
  createQueryNumberSchema,
  createTextSchema,
  languageSchema,
  timestampSchema,
} from '../../http/schemas.js';
import {
  MAX_OWNER_NAME_LENGTH,
  normalizeOwnerName,
} from '../entries/ownerName.js';
import {resultEntrySchema} from '../results/schemas.js';
import {ringNumberSchema} from '../rings/schemas.js';
import {MAX_RANK} from './limits.js';

export const resultInputSchema = z
  .object({
    ringNumber: ringNumberSchema,
    ownerName: createTextSchema(1, MAX_OWNER_NAME_LENGTH)
      .transform(normalizeOwnerName)
      .pipe(z.string().min(1)),
    arrivalAt: timestampSchema,
    rank: z
      .int()
      .min(1)
      .max(MAX_RANK)
      .nullish()
      .describe('Without it the row is ranked provisionally by speed.'),
    distanceM: z
      .number()
      .positive()
      .nullish()
      .describe("The loft's own distance."),
  })
  .meta({id: 'ResultInput'});

export const manualResultsSchema = z.object({
  rows: z.array(resultInputSchema).min(1).max(500),
  onConflict: z
    .enum(['update', 'refuse'])
    .optional()
    .describe(
      'What to do with a ring that has a different result. Defaults to update.',
    ),
});

export const savedResultsSchema = z
  .object({items: z.array(resultEntrySchema), resultsVersion: z.int()})
  .meta({id: 'SavedResults'});

export const managedResultSchema = z
  .object({...resultEntrySchema.shape, isClaimed: z.boolean()})
  .meta({id: 'ManagedResult'});

export const arrivalPreviewQuerySchema = z.object({
  arrivalAt: timestampSchema,
  distanceM: createQueryNumberSchema(z.number().positive()).optional(),
});

export const arrivalPreviewSchema = z
  .object({rank: z.int(), speedMpm: z.number(), isSpeedTooHigh: z.boolean()})
  .meta({id: 'ArrivalPreview'});

export const exportQuerySchema = z.object({
  language: languageSchema
    .default('en')
    .describe('The language of the header row.'),
});

export type ResultInput = z.infer<typeof resultInputSchema>;
export type ManualResults = z.infer<typeof manualResultsSchema>;
export type SavedResults = z.infer<typeof savedResultsSchema>;
export type ManagedResult = z.infer<typeof managedResultSchema>;
