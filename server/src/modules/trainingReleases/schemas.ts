import {z} from 'zod';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../http/schemas.js';

export const trainingReleaseSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    releaseLat: z.number(),
    releaseLng: z.number(),
    loftLat: z.number(),
    loftLng: z.number(),
    releasedAt: timestampSchema,
    birdCount: z.int(),
    firstArrivalAt: timestampSchema.nullable(),
    distanceM: z.int(),
    speedMpm: z.number().nullable(),
    note: z.string().nullable(),
  })
  .meta({id: 'TrainingRelease'});

export const trainingReleaseInputSchema = z
  .object({
    releaseLat: latitudeSchema,
    releaseLng: longitudeSchema,
    loftLat: latitudeSchema
      .optional()
      .describe(
        "Defaults to the release's stored loft, or to the profile's for a new release.",
      ),
    loftLng: longitudeSchema.optional(),
    releasedAt: timestampSchema,
    birdCount: z.int().min(1).max(500),
    firstArrivalAt: timestampSchema.nullish(),
    note: createTextSchema(0, 200).nullish(),
  })
  .refine(
    input => (input.loftLat === undefined) === (input.loftLng === undefined),
    {
      path: ['loftLng'],
      error: 'loftLat and loftLng must be given together',
    },
  )
  .meta({id: 'TrainingReleaseInput'});

export type TrainingRelease = z.infer<typeof trainingReleaseSchema>;
export type TrainingReleaseInput = z.infer<typeof trainingReleaseInputSchema>;
