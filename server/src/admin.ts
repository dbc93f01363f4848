import {runAdminProgram} from './admin/program.js';
import {environmentSchema, readEnvironment} from './environment.js';

const environment = readEnvironment(
  environmentSchema.pick({DATABASE_URL: true, UPLOAD_DIRECTORY: true}),
);

await runAdminProgram(environment.DATABASE_URL, environment.UPLOAD_DIRECTORY);
