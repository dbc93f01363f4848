import {readFile} from 'node:fs/promises';
import {storeImage} from '../../src/modules/uploads/imageFiles.js';
import type {SeedContext} from './seedStep.js';

export type SampleImageName =
  | 'blue-pigeon'
  | 'flock'
  | 'loft'
  | 'portrait'
  | 'race-center'
  | 'red-pigeon'
  | 'release'
  | 'trophy';

/** Stores a sample image as an upload by `userId` and returns its URL. */
export async function seedImage(
  {database, imageStorage}: SeedContext,
  userId: string | null,
  imageName: SampleImageName,
): Promise<string> {
  const bytes = await readFile(
    new URL(`images/${imageName}.jpg`, import.meta.url),
  );
  return storeImage(database, imageStorage, userId, bytes);
}
