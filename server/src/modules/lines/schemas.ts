import {z} from 'zod';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../http/schemas.js';

export const savedLineInputSchema = z
  .object({
    name: createTextSchema(1, 60),
    startLat: latitudeSchema,
    startLng: longitudeSchema,
    endLat: latitudeSchema,
    endLng: longitudeSchema,
  })
  .meta({id: 'SavedLineInput'});

export const savedLineSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    ...savedLineInputSchema.shape,
    distanceM: z.int(),
    bearingDeg: z.number(),
    createdAt: timestampSchema,
  })
  .meta({id: 'SavedLine'});

export type SavedLine = z.infer<typeof savedLineSchema>;
