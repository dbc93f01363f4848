import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {TEMPORARY_DATABASE_URL} from './addresses';
import {createNewUserSession, type TestSession} from './api';

/** Runs the admin command line against the test server's database and returns what it printed. */
export async function runAdmin(...commandArguments: string[]) {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'dev/admin.ts', ...commandArguments],
    {
      cwd: 'server',
      env: {...process.env, DATABASE_URL: TEMPORARY_DATABASE_URL},
    },
  );
  return stdout;
}

async function reloadSessionUser(session: TestSession): Promise<TestSession> {
  const response = await session.api.get('/me');
  return {...session, user: await response.json()};
}

/** Approves the user's application and returns their session with the organizer role. */
export async function approveApplication(session: TestSession) {
  const {user} = await reloadSessionUser(session);
  await runAdmin('organizers', 'approve', user.organizerId);
  return reloadSessionUser(session);
}

/** Creates an account with a pending application for a club called `name`. */
export async function createApplicantSession(name: string) {
  const session = await createNewUserSession();
  await session.api.put('/me/organizer-application', {
    data: {
      name,
      type: 'club',
      province: 'Hebei',
      city: 'Cangzhou',
      addressText: '8 Yunhe Road',
      lat: 38.3,
      lng: 116.84,
    },
  });
  return reloadSessionUser(session);
}
