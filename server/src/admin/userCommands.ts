import type {Command} from 'commander';
import {z} from 'zod';
import {parseInput} from '../http/validation.js';
import {
  reinstateUser,
  removeUserContent,
  resetProfile,
  resolveUserId,
  suspendUser,
} from '../modules/moderation/enforcement.js';
import {deleteAccount} from '../modules/users/accountDeletion.js';
import {displayNameSchema} from '../modules/users/schemas.js';
import type {AdminContext} from './adminContext.js';

const nameOptionsSchema = z.object({name: displayNameSchema});

export function registerUserCommands(
  program: Command,
  {database, imageStorage, printLine}: AdminContext,
): void {
  const users = program
    .command('users')
    .description('moderate accounts; <user> is an id or an email address');

  users
    .command('suspend <user>')
    .description(
      'stop a user from writing, and close the reports of their profile',
    )
    .option('--remove-content', 'also delete all their posts and comments')
    .action(async (user: string, options: {removeContent?: boolean}) => {
      const userId = await resolveUserId(database, user);
      await suspendUser(database, userId);
      printLine(`Suspended ${user}`);
      if (options.removeContent) {
        const {postCount, commentCount} = await removeUserContent(
          database,
          imageStorage,
          userId,
        );
        printLine(`Removed posts: ${postCount}, comments: ${commentCount}`);
      }
    });

  users
    .command('reinstate <user>')
    .description('end a suspension')
    .action(async (user: string) => {
      await reinstateUser(database, await resolveUserId(database, user));
      printLine(`Reinstated ${user}`);
    });

  users
    .command('reset-profile <user>')
    .description(
      'replace the display name, delete the avatar and close the reports of the profile',
    )
    .requiredOption('--name <text>', 'the new display name')
    .action(async (user: string, options: unknown) => {
      const {name} = parseInput(nameOptionsSchema, options);
      const userId = await resolveUserId(database, user);
      await resetProfile(database, imageStorage, userId, name);
      printLine(`Reset the profile of ${user}`);
    });

  users
    .command('delete <user>')
    .description(
      "delete an account with its data and photos, at its owner's request",
    )
    .requiredOption('--permanently', 'confirm that this cannot be undone')
    .action(async (user: string) => {
      const userId = await resolveUserId(database, user);
      await deleteAccount(database, imageStorage, userId);
      printLine(`Deleted ${user}`);
    });
}
