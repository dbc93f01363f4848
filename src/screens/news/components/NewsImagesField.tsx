import {useState, type ReactNode} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {PhotoTiles} from '../../../components/forms/PhotoTiles';
import type {NewsDraft} from '../../../hooks/news/useSaveNewsItem';
import {pickPhotos} from '../../../services/photoPicker';
import {MAX_NEWS_IMAGE_COUNT} from '../newsForm';

export function NewsImagesField({
  form,
}: {
  form: UseFormReturn<NewsDraft>;
}): ReactNode {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'images'});
  const [errorMessage, setErrorMessage] = useState<string>();
  const images = field.value;
  const remainingCount = MAX_NEWS_IMAGE_COUNT - images.length;

  async function addImages(): Promise<void> {
    const selection = await pickPhotos(remainingCount);
    // The images can change while the picker is processing its selection.
    const allImages = [...form.getValues('images'), ...selection.photos];
    setErrorMessage(
      allImages.length > MAX_NEWS_IMAGE_COUNT
        ? t('newsEditor.tooManyImages', {limit: MAX_NEWS_IMAGE_COUNT})
        : selection.errorMessage,
    );
    field.onChange(allImages.slice(0, MAX_NEWS_IMAGE_COUNT));
  }

  function removeImage(removedIndex: number): void {
    setErrorMessage(undefined);
    field.onChange(images.filter((_, index) => index !== removedIndex));
  }

  return (
    <FieldFrame
      label={t('newsEditor.images', {
        total: images.length,
        limit: MAX_NEWS_IMAGE_COUNT,
      })}
      errorMessage={errorMessage}>
      <PhotoTiles
        photos={images}
        canAdd={remainingCount > 0}
        onAdd={() => void addImages()}
        onRemove={removeImage}
      />
    </FieldFrame>
  );
}
