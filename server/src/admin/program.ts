import {Command} from 'commander';
import {createImageStorage} from '../clients/imageStorage.js';
import {isConnectionError} from '../database/errors.js';
import {createPool} from '../database/pool.js';
import {createLogger} from '../logger.js';
import type {AdminContext} from './adminContext.js';
import {registerGuideCommands} from './guideCommands.js';
import {registerNewsCommands} from './newsCommands.js';
import {registerOrganizerCommands} from './organizerCommands.js';
import {createAdminOutput, escapeControlCharacters} from './output.js';
import {registerRemovalCommands} from './removalCommands.js';
import {registerReportCommands} from './reportCommands.js';
import {registerRoleCommands} from './roleCommands.js';
import {registerTermCommands} from './termCommands.js';
import {registerUserCommands} from './userCommands.js';

export function createAdminProgram(context: AdminContext): Command {
  const program = new Command('admin')
    .description('Administer a Loftline server.')
    .showHelpAfterError();
  registerOrganizerCommands(program, context);
  registerNewsCommands(program, context);
  registerGuideCommands(program, context);
  registerRoleCommands(program, context);
  registerReportCommands(program, context);
  registerRemovalCommands(program, context);
  registerTermCommands(program, context);
  registerUserCommands(program, context);
  return program;
}

function describeFailure(error: unknown): string {
  if (isConnectionError(error)) {
    return 'cannot connect to the PostgreSQL server at DATABASE_URL';
  }
  return error instanceof Error ? error.message : String(error);
}

/** Runs the command in `process.argv`. A failure prints one line to standard error and sets exit code 1. */
export async function runAdminProgram(
  databaseUrl: string,
  uploadDirectory: string,
): Promise<void> {
  const database = createPool(databaseUrl, createLogger('silent'));
  try {
    await createAdminProgram({
      database,
      imageStorage: createImageStorage(uploadDirectory),
      ...createAdminOutput(line => console.log(line)),
    }).parseAsync();
  } catch (error) {
    console.error(`error: ${escapeControlCharacters(describeFailure(error))}`);
    process.exitCode = 1;
  } finally {
    await database.end();
  }
}
