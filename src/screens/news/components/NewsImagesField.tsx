import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Touchable} from '../../../components/base/Touchable';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {CloseGlyph} from '../../../components/icons/glyphs';
import {Icon} from '../../../components/icons/Icon';
import {PhotoImage} from '../../../components/media/PhotoImage';
import {pickPhotos} from '../../../services/photoPicker';
import type {Photo} from '../../../services/photos';
import {MAX_NEWS_IMAGE_COUNT} from '../newsForm';

interface NewsImagesFieldProps {
  value: Photo[];
  onChange: (images: Photo[]) => void;
}

export function NewsImagesField({
  value,
  onChange,
}: NewsImagesFieldProps): ReactNode {
  const {t} = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const remainingCount = MAX_NEWS_IMAGE_COUNT - value.length;

  async function addImages(): Promise<void> {
    const selection = await pickPhotos(remainingCount);
    setErrorMessage(
      selection.photos.length > remainingCount
        ? t('newsEditor.tooManyImages', {limit: MAX_NEWS_IMAGE_COUNT})
        : selection.errorMessage,
    );
    onChange([...value, ...selection.photos.slice(0, remainingCount)]);
  }

  function removeImage(removedIndex: number): void {
    setErrorMessage(undefined);
    onChange(value.filter((_, index) => index !== removedIndex));
  }

  return (
    <FieldFrame
      label={t('newsEditor.images', {
        total: value.length,
        limit: MAX_NEWS_IMAGE_COUNT,
      })}
      errorMessage={errorMessage}>
      <View className="-m-1 flex-row flex-wrap">
        {value.map((photo, index) => (
          <View key={index} className="w-1/3 p-1">
            <PhotoImage
              photo={photo}
              className="aspect-square w-full rounded-medium"
            />
            <Touchable
              aria-label={t('newsEditor.removeImage', {number: index + 1})}
              className="absolute right-0 top-0 h-11 w-11 items-center justify-center"
              onPress={() => removeImage(index)}>
              <View className="rounded-full bg-overlayTranslucent p-1">
                <Icon icon={CloseGlyph} size={18} color="onOverlay" />
              </View>
            </Touchable>
          </View>
        ))}
        {remainingCount > 0 && (
          <View className="w-1/3 p-1">
            <Touchable
              aria-label={t('newsEditor.addImages')}
              className="aspect-square w-full items-center justify-center rounded-medium border border-dashed border-borderControl"
              onPress={() => void addImages()}>
              <Icon icon={GalleryAdd} size={28} color="textAccent" />
            </Touchable>
          </View>
        )}
      </View>
    </FieldFrame>
  );
}
