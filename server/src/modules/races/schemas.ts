import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.js';
import {
  createQueryNumberSchema,
  createTextSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../http/schemas.js';
import {isTimeZoneName} from './timeZones.js';

export const MIN_RACE_DISTANCE_M = 1000;
const MAX_RACE_DISTANCE_M = 20_000_000;
const MAX_BIRD_COUNT = 1_000_000;

export const raceStatusSchema = z
  .enum(['draft', 'upcoming', 'live', 'finished', 'cancelled'])
  .meta({id: 'RaceStatus'});

const raceKindSchema = z.enum(['race', 'training']).meta({id: 'RaceKind'});

const timeZoneNameSchema = z
  .string()
  .max(64)
  .refine(isTimeZoneName, {
    error: issue =>
      `timeZone must be an IANA name such as Asia/Shanghai, received ${String(issue.input)}`,
    params: {code: 'invalidTimeZone'},
  });

const neutralizationSchema = z.object({
  startTime: z.string(),
  endTime: z.string(),
});

const neutralizationInputSchema = z
  .object({
    startTime: z.iso.time({precision: z.TimePrecision.Minute}),
    endTime: z.iso.time({precision: z.TimePrecision.Minute}),
  })
  .refine(({startTime, endTime}) => startTime !== endTime, {
    path: ['endTime'],
    error: 'endTime must differ from startTime',
  });

export const raceSchema = z
  .object({
    id: z.uuid(),
    organizerId: z.uuid(),
    organizerName: z.string(),
    organizerProvince: z.string(),
    organizerCity: z.string(),
    name: z.string(),
    kind: raceKindSchema,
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
    offsetChange: z
      .object({startsAt: timestampSchema, utcOffset: z.string()})
      .nullable()
      .describe('A change of that offset within 14 days after releaseAt.'),
    distanceM: z.int(),
    officialDistanceM: z.int().nullable(),
    neutralization: neutralizationSchema.nullable(),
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

export const raceInputSchema = z
  .object({
    name: createTextSchema(1, 80),
    releaseLat: latitudeSchema,
    releaseLng: longitudeSchema,
    endLat: latitudeSchema,
    endLng: longitudeSchema,
    releaseAt: timestampSchema,
    kind: raceKindSchema.default('race'),
    releaseSiteName: createTextSchema(0, 60).nullish(),
    basketingAt: timestampSchema.nullish(),
    closingAt: timestampSchema.nullish(),
    timeZone: timeZoneNameSchema
      .optional()
      .describe('Defaults to the zone of the loft point.'),
    officialDistanceM: z
      .int()
      .min(MIN_RACE_DISTANCE_M)
      .max(MAX_RACE_DISTANCE_M)
      .nullish(),
    neutralization: neutralizationInputSchema.nullish(),
    speedDecimalCount: z.int().min(3).max(4).default(3),
    prizeCount: z.int().min(1).max(MAX_BIRD_COUNT).nullish(),
    entryCount: z
      .int()
      .min(0)
      .max(MAX_BIRD_COUNT)
      .default(0)
      .describe('Ignored when the race has a basketing list.'),
  })
  .meta({id: 'RaceInput'});

export const statusInputSchema = z.object({status: raceStatusSchema});

export const postponementSchema = z.object({releaseAt: timestampSchema});

export const raceDefaultsQuerySchema = z.object({
  endLat: createQueryNumberSchema(latitudeSchema),
  endLng: createQueryNumberSchema(longitudeSchema),
  releaseDate: z.iso.date(),
  releaseTime: z.iso.time().describe("Wall-clock time in the race's zone."),
  timeZone: timeZoneNameSchema
    .optional()
    .describe('Defaults to the zone of the loft point.'),
});

export const raceDefaultsSchema = z
  .object({
    timeZone: z.string(),
    utcOffset: z
      .string()
      .describe('The offset of timeZone at releaseDate and releaseTime.'),
    neutralization: neutralizationSchema
      .nullable()
      .describe('Null when the loft has no night on releaseDate.'),
  })
  .meta({id: 'RaceDefaults'});

export const timeZoneListQuerySchema = z.object({
  language: languageSchema.default('en'),
});

export const timeZoneSchema = z
  .object({name: z.string(), displayName: z.string()})
  .meta({id: 'TimeZone'});

export type RaceStatus = z.infer<typeof raceStatusSchema>;
export type RaceInput = z.infer<typeof raceInputSchema>;
export type RaceDefaults = z.infer<typeof raceDefaultsSchema>;
export type RaceDefaultsQuery = z.infer<typeof raceDefaultsQuerySchema>;
export type Race = z.infer<typeof raceSchema>;
export type RaceListQuery = z.infer<typeof raceListQuerySchema>;
