import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.js';
import {
  createTextSchema,
  idParamsSchema,
  timestampSchema,
} from '../../http/schemas.js';
import {uploadUrlSchema} from '../uploads/schemas.js';
import {userSummarySchema} from '../users/schemas.js';

const MAX_PHOTO_COUNT = 9;

const taggedPigeonSchema = z
  .object({id: z.uuid(), ringNumber: z.string(), name: z.string().nullable()})
  .meta({id: 'TaggedPigeon'});

const postOrganizerSchema = z
  .object({id: z.uuid(), name: z.string(), logoUrl: z.string().nullable()})
  .meta({id: 'PostOrganizer'});

export const postSchema = z
  .object({
    id: z.uuid(),
    authorUserId: z.uuid(),
    author: userSummarySchema,
    organizerId: z.uuid().nullable(),
    organizer: postOrganizerSchema.nullable(),
    text: z.string(),
    photoUrls: z.array(z.string()),
    pigeonId: z.uuid().nullable(),
    pigeon: taggedPigeonSchema.nullable(),
    likeCount: z.int(),
    commentCount: z.int(),
    isLiked: z.boolean().describe('Whether the caller likes the post.'),
    createdAt: timestampSchema,
  })
  .meta({id: 'Post'});

export const postInputSchema = z
  .object({
    text: createTextSchema(0, 1000).default(''),
    photoUrls: z.array(uploadUrlSchema).max(MAX_PHOTO_COUNT).default([]),
    pigeonId: z.uuid().nullish().describe("One of the caller's pigeons."),
    organizerId: z
      .uuid()
      .toLowerCase()
      .nullish()
      .describe("The caller's approved organizer, to post in its name."),
  })
  .refine(({text, photoUrls}) => text !== '' || photoUrls.length > 0, {
    path: ['text'],
    error: 'text must not be empty when photoUrls is empty',
    params: {code: 'emptyPost'},
  })
  .meta({id: 'PostInput'});

export const postQuerySchema = pageQuerySchema
  .extend({
    feed: z.enum(['all', 'following']).default('all'),
    organizerId: z.uuid().optional(),
    authorUserId: z
      .uuid()
      .optional()
      .describe("Selects the posts in the user's own name."),
  })
  .refine(
    ({feed, organizerId, authorUserId}) =>
      [feed === 'following', organizerId, authorUserId].filter(Boolean)
        .length <= 1,
    {
      path: ['feed'],
      error:
        'feed=following, organizerId and authorUserId are mutually exclusive',
    },
  );

export const commentSchema = z
  .object({
    id: z.uuid(),
    postId: z.uuid(),
    authorUserId: z.uuid(),
    author: userSummarySchema,
    text: z.string(),
    createdAt: timestampSchema,
  })
  .meta({id: 'Comment'});

export const commentInputSchema = z
  .object({text: createTextSchema(1, 500)})
  .meta({id: 'CommentInput'});

export const commentParamsSchema = idParamsSchema.extend({
  commentId: z.uuid().toLowerCase(),
});

export const commentCountSchema = z.object({
  commentCount: z.int().describe("The post's count after the change."),
});

export type Post = z.infer<typeof postSchema>;
export type PostInput = z.infer<typeof postInputSchema>;
export type PostQuery = z.infer<typeof postQuerySchema>;
export type Comment = z.infer<typeof commentSchema>;
