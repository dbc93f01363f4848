import {z} from 'zod';
import {timestampSchema} from '../../http/schemas.js';

export const followTargetSchema = z.object({
  targetType: z.enum(['race', 'organizer', 'user']),
  targetId: z.uuid().toLowerCase(),
});

export const followSchema = followTargetSchema
  .extend({id: z.uuid(), userId: z.uuid(), createdAt: timestampSchema})
  .meta({id: 'Follow'});

export type FollowTarget = z.infer<typeof followTargetSchema>;
export type Follow = z.infer<typeof followSchema>;
