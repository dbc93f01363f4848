import {useState, type ReactNode} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Banner} from '../../../components/feedback/Banner';
import {PhotoTiles} from '../../../components/forms/PhotoTiles';
import {pickPhotos} from '../../../services/photoPicker';
import {storePhoto} from '../../../services/photos';
import type {PostDraft} from '../../../store/postDraftStore';
import {MAX_PHOTO_COUNT} from '../postForm';
import {LimitCounter} from './LimitCounter';

interface PostPhotosFieldProps {
  form: UseFormReturn<PostDraft>;
  /** A draft's photos are copied out of temporary storage as soon as they are picked. */
  isDraft: boolean;
}

export function PostPhotosField({
  form,
  isDraft,
}: PostPhotosFieldProps): ReactNode {
  const {t} = useTranslation();
  const {field} = useController({
    control: form.control,
    name: 'photos',
    // A photo also resolves the text's error for an empty post.
    rules: {deps: ['text']},
  });
  const [errorMessage, setErrorMessage] = useState<string>();
  const photos = field.value;
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  async function addPhotos(): Promise<void> {
    const selection = await pickPhotos(remainingCount);
    const refusedCount = selection.photos.length - remainingCount;
    setErrorMessage(
      refusedCount > 0
        ? t('compose.tooManyPhotos', {
            limit: MAX_PHOTO_COUNT,
            count: refusedCount,
          })
        : selection.errorMessage,
    );
    const pickedPhotos = selection.photos.slice(0, remainingCount);
    const newPhotos = isDraft
      ? await Promise.all(pickedPhotos.map(storePhoto))
      : pickedPhotos;
    // The user can change the photos while the picker is still processing its selection.
    field.onChange(
      [...form.getValues('photos'), ...newPhotos].slice(0, MAX_PHOTO_COUNT),
    );
  }

  function removePhoto(removedIndex: number): void {
    setErrorMessage(undefined);
    field.onChange(photos.filter((_photo, index) => index !== removedIndex));
  }

  return (
    <View className="gap-1.5">
      <LimitCounter
        label={t('compose.photos')}
        count={photos.length}
        limit={MAX_PHOTO_COUNT}
      />
      <Banner message={errorMessage} />
      <PhotoTiles
        photos={photos}
        canAdd={remainingCount > 0}
        onAdd={() =>
          void addPhotos().catch(() =>
            setErrorMessage(t('compose.storageFailed')),
          )
        }
        onRemove={removePhoto}
      />
      <AppText variant="labelSmall" color="textSecondary">
        {t(
          remainingCount > 0
            ? 'compose.photoHint'
            : 'compose.photoLimitReached',
          {limit: MAX_PHOTO_COUNT},
        )}
      </AppText>
    </View>
  );
}
