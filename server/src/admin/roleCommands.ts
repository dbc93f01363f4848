import type {Command} from 'commander';
import type {AdminContext} from './adminContext.js';
import {changeRole, listAdmins} from './roleQueries.js';

export function registerRoleCommands(
  program: Command,
  {database, printLine, printRecords}: AdminContext,
): void {
  const admins = program
    .command('admins')
    .description(
      'manage the admin role, which can delete any post or comment in the app',
    );

  admins
    .command('list')
    .description('list the users with the admin role')
    .action(async () => {
      printRecords(await listAdmins(database));
    });

  admins
    .command('grant <email>')
    .description('give a fancier the admin role')
    .action(async (email: string) => {
      await changeRole(database, email, {
        expectedRole: 'fancier',
        newRole: 'admin',
      });
      printLine(`${email} now has the admin role`);
    });

  admins
    .command('revoke <email>')
    .description('make an administrator a fancier again')
    .action(async (email: string) => {
      await changeRole(database, email, {
        expectedRole: 'admin',
        newRole: 'fancier',
      });
      printLine(`${email} now has the fancier role`);
    });
}
