import {z} from 'zod';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from '../../http/schemas.js';
import {organizerStatusSchema} from '../organizers/schemas.js';
import {uploadUrlSchema} from '../uploads/schemas.js';

export const userSchema = z
  .object({
    id: z.uuid(),
    authSubject: z.string().describe('The email address in lower case.'),
    displayName: z.string().describe('Empty until the user chooses a name.'),
    avatarUrl: z.string().nullable(),
    loftLat: z.number().nullable(),
    loftLng: z.number().nullable(),
    role: z.enum(['fancier', 'organizer', 'admin']),
    organizerId: z.uuid().nullable(),
    organizerStatus: organizerStatusSchema.nullable(),
    createdAt: timestampSchema,
  })
  .meta({
    id: 'User',
    description: 'Private: sent only to the user that it describes.',
  });

export const userSummarySchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    avatarUrl: z.string().nullable(),
  })
  .meta({id: 'UserSummary'});

export const publicProfileSchema = z
  .object({
    ...userSummarySchema.shape,
    postCount: z.int(),
    likeCount: z.int().describe("The likes that the user's posts have."),
    followerCount: z.int(),
    createdAt: timestampSchema,
  })
  .meta({id: 'PublicProfile'});

export const displayNameSchema = createTextSchema(1, 40);

export const profileUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    avatarUrl: uploadUrlSchema.nullable(),
    loftLat: latitudeSchema.nullable(),
    loftLng: longitudeSchema.nullable(),
  })
  .partial()
  .refine(({loftLat, loftLng}) => typeof loftLat === typeof loftLng, {
    path: ['loftLng'],
    error: 'loftLat and loftLng must be set or cleared together',
  })
  .meta({id: 'ProfileUpdate'});

export type User = z.infer<typeof userSchema>;
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;
export type UserSummary = z.infer<typeof userSummarySchema>;
export type PublicProfile = z.infer<typeof publicProfileSchema>;
