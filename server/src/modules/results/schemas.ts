import {z} from 'zod';
import {timestampSchema} from '../../http/schemas.js';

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
  })
  .meta({id: 'ResultEntry'});

export type ResultEntry = z.infer<typeof resultEntrySchema>;
