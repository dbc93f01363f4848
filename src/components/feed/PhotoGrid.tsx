import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Photo} from '../../services/photos';
import {Touchable} from '../base/Touchable';
import {PhotoImage} from '../media/PhotoImage';
import {computePhotoRows} from './photoRows';

const FEATURED_PHOTO_COUNT = 3;
const FEATURED_ASPECT_RATIO = 2;

interface PhotoGridProps {
  /** From 1 to 9. A string is an upload's relative URL. */
  photos: (Photo | string)[];
  onPressPhoto: ((index: number) => void) | undefined;
}

export function PhotoGrid({photos, onPressPhoto}: PhotoGridProps): ReactNode {
  const {t} = useTranslation();
  const cells = photos.map((photo, index) => (
    <Touchable
      key={index}
      aria-label={t('feed.photoPosition', {
        position: index + 1,
        total: photos.length,
      })}
      disabled={!onPressPhoto}
      onPress={() => onPressPhoto?.(index)}
      className="flex-1">
      <PhotoImage
        photo={photo}
        size={photos.length === 1 ? 'full' : 'thumbnail'}
        className="flex-1"
      />
    </Touchable>
  ));
  if (photos.length === FEATURED_PHOTO_COUNT) {
    return (
      <View
        className="flex-row gap-1"
        style={{aspectRatio: FEATURED_ASPECT_RATIO}}>
        <View className="w-2/3">{cells[0]}</View>
        <View className="flex-1 gap-1">{cells.slice(1)}</View>
      </View>
    );
  }
  return (
    <View className="gap-1">
      {computePhotoRows(photos.length).map(
        ({startIndex, endIndex, aspectRatio}) => (
          <View
            key={startIndex}
            className="flex-row gap-1"
            style={{aspectRatio}}>
            {cells.slice(startIndex, endIndex)}
          </View>
        ),
      )}
    </View>
  );
}
