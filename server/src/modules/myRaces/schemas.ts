import {z} from 'zod';
import {createPageSchema} from '../../http/pagination.js';
import {raceSchema} from '../races/schemas.js';
import {resultEntrySchema} from '../results/schemas.js';

/** Bounds each array of a race summary, so that its size does not grow with the loft. */
export const SUMMARY_PIGEON_COUNT = 8;

const myRaceSchema = z
  .object({
    race: raceSchema,
    entryCount: z
      .int()
      .describe(
        "The caller's pigeons that are in the basketing list or the results.",
      ),
    arrivalCount: z.int(),
    bestRank: z
      .int()
      .nullable()
      .describe('The best rank that the caller has claimed.'),
    claimableCount: z
      .int()
      .describe("The results of the caller's pigeons that nobody has claimed."),
    bestClaimableRank: z.int().nullable(),
    topRanks: z
      .array(z.int())
      .max(SUMMARY_PIGEON_COUNT)
      .describe('The best ranks, claimed or not, in ascending order.'),
    pendingPigeonLabels: z
      .array(z.string())
      .max(SUMMARY_PIGEON_COUNT)
      .describe(
        'The name, or else the ring, of basketed pigeons without a result; named ones first.',
      ),
  })
  .meta({id: 'MyRace'});

/** Home reads the last two fields, which saves it two requests. */
export const myRacePageSchema = createPageSchema(myRaceSchema)
  .extend({
    unreadNotificationCount: z.int(),
    latestLiveRace: raceSchema
      .nullable()
      .describe('The live race that was released last, followed or not.'),
  })
  .meta({id: 'MyRacePage'});

const myResultSchema = resultEntrySchema
  .extend({
    pigeonName: z.string().nullable(),
    claimState: z.enum(['claimable', 'claimed', 'claimedByOther']),
  })
  .meta({id: 'MyResult'});

const pendingEntrySchema = z
  .object({ringNumber: z.string(), pigeonName: z.string().nullable()})
  .meta({id: 'PendingEntry'});

export const myRaceDetailSchema = z
  .object({
    results: z.array(myResultSchema),
    pendingEntries: z
      .array(pendingEntrySchema)
      .describe('Basketed pigeons without a result.'),
  })
  .meta({id: 'MyRaceDetail'});

export type MyRace = z.infer<typeof myRaceSchema>;
export type MyResult = z.infer<typeof myResultSchema>;
export type PendingEntry = z.infer<typeof pendingEntrySchema>;
export type MyRaceDetail = z.infer<typeof myRaceDetailSchema>;
