import path from 'node:path';
import type pg from 'pg';
import type {ImageStorage} from '../../clients/imageStorage.js';
import type {Database} from '../../database/pool.js';
import {runTransaction} from '../../database/transaction.js';
import {getStoredFileName} from './imageFiles.js';
import {imageSizeSchema} from './schemas.js';

/** The time that a client has between uploading an image and saving the row that refers to it. */
const GRACE_PERIOD = '2 days';
const BATCH_SIZE = 500;

/**
 * Returns an SQL condition that holds for a row of `uploads` that nothing refers to.
 * It is built from the foreign keys in the catalog, so it covers a new table without a change here.
 */
async function createUnusedCondition(database: Database): Promise<string> {
  const {rows} = await database.query<{tableName: string; columnName: string}>(
    `SELECT conrelid::regclass::text AS "tableName", quote_ident(attname) AS "columnName"
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
     WHERE contype = 'f' AND confrelid = 'uploads'::regclass`,
  );
  return rows
    .map(
      ({tableName, columnName}) =>
        `NOT EXISTS (SELECT 1 FROM ${tableName} WHERE ${tableName}.${columnName} = uploads.url)`,
    )
    .join(' AND ');
}

/** Deletes the row and the files of each upload in `urls` that nothing refers to. */
export async function deleteUnusedImages(
  pool: pg.Pool,
  imageStorage: ImageStorage,
  urls: string[],
): Promise<void> {
  const unusedCondition = await createUnusedCondition(pool);
  // The files are deleted before the commit, so a storage failure leaves the rows for the next run.
  await runTransaction(pool, async transaction => {
    // A locked row is being referred to by an open transaction, or deleted by another process.
    const {rows} = await transaction.query<{url: string}>(
      `DELETE FROM uploads WHERE url IN (
         SELECT url FROM uploads WHERE url = ANY ($1) AND ${unusedCondition} FOR UPDATE SKIP LOCKED
       )
       RETURNING url`,
      [urls],
    );
    for (const {url} of rows) {
      for (const size of imageSizeSchema.options) {
        await imageStorage.deleteImage(
          getStoredFileName(path.posix.basename(url), size),
        );
      }
    }
  });
}

/** Deletes every unused upload that is older than the grace period. */
export async function deleteExpiredImages(
  pool: pg.Pool,
  imageStorage: ImageStorage,
): Promise<void> {
  const {rows} = await pool.query<{url: string}>(
    `SELECT url FROM uploads
     WHERE created_at < now() - $1::interval AND ${await createUnusedCondition(pool)}`,
    [GRACE_PERIOD],
  );
  const urls = rows.map(row => row.url);
  for (let index = 0; index < urls.length; index += BATCH_SIZE) {
    await deleteUnusedImages(
      pool,
      imageStorage,
      urls.slice(index, index + BATCH_SIZE),
    );
  }
}
