import type {Command} from 'commander';
import {z} from 'zod';
import {createNotFoundError} from '../http/problem.js';
import {createTextSchema} from '../http/schemas.js';
import {parseInput} from '../http/validation.js';
import {
  deleteProhibitedTerm,
  insertProhibitedTerm,
  listProhibitedTerms,
} from '../modules/moderation/prohibitedTerms.js';
import type {AdminContext} from './adminContext.js';

const termArgumentsSchema = z.object({term: createTextSchema(1, 100)});

export function registerTermCommands(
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
