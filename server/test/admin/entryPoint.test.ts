import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {expect, it} from 'vitest';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

function spawnAdmin(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/admin.ts', ...commandArguments],
    {
      env: {
        DATABASE_URL: server.databaseUrl,
        UPLOAD_DIRECTORY: server.uploadDirectory,
      },
    },
  );
}

it('prints the result of a command and exits', async () => {
  const {stdout} = await spawnAdmin('organizers', 'list');

  expect(stdout).toBe('0 listed\n');
});

it('reports a refusal in one line with exit code 1', async () => {
  await expect(spawnAdmin('organizers', 'approve', '42')).rejects.toMatchObject(
    {
      code: 1,
      stderr: 'error: id: Invalid UUID\n',
    },
  );
});
