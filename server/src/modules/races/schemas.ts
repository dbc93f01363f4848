import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.js';
import {timestampSchema} from '../../http/schemas.js';

export const raceStatusSchema = z
  .enum(['draft', 'upcoming', 'live', 'finished', 'cancelled'])
  .meta({id: 'RaceStatus'});

export const raceSchema = z
  .object({
    id: z.uuid(),
    organizerId: z.uuid(),
    organizerName: z.string(),
    organizerProvince: z.string(),
    organizerCity: z.string(),
    name: z.string(),
    kind: z.enum(['race', 'training']),
    status: raceStatusSchema,
    releaseSiteName: z.string().nullable(),
    releaseLat: z.number(),
    releaseLng: z.number(),
    endLat: z.number(),
    endLng: z.number(),
    releaseAt: timestampSchema,
    basketingAt: timestampSchema.nullable(),
    closingAt: timestampSchema.nullable(),
    timeZone: z.string(),
    utcOffset: z
      .string()
      .describe('The offset of timeZone at releaseAt, such as +08:00.'),
    distanceM: z.int(),
    officialDistanceM: z.int().nullable(),
    neutralization: z
      .object({startTime: z.string(), endTime: z.string()})
      .nullable(),
    speedDecimalCount: z.int(),
    prizeCount: z.int().nullable(),
    entryCount: z.int(),
    hasEntryList: z.boolean(),
    arrivalCount: z.int(),
    firstArrivalAt: timestampSchema.nullable(),
    resultsVersion: z.int(),
  })
  .meta({id: 'Race'});

export const raceListQuerySchema = pageQuerySchema.extend({
  status: raceStatusSchema
    .optional()
    .describe('finished includes cancelled races.'),
  organizerId: z.uuid().optional(),
});

export type Race = z.infer<typeof raceSchema>;
export type RaceListQuery = z.infer<typeof raceListQuerySchema>;
