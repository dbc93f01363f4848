import {createAdminOutput} from '../../src/admin/output.js';
import {createAdminProgram} from '../../src/admin/program.js';
import type {TestServer} from './testServer.js';

/** Runs an admin command in this process and returns what it printed. Rejects when the command refuses. */
export async function runAdmin(
  server: Pick<TestServer, 'context'>,
  ...commandArguments: string[]
) {
  const lines: string[] = [];
  await createAdminProgram({
    database: server.context.database,
    imageStorage: server.context.imageStorage,
    ...createAdminOutput(line => lines.push(line)),
  }).parseAsync(commandArguments, {from: 'user'});
  return lines.join('\n');
}
