import {z} from 'zod';
import {createTextSchema, timestampSchema} from '../../http/schemas.js';

export const NAMED_PIGEON_COUNT = 3;

export const notificationSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum([
      'basketed',
      'postponed',
      'released',
      'cancelled',
      'arrived',
      'final',
    ]),
    raceId: z.uuid(),
    raceName: z.string(),
    releaseAt: timestampSchema.describe(
      'The release time when the notification was created.',
    ),
    utcOffset: z.string(),
    pigeonCount: z.int().describe('0 unless kind is basketed or arrived.'),
    pigeonLabels: z
      .array(z.string())
      .max(NAMED_PIGEON_COUNT)
      .describe('The name, or else the ring, of the first pigeons by rank.'),
    bestRank: z
      .int()
      .nullable()
      .describe('The current rank of the first pigeon.'),
    isRead: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({id: 'InboxNotification'});

export const readMarkerSchema = z.object({
  createdAt: timestampSchema.describe(
    'Notifications up to and including this time become read.',
  ),
});

export const deviceTokenSchema = z.object({token: createTextSchema(1, 512)});

export type Notification = z.infer<typeof notificationSchema>;
