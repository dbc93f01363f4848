import GalleryAdd from 'iconsax-react-nativejs/dist/esm/GalleryAdd';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Photo} from '../../services/photos';
import {AppText} from '../base/AppText';
import {Touchable} from '../base/Touchable';
import {CloseGlyph} from '../icons/glyphs';
import {Icon} from '../icons/Icon';
import {PhotoImage} from '../media/PhotoImage';

const CELL_CLASS_NAME = 'aspect-square w-[33.33%] p-1';

interface PhotoTilesProps {
  photos: Photo[];
  canAdd: boolean;
  onAdd: () => void;
  onRemove: (index: number) => void;
}

/** A form's photos in three columns, each with a remove button, followed by the tile that adds more. */
export function PhotoTiles({
  photos,
  canAdd,
  onAdd,
  onRemove,
}: PhotoTilesProps): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="-m-1 flex-row flex-wrap">
      {photos.map((photo, index) => (
        <View key={index} className={CELL_CLASS_NAME}>
          <PhotoImage photo={photo} className="flex-1 rounded-medium" />
          <Touchable
            aria-label={t('compose.removePhoto', {position: index + 1})}
            onPress={() => onRemove(index)}
            className="absolute right-0 top-0 h-11 w-11 items-center justify-center">
            <View className="h-6 w-6 items-center justify-center rounded-full bg-overlayTranslucent">
              <Icon icon={CloseGlyph} size={16} color="onOverlay" />
            </View>
          </Touchable>
        </View>
      ))}
      {canAdd && (
        <View className={CELL_CLASS_NAME}>
          <Touchable
            aria-label={t('compose.addPhotos')}
            onPress={onAdd}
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
  );
}
