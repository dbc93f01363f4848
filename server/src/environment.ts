import {z} from 'zod';

const requiredTextSchema = z
  .string({error: 'is required'})
  .min(1, 'is required');

export const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
  DATABASE_URL: requiredTextSchema.regex(
    /^postgres(ql)?:\/\//,
    'must be a postgres:// URL',
  ),
  SMTP_URL: requiredTextSchema.regex(
    /^smtps?:\/\//,
    'must be an smtp:// or smtps:// URL',
  ),
  MAIL_FROM: requiredTextSchema,
  CODE_SECRET: requiredTextSchema.min(32, 'must have at least 32 characters'),
  UPLOAD_DIRECTORY: requiredTextSchema,
  OSRM_URL: requiredTextSchema.regex(
    /^https?:\/\//,
    'must be an http:// or https:// URL',
  ),
  FORECAST_URL: z.url('must be a URL').optional(),
  OPERATOR_CONTACT: requiredTextSchema.check(
    z.email('must be an email address'),
  ),
  TRUSTED_PROXY_COUNT: requiredTextSchema
    .regex(/^\d$/, 'must be an integer from 0 to 9')
    .transform(Number),
});

/** Returns the parsed variables, or prints the name of each invalid one and exits. */
export function readEnvironment<Schema extends z.ZodType>(
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(process.env);
  if (result.success) {
    return result.data;
  }
  for (const issue of result.error.issues) {
    console.error(`${issue.path.join('.')}: ${issue.message}`);
  }
  process.exit(1);
}
