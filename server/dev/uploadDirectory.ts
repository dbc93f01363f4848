import path from 'node:path';

/** Each development database has its own directory of uploads. */
export function getUploadDirectory(databaseName: string): string {
  return path.join(import.meta.dirname, '../.data', databaseName);
}
