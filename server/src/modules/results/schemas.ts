import {z} from 'zod';
import {createPageSchema} from '../../http/pagination.js';
import {createQueryNumberSchema, timestampSchema} from '../../http/schemas.js';
import {searchPageQuerySchema} from '../entries/schemas.js';

export const resultEntrySchema = z
  .object({
    id: z.uuid(),
    raceId: z.uuid(),
    rank: z.int(),
    isProvisional: z
      .boolean()
      .describe('True when the server assigned the rank by speed.'),
    ringNumber: z.string(),
    ownerName: z.string(),
    arrivalAt: timestampSchema,
    speedMpm: z.number(),
    distanceM: z
      .number()
      .nullable()
      .describe("The loft's own distance; null means the race's distance."),
    isSpeedPublished: z
      .boolean()
      .describe('True when speedMpm comes from the imported file.'),
  })
  .meta({id: 'ResultEntry'});

export const versionQuerySchema = z.object({
  minVersion: createQueryNumberSchema(z.int().min(0))
    .default(0)
    .describe('The lowest acceptable resultsVersion.'),
});

export const resultListQuerySchema = searchPageQuerySchema.extend(
  versionQuerySchema.shape,
);

export const resultPageSchema = createPageSchema(resultEntrySchema)
  .extend({resultsVersion: z.int()})
  .meta({id: 'ResultPage'});

export const arrivalCurveSchema = z
  .object({
    points: z
      .array(z.object({time: timestampSchema, arrivalCount: z.int()}))
      .describe(
        'The number of arrivals before each of up to 61 evenly spaced times; empty without arrivals.',
      ),
    resultsVersion: z.int(),
  })
  .meta({id: 'ArrivalCurve'});

export type ArrivalCurve = z.infer<typeof arrivalCurveSchema>;
export type ResultListQuery = z.infer<typeof resultListQuerySchema>;
export type ResultEntry = z.infer<typeof resultEntrySchema>;
