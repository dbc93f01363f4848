import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Photo} from '../../services/photos';
import {StandingPigeon} from '../artwork/StandingPigeon';
import {PhotoImage} from '../media/PhotoImage';

export function PigeonPhoto({
  photo,
  size,
}: {
  photo: Photo | string | null;
  size: number;
}): ReactNode {
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-medium bg-secondarySubtle"
      style={{width: size, height: size}}>
      {photo ? (
        <PhotoImage photo={photo} className="h-full w-full" />
      ) : (
        <StandingPigeon width={size * 0.8} />
      )}
    </View>
  );
}
