import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {pickPhotos} from '../../services/photoPicker';
import type {Photo} from '../../services/photos';
import {Button} from '../buttons/Button';
import {IconButton} from '../buttons/IconButton';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

interface PhotoFieldProps extends FieldFrameProps {
  value: Photo | null;
  onChange: (photo: Photo | null) => void;
  /** Shows `value`, or what stands in its place while it is null. */
  preview: ReactNode;
}

export function PhotoField({
  value,
  onChange,
  preview,
  errorMessage,
  ...frameProps
}: PhotoFieldProps): ReactNode {
  const {t} = useTranslation();
  const [pickerErrorMessage, setPickerErrorMessage] = useState<string>();

  async function choosePhoto(): Promise<void> {
    const selection = await pickPhotos(1);
    setPickerErrorMessage(selection.errorMessage);
    if (selection.photos[0]) {
      onChange(selection.photos[0]);
    }
  }

  return (
    <FieldFrame
      {...frameProps}
      errorMessage={pickerErrorMessage ?? errorMessage}>
      <View className="flex-row items-center gap-2">
        <View className="mr-1">{preview}</View>
        <Button
          label={t(value ? 'photo.change' : 'photo.add')}
          icon={value ? undefined : GalleryAdd}
          variant="outline"
          size="small"
          className="shrink"
          onPress={() => void choosePhoto()}
        />
        {value && (
          <IconButton
            icon={Trash}
            label={t('photo.remove')}
            variant="dangerOutline"
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
