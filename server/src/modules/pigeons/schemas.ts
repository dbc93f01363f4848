import {z} from 'zod';
import {createTextSchema} from '../../http/schemas.js';
import {ringNumberSchema} from '../rings/schemas.js';
import {uploadUrlSchema} from '../uploads/schemas.js';

const pigeonSexSchema = z
  .enum(['cock', 'hen', 'unknown'])
  .meta({id: 'PigeonSex'});

export const pigeonSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid(),
    ringNumber: z.string(),
    name: z.string().nullable(),
    sex: pigeonSexSchema,
    color: z.string().nullable(),
    photoUrl: z.string().nullable(),
  })
  .meta({id: 'Pigeon'});

export const pigeonInputSchema = z
  .object({
    ringNumber: ringNumberSchema,
    name: createTextSchema(0, 40).nullish(),
    sex: pigeonSexSchema.default('unknown'),
    color: createTextSchema(0, 40).nullish(),
    photoUrl: uploadUrlSchema.nullish(),
  })
  .meta({id: 'PigeonInput'});

export type Pigeon = z.infer<typeof pigeonSchema>;
export type PigeonInput = z.infer<typeof pigeonInputSchema>;
