import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {tmpdir} from 'node:os';
import {createInterface} from 'node:readline';
import supertest from 'supertest';
import {onTestFinished} from 'vitest';

const PRODUCTION_ENVIRONMENT = {
  PORT: '0',
  // No test of the process uses these three services; the loopback addresses keep it off the real ones.
  FORECAST_URL: 'http://127.0.0.1:1',
  SMTP_URL: 'smtp://127.0.0.1:1',
  OSRM_URL: 'http://127.0.0.1:1',
  MAIL_FROM: 'codes@example.com',
  CODE_SECRET: 's'.repeat(32),
  UPLOAD_DIRECTORY: tmpdir(),
  OPERATOR_CONTACT: 'operator@example.com',
  TRUSTED_PROXY_COUNT: '0',
};

/** Spawns the production entry point and kills it after the current test. */
export function spawnServerProcess(
  environment: Record<string, string | undefined>,
) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: {...PRODUCTION_ENVIRONMENT, ...environment},
  });
  onTestFinished(() => {
    child.kill('SIGKILL');
  });
  return child;
}

export async function startServerProcess(databaseUrl: string) {
  const child = spawnServerProcess({DATABASE_URL: databaseUrl});
  const logLines: string[] = [];
  const reader = createInterface({input: child.stdout}).on('line', line =>
    logLines.push(line),
  );
  const [firstLine] = await once(reader, 'line');
  const url = `http://127.0.0.1:${JSON.parse(firstLine).port}`;
  return {child, url, logLines, api: supertest(url)};
}
