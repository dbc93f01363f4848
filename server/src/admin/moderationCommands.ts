import type {Command} from 'commander';
import {z} from 'zod';
import {createNotFoundError} from '../http/problem.js';
import {createTextSchema, idParamsSchema} from '../http/schemas.js';
import {parseInput} from '../http/validation.js';
import {removeComment, removePost} from '../modules/moderation/enforcement.js';
import {
  deleteProhibitedTerm,
  insertProhibitedTerm,
  listProhibitedTerms,
} from '../modules/moderation/prohibitedTerms.js';
import {
  listOpenReports,
  resolveReports,
} from '../modules/moderation/reports.js';
import {reportTargetSchema} from '../modules/moderation/schemas.js';
import type {AdminContext} from './adminContext.js';

const termArgumentsSchema = z.object({term: createTextSchema(1, 100)});

function registerReportCommands(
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

function registerRemovalCommands(
  program: Command,
  {database, imageStorage, printLine}: AdminContext,
): void {
  program
    .command('posts')
    .description('moderate posts')
    .command('remove <id>')
    .description(
      'delete a post with its photos and comments, and close its reports',
    )
    .action(async (id: string) => {
      await removePost(
        database,
        imageStorage,
        parseInput(idParamsSchema, {id}).id,
      );
      printLine(`Removed post ${id}`);
    });

  program
    .command('comments')
    .description('moderate comments')
    .command('remove <id>')
    .description('delete a comment and close its reports')
    .action(async (id: string) => {
      await removeComment(database, parseInput(idParamsSchema, {id}).id);
      printLine(`Removed comment ${id}`);
    });
}

function registerTermCommands(
  program: Command,
  {database, printLine}: AdminContext,
): void {
  const terms = program
    .command('terms')
    .description(
      'manage the terms that posts, comments and display names must not contain',
    );

  terms
    .command('list')
    .description('list the prohibited terms')
    .action(async () => {
      for (const term of await listProhibitedTerms(database)) {
        printLine(term);
      }
    });

  terms
    .command('add <term>')
    .description(
      'refuse new text that contains the term, also inside a longer word',
    )
    .action(async (text: string) => {
      const {term} = parseInput(termArgumentsSchema, {term: text});
      await insertProhibitedTerm(database, term);
      printLine(`Prohibited ${term}`);
    });

  terms
    .command('remove <term>')
    .description('permit the term again')
    .action(async (term: string) => {
      if (!(await deleteProhibitedTerm(database, term))) {
        throw createNotFoundError('prohibited term', term);
      }
      printLine(`Permitted ${term}`);
    });
}

export function registerModerationCommands(
  program: Command,
  context: AdminContext,
): void {
  registerReportCommands(program, context);
  registerRemovalCommands(program, context);
  registerTermCommands(program, context);
}
