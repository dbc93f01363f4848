import {runAdminProgram} from '../src/admin/program.js';
import {DEVELOPMENT_DATABASE_URL, getDatabaseName} from './database.js';
import {getUploadDirectory} from './uploadDirectory.js';

await runAdminProgram(
  DEVELOPMENT_DATABASE_URL,
  getUploadDirectory(getDatabaseName(DEVELOPMENT_DATABASE_URL)),
);
