import {t} from 'i18next';
import {getPlatform} from '../platform/appPlatform';
import type {Photo} from './photos';

const MAX_PHOTO_SIZE_BYTES = 10 * 1024 * 1024;

interface PhotoSelection {
  /** Can exceed `maxCount`, because some pickers ignore the limit. */
  photos: Photo[];
  /** A translated sentence, when the picker failed or a photo was left out. */
  errorMessage?: string;
}

export async function pickPhotos(maxCount: number): Promise<PhotoSelection> {
  try {
    const files = await getPlatform().imagePicker.pickImages(maxCount);
    const acceptedFiles = files.filter(
      ({sizeBytes = 0}) => sizeBytes <= MAX_PHOTO_SIZE_BYTES,
    );
    return {
      photos: acceptedFiles.map(({uri}) => ({kind: 'picked', uri})),
      errorMessage:
        acceptedFiles.length < files.length ? t('photo.tooLarge') : undefined,
    };
  } catch {
    return {photos: [], errorMessage: t('photo.pickerFailed')};
  }
}
