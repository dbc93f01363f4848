import {z} from 'zod';

export const reportTargetSchema = z.object({
  targetType: z.enum(['post', 'comment', 'user']),
  targetId: z.uuid().toLowerCase(),
});

export const reportReasonSchema = z
  .enum(['spam', 'harassment', 'cruelty', 'explicit', 'privacy', 'other'])
  .meta({id: 'ReportReason'});

export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportReason = z.infer<typeof reportReasonSchema>;
