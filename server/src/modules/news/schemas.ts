import {z} from 'zod';
import {pageQuerySchema} from '../../http/pagination.js';
import {
  createTextSchema,
  languageSchema,
  timestampSchema,
} from '../../http/schemas.js';
import {uploadUrlSchema} from '../uploads/schemas.js';

export const MAX_NEWS_IMAGE_COUNT = 9;

const newsKindSchema = z
  .enum(['organizer', 'platform', 'guide'])
  .meta({id: 'NewsKind'});

export const newsSummarySchema = z
  .object({
    id: z.uuid(),
    kind: newsKindSchema,
    organizerId: z.uuid().nullable(),
    organizerName: z.string().nullable(),
    organizerLogoUrl: z.string().nullable(),
    title: z.string(),
    coverUrl: z.string().nullable(),
    publishedAt: timestampSchema,
  })
  .meta({id: 'NewsSummary'});

export const newsItemSchema = newsSummarySchema
  .extend({
    body: z
      .string()
      .describe(
        'Plain text, one block a line. "# " starts a heading, "- " or "1. " a list item, and "> " a callout.',
      ),
    imageUrls: z.array(z.string()),
  })
  .meta({id: 'NewsItem'});

export const newsTextSchema = z.object({
  title: createTextSchema(1, 120).overwrite(title =>
    title.replace(/\s+/g, ' '),
  ),
  body: createTextSchema(1, 20_000),
});

export const newsInputSchema = newsTextSchema
  .extend({
    coverUrl: uploadUrlSchema.nullish(),
    imageUrls: z.array(uploadUrlSchema).max(MAX_NEWS_IMAGE_COUNT).default([]),
  })
  .meta({id: 'NewsInput'});

export const newsLanguageQuerySchema = z.object({
  language: languageSchema
    .optional()
    .describe('Selects the translation, where one exists.'),
});

export const newsListQuerySchema = pageQuerySchema.extend({
  ...newsLanguageQuerySchema.shape,
  kind: newsKindSchema.optional(),
  organizerId: z.uuid().optional(),
});

export type NewsSummary = z.infer<typeof newsSummarySchema>;
export type NewsItem = z.infer<typeof newsItemSchema>;
export type NewsText = z.infer<typeof newsTextSchema>;
export type NewsInput = z.infer<typeof newsInputSchema>;
export type NewsListQuery = z.infer<typeof newsListQuerySchema>;
