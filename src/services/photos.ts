import {v4 as createUuid} from 'uuid';
import {getPlatform} from '../platform/appPlatform';
import {createFileRequest} from './api/fileRequest';
import {uploadImage} from './api/generated';

export type PhotoSize = 'full' | 'thumbnail';

export type Photo =
  /** In the picker's temporary storage. */
  | {kind: 'picked'; uri: string}
  /** In durable storage. `url` is set once the file has been uploaded. */
  | {kind: 'stored'; fileName: string; url?: string}
  | {kind: 'uploaded'; url: string};

export function createUploadedPhoto(
  url: string | null | undefined,
): Photo | null {
  return url ? {kind: 'uploaded', url} : null;
}

/** Returns the URI that displays `photo`; a string is an upload's relative URL. */
export function getPhotoUri(photo: Photo | string, size: PhotoSize): string {
  const {apiUrl, fileStorage} = getPlatform();
  if (typeof photo === 'string') {
    return `${apiUrl}${photo}?size=${size}`;
  }
  switch (photo.kind) {
    case 'picked':
      return photo.uri;
    case 'stored':
      return fileStorage.getFileUri(photo.fileName);
    case 'uploaded':
      return getPhotoUri(photo.url, size);
  }
}

/** Copies a picked photo to durable storage and returns any other photo unchanged. */
export async function storePhoto(photo: Photo): Promise<Photo> {
  if (photo.kind !== 'picked') {
    return photo;
  }
  const fileName = `${createUuid()}.jpg`;
  await getPlatform().fileStorage.copyFile(photo.uri, fileName);
  return {kind: 'stored', fileName};
}

export function listStoredFileNames(photos: Photo[]): string[] {
  return photos.flatMap(photo =>
    photo.kind === 'stored' ? [photo.fileName] : [],
  );
}

/** Deletes the stored files of `photos`, except those that `usedPhotos` also has. */
export async function deleteUnusedPhotos(
  photos: Photo[],
  usedPhotos: Photo[],
): Promise<void> {
  const usedFileNames = listStoredFileNames(usedPhotos);
  await Promise.all(
    listStoredFileNames(photos)
      .filter(fileName => !usedFileNames.includes(fileName))
      .map(fileName => getPlatform().fileStorage.deleteFile(fileName)),
  );
}

/** Returns the photo's relative URL, after uploading it if it has none. */
export async function uploadPhoto(
  photo: Photo,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  if (photo.kind !== 'picked' && photo.url) {
    return photo.url;
  }
  // The server detects the type from the bytes and ignores this name and type.
  const file = {
    uri: getPhotoUri(photo, 'full'),
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
  };
  const {data} = await uploadImage(await createFileRequest(file, onProgress));
  return data.url;
}
