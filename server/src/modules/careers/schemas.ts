import {z} from 'zod';
import {raceSchema} from '../races/schemas.js';

const careerRaceSchema = raceSchema
  .pick({
    id: true,
    name: true,
    organizerName: true,
    kind: true,
    status: true,
    releaseAt: true,
    utcOffset: true,
    distanceM: true,
    speedDecimalCount: true,
  })
  .extend({
    ownerName: z.string(),
    competitorCount: z
      .int()
      .describe(
        "The largest of the race's entry count, its arrival count and its last rank.",
      ),
    rank: z
      .int()
      .nullable()
      .describe('Null when the pigeon is basketed and has no result.'),
    speedMpm: z.number().nullable(),
    percentile: z
      .number()
      .nullable()
      .describe('The percentage of the other competitors that rank lower.'),
  })
  .meta({id: 'CareerRace'});

export const careerSchema = z
  .object({
    ringNumber: z.string(),
    races: z.array(careerRaceSchema).describe('Latest first.'),
  })
  .meta({id: 'Career'});

export type CareerRace = z.infer<typeof careerRaceSchema>;
