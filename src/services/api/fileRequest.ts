import type {AxiosProgressEvent} from 'axios';
import {getPlatform} from '../../platform/appPlatform';
import type {LocalFile} from '../../platform/files';

const UPLOAD_TIMEOUT_MS = 300_000;

interface FileRequestOptions {
  body: never;
  bodySerializer: () => FormData;
  timeout: number;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

/**
 * Returns the options that send `file` through a generated multipart operation. `onProgress` receives 0 to 1.
 * The generated serializer accepts only a Blob, so it is replaced and never reads `body`.
 */
export async function createFileRequest(
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<FileRequestOptions> {
  const formData = await getPlatform().fileStorage.createFormData(file);
  return {
    body: {} as never,
    bodySerializer: () => formData,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: event => onProgress?.(event.progress ?? 0),
  };
}
