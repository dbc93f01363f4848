import {z} from 'zod';
import {problemSchema} from '../../http/problem.js';
import {createQueryNumberSchema, timestampSchema} from '../../http/schemas.js';

const importColumnSchema = z
  .enum([
    'rank',
    'ring',
    'owner',
    'arrival',
    'arrivalDate',
    'distance',
    'speed',
  ])
  .meta({id: 'ImportColumn'});

const importEncodingSchema = z
  .enum(['utf-8', 'gb18030', 'big5', 'windows-1252', 'windows-1250', 'utf-16'])
  .meta({id: 'ImportEncoding'});

export const importQuerySchema = z.object({
  encoding: importEncodingSchema.default('utf-8'),
  mode: z
    .enum(['merge', 'replace'])
    .default('merge')
    .describe('replace also removes stored rows that the file lacks.'),
  dryRun: z
    .enum(['true', 'false'])
    .default('false')
    .transform(text => text === 'true'),
  expectedVersion: createQueryNumberSchema(z.int().min(0))
    .optional()
    .describe(
      "The preview's resultsVersion. The import is refused when the race has another.",
    ),
});

const issueSchema = z.object({
  lineNumber: z.int().describe('The row number that a spreadsheet shows.'),
  column: importColumnSchema.nullable(),
  value: z.string(),
  relatedValue: z
    .string()
    .optional()
    .describe('Depends on code; see docs/import-format.md.'),
});

const importErrorSchema = issueSchema
  .extend({
    code: z.enum([
      'missingColumn',
      'duplicateColumn',
      'unsupportedSpeedUnit',
      'unsupportedDistanceUnit',
      'unbalancedQuote',
      'extraCells',
      'missingValue',
      'invalidRank',
      'invalidRingNumber',
      'roundedRingNumber',
      'duplicateRing',
      'ownerTooLong',
      'invalidArrival',
      'ambiguousArrival',
      'arrivalBeforeRelease',
      'arrivalOutOfRange',
      'dateRequired',
      'invalidDistance',
      'invalidSpeed',
    ]),
  })
  .meta({id: 'ImportError'});

const importWarningSchema = issueSchema
  .extend({
    code: z.enum([
      'otherSheetsIgnored',
      'footerIgnored',
      'secondsMissing',
      'distanceMissing',
      'notBasketed',
      'speedMismatch',
      'speedTooHigh',
      'fasterThanBetterRank',
    ]),
  })
  .meta({id: 'ImportWarning'});

const importRowSchema = z
  .object({
    ringNumber: z.string(),
    ownerName: z.string(),
    result: z
      .object({
        rank: z.int().nullable().describe('Null for a provisional rank.'),
        arrivalAt: timestampSchema,
        distanceM: z.number().nullable(),
        speedMpm: z.number(),
      })
      .optional()
      .describe('Absent in a basketing list.'),
  })
  .meta({id: 'ImportRow'});

export const importReportSchema = z
  .object({
    rowCount: z.int(),
    addedCount: z.int(),
    changedCount: z.int(),
    absentCount: z
      .int()
      .describe('Stored rows that the file lacks; mode=replace removes them.'),
    laterDayArrivalCount: z.int().describe('Arrivals after the release day.'),
    previewRows: z
      .array(importRowSchema)
      .describe('The first rows, as understood.'),
    absentRows: z.array(importRowSchema).describe('The first absent rows.'),
    warningCount: z.int(),
    warnings: z
      .array(importWarningSchema)
      .describe('The first warnings, in line order.'),
    resultsVersion: z.int(),
  })
  .meta({id: 'ImportReport'});

export const importProblemSchema = problemSchema
  .extend({
    errors: z
      .array(importErrorSchema)
      .optional()
      .describe('The first errors, in line order.'),
    errorCount: z.int().optional(),
    invalidLineCount: z.int().optional(),
    rowCount: z
      .int()
      .optional()
      .describe('Absent when the rows could not be read.'),
  })
  .meta({id: 'ImportProblem'});

export type ImportColumn = z.infer<typeof importColumnSchema>;
export type ImportEncoding = z.infer<typeof importEncodingSchema>;
export type ImportQuery = z.infer<typeof importQuerySchema>;
export type ImportError = z.infer<typeof importErrorSchema>;
export type ImportWarning = z.infer<typeof importWarningSchema>;
export type ImportRow = z.infer<typeof importRowSchema>;
export type ImportReport = z.infer<typeof importReportSchema>;
