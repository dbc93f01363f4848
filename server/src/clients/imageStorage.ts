import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';

export interface ImageStorage {
  writeImage(fileName: string, bytes: Buffer): Promise<void>;
  readImage(fileName: string): Promise<Buffer | undefined>;
  deleteImage(fileName: string): Promise<void>;
}

export function createImageStorage(directory: string): ImageStorage {
  return {
    async writeImage(fileName, bytes) {
      await mkdir(directory, {recursive: true});
      await writeFile(path.join(directory, fileName), bytes, {flush: true});
    },
    async readImage(fileName) {
      try {
        return await readFile(path.join(directory, fileName));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return undefined;
        }
        throw error;
      }
    },
    deleteImage: fileName => rm(path.join(directory, fileName), {force: true}),
  };
}
