import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.js';
import {createTextSchema, timestampSchema} from '../../http/schemas.js';

export const raceEntrySchema = z
  .object({
    ringNumber: z.string(),
    ownerName: z.string(),
    rank: z.int().nullable().describe('Null until the pigeon has a result.'),
    arrivalAt: timestampSchema.nullable(),
  })
  .meta({id: 'RaceEntry'});

export const searchPageQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(0, 100)
    .optional()
    .describe("Any part of a ring number or an owner's name."),
});

export type RaceEntry = z.infer<typeof raceEntrySchema>;
export type SearchPageQuery = z.infer<typeof searchPageQuerySchema>;
