import type {Command} from 'commander';
import {removeComment, removePost} from '../modules/moderation/enforcement.js';
import type {AdminContext} from './adminContext.js';
import {parseId} from './parseId.js';

export function registerRemovalCommands(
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
      await removePost(database, imageStorage, parseId(id));
      printLine(`Removed post ${id}`);
    });

  program
    .command('comments')
    .description('moderate comments')
    .command('remove <id>')
    .description('delete a comment and close its reports')
    .action(async (id: string) => {
      await removeComment(database, parseId(id));
      printLine(`Removed comment ${id}`);
    });
}
