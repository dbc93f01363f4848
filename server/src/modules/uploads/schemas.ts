import {z} from 'zod';

export const uploadUrlSchema = z
  .string()
  .regex(/^\/uploads\/[\da-f-]{36}\.jpg$/);
export const uploadParamsSchema = z.object({
  fileName: z.string().regex(/^[\da-f-]{36}\.jpg$/),
});
export const imageSizeSchema = z.enum(['full', 'thumbnail']);

export type ImageSize = z.infer<typeof imageSizeSchema>;
