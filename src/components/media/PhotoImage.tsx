import {clsx} from 'clsx';
import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import type {ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {getPhotoUri, type Photo, type PhotoSize} from '../../services/photos';
import {Icon} from '../icons/Icon';

interface PhotoImageProps {
  /** A string is an upload's relative URL. */
  photo: Photo | string;
  size?: PhotoSize;
  /** Gives the image its dimensions and radius. */
  className: string;
}

/** Covers its box. The icon beneath shows until the image loads, and when it cannot. */
export function PhotoImage({
  photo,
  size = 'thumbnail',
  className,
}: PhotoImageProps): ReactNode {
  const uri = getPhotoUri(photo, size);
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center overflow-hidden bg-surfaceMuted',
        className,
      )}>
      <Icon icon={Gallery} color="iconInactive" />
      {/* The key keeps a recycled list row from showing its previous image. */}
      <Image
        key={uri}
        source={{uri}}
        resizeMode="cover"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
