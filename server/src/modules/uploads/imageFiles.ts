import {randomUUID} from 'node:crypto';
import type {ImageStorage} from '../../clients/imageStorage.js';
import type {Database} from '../../database/pool.js';
import {encodeImage} from './imageEncoding.js';
import {insertUpload} from './queries.js';
import type {ImageSize} from './schemas.js';

export function getStoredFileName(fileName: string, size: ImageSize): string {
  return size === 'full' ? fileName : `${size}-${fileName}`;
}

/** Stores `bytes` in every size and returns the upload's relative URL. */
export async function storeImage(
  database: Database,
  imageStorage: ImageStorage,
  userId: string | null,
  bytes: Buffer,
): Promise<string> {
  const fullImage = await encodeImage(bytes, 'full');
  const thumbnail = await encodeImage(fullImage, 'thumbnail');
  const fileName = `${randomUUID()}.jpg`;
  const url = `/uploads/${fileName}`;
  // The row comes first, so that the cleanup job also finds the files of an interrupted write.
  await insertUpload(database, url, userId);
  await imageStorage.writeImage(getStoredFileName(fileName, 'full'), fullImage);
  await imageStorage.writeImage(
    getStoredFileName(fileName, 'thumbnail'),
    thumbnail,
  );
  return url;
}
