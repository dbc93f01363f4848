import type {Command} from 'commander';
import {runTransaction} from '../database/transaction.js';
import {GUIDES, publishGuides} from '../modules/news/guides/publishGuides.js';
import type {AdminContext} from './adminContext.js';

export function registerGuideCommands(
  program: Command,
  {database, imageStorage, printLine}: AdminContext,
): void {
  program
    .command('guides')
    .description('manage the beginner guides that ship with the server')
    .command('publish')
    .description('publish the guides, or update their text')
    .action(async () => {
      await runTransaction(database, transaction =>
        publishGuides(transaction, imageStorage, new Date()),
      );
      printLine(`${GUIDES.length} guides are published`);
    });
}
