import type {Command} from 'commander';
import {createNotFoundError} from '../http/problem.js';
import {parseInput} from '../http/validation.js';
import {
  listOpenReports,
  resolveReports,
} from '../modules/moderation/reports.js';
import {reportTargetSchema} from '../modules/moderation/schemas.js';
import type {AdminContext} from './adminContext.js';

export function registerReportCommands(
  program: Command,
  {database, printLine, printRecords}: AdminContext,
): void {
  const reports = program
    .command('reports')
    .description("review users' reports");

  reports
    .command('list')
    .description('list the targets of open reports, most reported first')
    .action(async () => {
      const groups = await listOpenReports(database);
      printRecords(
        groups.map(group => ({
          ...group,
          reportedTexts: group.reportedTexts.join(' | '),
          photoUrls: group.photoUrls.join(' '),
          reasons: group.reasons.join(', '),
        })),
      );
    });

  reports
    .command('dismiss <targetType> <targetId>')
    .description('close the reports of a post, comment or user without action')
    .action(async (targetType: string, targetId: string) => {
      const target = parseInput(reportTargetSchema, {targetType, targetId});
      if ((await resolveReports(database, target)) === 0) {
        throw createNotFoundError(`open report of ${targetType}`, targetId);
      }
      printLine(`Dismissed the reports of ${targetType} ${targetId}`);
    });
}
