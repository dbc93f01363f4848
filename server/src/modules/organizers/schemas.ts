import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../../http/pagination.js';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.js';
import {uploadUrlSchema} from '../uploads/schemas.js';
import {normalizeProvince} from './provinces.js';

const organizerTypeSchema = z
  .enum(['oneLoft', 'association', 'club'])
  .meta({id: 'OrganizerType'});

export const organizerStatusSchema = z
  .enum(['pending', 'approved', 'rejected', 'suspended'])
  .meta({id: 'OrganizerStatus'});

const provinceSchema = createTextSchema(1, 60).overwrite(normalizeProvince);

export const organizerSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    type: organizerTypeSchema,
    province: z
      .string()
      .describe(
        "The English name of one of China's provinces, or another region as typed.",
      ),
    city: z.string(),
    addressText: z.string(),
    lat: z.number(),
    lng: z.number(),
    intro: z.string(),
    logoUrl: z.string().nullable(),
    ownerUserId: z.uuid().nullable(),
    followerCount: z.int(),
    isFollowed: z
      .boolean()
      .describe('Whether followerCount includes the caller.'),
    status: organizerStatusSchema,
  })
  .meta({id: 'Organizer'});

export const ownOrganizerSchema = organizerSchema
  .extend({
    statusReason: z
      .string()
      .nullable()
      .describe('Why an administrator rejected or suspended the organizer.'),
  })
  .meta({id: 'OwnOrganizer'});

export const organizerInputSchema = z
  .object({
    name: createTextSchema(1, 80),
    type: organizerTypeSchema,
    province: provinceSchema,
    city: createTextSchema(1, 60),
    addressText: createTextSchema(1, 200),
    lat: latitudeSchema,
    lng: longitudeSchema,
    intro: createTextSchema(0, 1000).optional(),
    logoUrl: uploadUrlSchema.nullish(),
  })
  .meta({id: 'OrganizerInput'});

export const directoryQuerySchema = pageQuerySchema.extend({
  type: organizerTypeSchema.optional(),
  province: z
    // Express parses a parameter that appears once as a string.
    .preprocess(value => [value].flat(), z.array(provinceSchema).max(100))
    .optional()
    .describe('Repeat the parameter to select several provinces.'),
  search: createTextSchema(0, 80)
    .optional()
    .describe('Each word must be part of the name, city or province.'),
});

export const directoryPageSchema = createPageSchema(organizerSchema).extend({
  totalCount: z.int().describe('The number of matches on all pages.'),
});

export const provinceCountSchema = z
  .object({province: z.string(), organizerCount: z.int()})
  .meta({id: 'ProvinceCount'});

export type Organizer = z.infer<typeof organizerSchema>;
export type OwnOrganizer = z.infer<typeof ownOrganizerSchema>;
export type OrganizerStatus = z.infer<typeof organizerStatusSchema>;
export type OrganizerInput = z.infer<typeof organizerInputSchema>;
export type DirectoryQuery = z.infer<typeof directoryQuerySchema>;
export type DirectoryPage = z.infer<typeof directoryPageSchema>;
export type ProvinceCount = z.infer<typeof provinceCountSchema>;
