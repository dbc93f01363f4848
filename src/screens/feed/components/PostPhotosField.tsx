import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import {useState, type ReactNode} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Touchable} from '../../../components/base/Touchable';
import {Banner} from '../../../components/feedback/Banner';
import {CloseGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {PhotoImage} from '../../../components/media/PhotoImage';
import {pickPhotos} from '../../../services/photoPicker';
import {storePhoto, type Photo} from '../../../services/photos';
import type {PostDraft} from '../../../store/postDraftStore';
import {MAX_PHOTO_COUNT} from '../postForm';
import {LimitCounter} from './LimitCounter';

const CELL_CLASS_NAME = 'aspect-square w-[33.33%] p-1';

interface SelectedPhotoProps {
  photo: Photo;
  position: number;
  onRemove: () => void;
}

function SelectedPhoto({
  photo,
  position,
  onRemove,
}: SelectedPhotoProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className={CELL_CLASS_NAME}>
      <PhotoImage photo={photo} className="flex-1 rounded-medium" />
      <Touchable
        aria-label={t('compose.removePhoto', {position})}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-center justify-center">
        <View className="h-6 w-6 items-center justify-center rounded-full bg-overlayTranslucent">
          <Icon icon={CloseGlyph} size={16} color="onOverlay" />
        </View>
      </Touchable>
    </View>
  );
}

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
  const {field} = useController({control: form.control, name: 'photos'});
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
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <SelectedPhoto
            key={index}
            photo={photo}
            position={index + 1}
            onRemove={() => removePhoto(index)}
          />
        ))}
        {remainingCount > 0 && (
          <View className={CELL_CLASS_NAME}>
            <Touchable
              aria-label={t('compose.addPhotos')}
              onPress={() =>
                void addPhotos().catch(() =>
                  setErrorMessage(t('compose.storageFailed')),
                )
              }
              className="flex-1 items-center justify-center gap-1 rounded-medium bg-secondarySubtle px-1">
              <Icon icon={GalleryAdd} size={26} color="textAccent" />
              <AppText
                variant="badge"
                color="textAccent"
                maxFontSizeMultiplier={1.2}
                className="text-center">
                {t('compose.addPhotos')}
              </AppText>
            </Touchable>
          </View>
        )}
      </View>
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
